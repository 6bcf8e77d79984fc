import { isMilestoneMet, MILESTONE_STEPS } from '../../domain/day';
import { calculateRemainingMs, type ActiveSession } from '../../domain/session';
import { MS_PER_MINUTE } from '../../domain/time';
import { DEFAULT_RULE_VALUES } from '../../domain/walkingRule';
import type { I18n } from '../../i18n/createI18n';
import type { AppState } from '../appState';
import type {
  BlockScreenContent,
  Clock,
  CountdownContent,
  WidgetSnapshot,
  WidgetText,
} from '../ports';

function createWidgetText(steps: number, balanceMinutes: number, i18n: I18n): WidgetText {
  const strings = i18n.strings.nativeSurfaces.widget;
  return {
    steps: i18n.formatNumber(steps),
    stepsLabel: strings.stepsLabel(steps),
    milestone: isMilestoneMet(steps)
      ? strings.milestoneMet
      : strings.stepsToMilestone(MILESTONE_STEPS - steps),
    balance: i18n.strings.units.minutesShort(balanceMinutes),
    balanceLabel: strings.balanceLabel,
  };
}

export function createWidgetContent(
  { today, balanceMinutes }: AppState,
  i18n: I18n,
): Omit<WidgetSnapshot, 'savedAt'> {
  return {
    steps: today.steps,
    milestoneMet: today.milestoneMet,
    milestoneProgress: Math.min(today.steps / MILESTONE_STEPS, 1),
    balance: balanceMinutes,
    endAt: today.endAt,
    text: createWidgetText(today.steps, balanceMinutes, i18n),
    textAfterDayEnd: createWidgetText(0, balanceMinutes, i18n),
  };
}

export function createBlockScreenContent(
  { today, balanceMinutes, rule }: AppState,
  i18n: I18n,
): BlockScreenContent {
  const strings = i18n.strings.nativeSurfaces.blockScreen;
  const rate = rule ?? DEFAULT_RULE_VALUES;
  const formatMessage = (stepsToNextCredit: number): string =>
    balanceMinutes > 0
      ? strings.balance(balanceMinutes)
      : strings.stepsToNextCredit(stepsToNextCredit, rate.minutesPerUnit);

  return {
    title: strings.title,
    message: formatMessage(today.stepsToNextCredit),
    messageAfterDayEnd: formatMessage(rate.stepsPerUnit),
    dayEndAt: today.endAt,
    openButton: balanceMinutes > 0 ? strings.startSession : strings.openStridejar,
    closeButton: strings.close,
    openManuallyHint: strings.openManuallyHint,
    notificationTitle: strings.notificationTitle,
    notificationBody: strings.notificationBody,
  };
}

export function createCountdownContent(
  session: ActiveSession,
  clock: Clock,
  i18n: I18n,
): CountdownContent {
  const now = clock.getNow();
  const endsAt = now + calculateRemainingMs(session, now, clock.getMonotonicTime());
  const startedAt = endsAt - session.minutesBooked * MS_PER_MINUTE;
  return { startedAt, endsAt, ...i18n.strings.nativeSurfaces.countdown };
}
