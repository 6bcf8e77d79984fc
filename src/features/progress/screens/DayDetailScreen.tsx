import type { ReactElement } from 'react';

import type { RootScreenProps } from '../../../navigation/types';
import { BackHeader } from '../../../shared/components/BackHeader';
import { QueryErrorState } from '../../../shared/components/QueryErrorState';
import { Screen } from '../../../shared/components/Screen';
import { useDatabaseQuery } from '../../../shared/hooks/useDatabaseQuery';
import { useI18n } from '../../../shared/hooks/useI18n';
import { DayDetailContent } from '../components/DayDetailContent';

export function DayDetailScreen({ navigation, route }: RootScreenProps<'DayDetail'>): ReactElement {
  const { date } = route.params;
  const { formatDate } = useI18n();
  const query = useDatabaseQuery((services) => services.getDayDetail(date));

  return (
    <Screen
      header={<BackHeader title={formatDate(date, 'long')} onBack={() => navigation.goBack()} />}
    >
      {query.status === 'error' ? (
        <QueryErrorState onRetry={query.retry} />
      ) : (
        <DayDetailContent detail={query.data} />
      )}
    </Screen>
  );
}
