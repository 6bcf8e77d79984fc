import { useRef, useState, type ReactElement } from 'react';
import type { View } from 'react-native';

import type { RootScreenProps } from '../../../navigation/types';
import { QueryErrorState } from '../../../shared/components/QueryErrorState';
import { Screen } from '../../../shared/components/Screen';
import { SheetHeader } from '../../../shared/components/SheetHeader';
import { useAppState } from '../../../shared/hooks/useAppState';
import { useDatabaseQuery } from '../../../shared/hooks/useDatabaseQuery';
import { useI18n } from '../../../shared/hooks/useI18n';
import type { CardFormat } from '../cardFormat';
import { formatCardStat, type StatKind } from '../cardStats';
import { CaptureTarget } from '../components/CaptureTarget';
import { CardPreview } from '../components/CardPreview';
import { CardStyleControls } from '../components/CardStyleControls';
import { ShareButton } from '../components/ShareButton';
import { StatCheckboxes } from '../components/StatCheckboxes';

const DEFAULT_STAT_KINDS: StatKind[] = ['steps', 'streak', 'minutesEarned'];
const MILESTONE_STAT_KINDS: StatKind[] = ['milestone', 'steps', 'streak'];

export function ShareComposerScreen({
  navigation,
  route,
}: RootScreenProps<'ShareComposer'>): ReactElement {
  const i18n = useI18n();
  const { date, steps } = useAppState((state) => state.today);
  const streakLength = useAppState((state) => state.streak.current);
  const theme = useAppState((state) => state.settings.shareTheme);
  const query = useDatabaseQuery((services) => services.getDayDetail(date));
  const [format, setFormat] = useState<CardFormat>('square');
  const [statKinds, setStatKinds] = useState(
    route.params?.isMilestoneShare ? MILESTONE_STAT_KINDS : DEFAULT_STAT_KINDS,
  );
  const cardRef = useRef<View>(null);

  const header = (
    <SheetHeader title={i18n.strings.share.title} onCancel={() => navigation.goBack()} />
  );

  if (query.status === 'error') {
    return (
      <Screen header={header}>
        <QueryErrorState onRetry={query.retry} />
      </Screen>
    );
  }

  const totals = { steps, streakLength, minutesEarned: query.data?.day.minutesEarned ?? 0 };
  const stats = statKinds.map((kind) => formatCardStat(kind, totals, i18n));
  const card = { date, stats, format, theme };

  return (
    <Screen
      header={header}
      footer={<ShareButton cardRef={cardRef} format={format} hasStats={stats.length > 0} />}
    >
      <CardPreview card={card} />
      <CardStyleControls theme={theme} format={format} onChangeFormat={setFormat} />
      <StatCheckboxes selectedKinds={statKinds} onChange={setStatKinds} />
      <CaptureTarget ref={cardRef} card={card} />
    </Screen>
  );
}
