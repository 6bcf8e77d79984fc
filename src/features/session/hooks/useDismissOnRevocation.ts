import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { selectIsAuthorizationLost } from '../../../services/selectors';
import { useAppState } from '../../../shared/hooks/useAppState';

/** Closes the calling sheet when authorization is lost, so that the banner on Today is visible. */
export function useDismissOnRevocation(): void {
  const navigation = useNavigation();
  const isAuthorizationLost = useAppState(selectIsAuthorizationLost);

  useEffect(() => {
    if (isAuthorizationLost) navigation.goBack();
  }, [isAuthorizationLost, navigation]);
}
