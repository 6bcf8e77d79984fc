import { useCallback, useState, type ReactElement } from 'react';

import { PROGRESS_RANGES, type ProgressRange } from '../../../domain/summary';
import type { LocalDate } from '../../../domain/time';
import type { TabScreenProps } from '../../../navigation/types';
import { IconButton } from '../../../shared/components/IconButton';
import { QueryErrorState } from '../../../shared/components/QueryErrorState';
import { SegmentedControl } from '../../../shared/components/SegmentedControl';
import { TabScreen } from '../../../shared/components/TabScreen';
import { useAppState } from '../../../shared/hooks/useAppState';
import { useDatabaseQuery } from '../../../shared/hooks/useDatabaseQuery';
import { useI18n } from '../../../shared/hooks/useI18n';
import { DayList } from '../components/DayList';
import { StepChartCard } from '../components/StepChartCard';
import { SummaryTiles } from '../components/SummaryTiles';
import { TodayTiles } from '../components/TodayTiles';

export function ProgressScreen({ navigation }: TabScreenProps<'Progress'>): ReactElement {
  const { strings } = useI18n();
  const [range, setRange] = useState<ProgressRange>(7);
  const todayDate = useAppState((state) => state.today.date);
  const query = useDatabaseQuery((services) => services.getProgress(range));
  const openDay = useCallback(
    (date: LocalDate) => navigation.navigate('DayDetail', { date }),
    [navigation],
  );

  const shareButton = (
    <IconButton
      icon="share-outline"
      label={strings.progress.share}
      onPress={() => navigation.navigate('ShareComposer')}
    />
  );

  return (
    <TabScreen
      title={strings.progress.title}
      headerAction={shareButton}
      isScrollable={query.status === 'error'}
    >
      {query.status === 'error' ? (
        <QueryErrorState onRetry={query.retry} />
      ) : (
        <DayList days={query.data.days} todayDate={todayDate} onOpenDay={openDay}>
          <TodayTiles />
          <SegmentedControl
            label={strings.progress.rangeLabel}
            options={PROGRESS_RANGES.map((value) => ({ value, label: strings.units.days(value) }))}
            value={range}
            onChange={setRange}
          />
          <StepChartCard days={query.data.days} range={range} todayDate={todayDate} />
          <SummaryTiles summary={query.data} />
        </DayList>
      )}
    </TabScreen>
  );
}
