import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useI18n } from '../hooks/useI18n';
import { MIN_TOUCH_SIZE } from '../theme';
import { HeaderBar } from './HeaderBar';
import { IconButton } from './IconButton';

interface BackHeaderProps {
  /** A heading, or an element that replaces it. */
  title: string | ReactElement;
  onBack: () => void;
}

export function BackHeader({ title, onBack }: BackHeaderProps): ReactElement {
  const { strings } = useI18n();
  const insets = useSafeAreaInsets();
  return (
    <HeaderBar
      topInset={insets.top}
      sideWidth={MIN_TOUCH_SIZE}
      leading={<IconButton icon="chevron-back" label={strings.common.back} onPress={onBack} />}
      title={title}
    />
  );
}
