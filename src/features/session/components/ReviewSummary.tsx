import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MS_PER_MINUTE } from '../../../domain/time';
import { AppText } from '../../../shared/components/AppText';
import { RowGroup } from '../../../shared/components/RowGroup';
import { useAppServices } from '../../../shared/hooks/useAppServices';
import { useI18n } from '../../../shared/hooks/useI18n';
import { usePolledValue } from '../../../shared/hooks/usePolledValue';
import { spacing } from '../../../shared/theme';

interface ReviewSummaryProps {
  balanceMinutes: number;
  minutesBooked: number;
}

export function ReviewSummary({ balanceMinutes, minutesBooked }: ReviewSummaryProps): ReactElement {
  const { session, units } = useI18n().strings;
  return (
    <RowGroup>
      <SummaryRow label={session.review.balanceBefore} value={units.minutesShort(balanceMinutes)} />
      <SummaryRow
        label={session.review.balanceAfter}
        value={units.minutesShort(balanceMinutes - minutesBooked)}
      />
      <EndTimeRow minutesBooked={minutesBooked} />
    </RowGroup>
  );
}

/** Follows the clock, because the session starts at Confirm and not when the screen opens. */
function EndTimeRow({ minutesBooked }: { minutesBooked: number }): ReactElement {
  const { getNow } = useAppServices();
  const { strings, formatTime } = useI18n();
  const endTime = usePolledValue(() => formatTime(getNow() + minutesBooked * MS_PER_MINUTE));

  return <SummaryRow label={strings.session.review.endTime} value={endTime} />;
}

function SummaryRow({ label, value }: { label: string; value: string }): ReactElement {
  return (
    <View accessible role="group" aria-label={`${label}, ${value}`} style={styles.row}>
      <AppText color="textSecondary">{label}</AppText>
      <AppText variant="bodyStrong">{value}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.lg,
  },
});
