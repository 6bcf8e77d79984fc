import { isMilestoneMet, MILESTONE_STEPS } from '../../domain/day';
import type { I18n } from '../../i18n/createI18n';

export const STAT_KINDS = ['steps', 'streak', 'minutesEarned', 'milestone'] as const;
export type StatKind = (typeof STAT_KINDS)[number];

export const STAT_ICONS = {
  steps: 'footsteps',
  streak: 'flame',
  minutesEarned: 'time',
  milestone: 'flag',
} as const satisfies Record<StatKind, string>;

export interface CardStat {
  kind: StatKind;
  value: string;
  caption: string;
}

interface TodayTotals {
  steps: number;
  streakLength: number;
  minutesEarned: number;
}

export function formatCardStat(
  kind: StatKind,
  { steps, streakLength, minutesEarned }: TodayTotals,
  { strings, formatNumber }: I18n,
): CardStat {
  const { card } = strings.share;
  switch (kind) {
    case 'steps':
      return { kind, value: formatNumber(steps), caption: card.stepsCaption(steps) };
    case 'streak':
      return { kind, value: formatNumber(streakLength), caption: card.streakCaption(streakLength) };
    case 'minutesEarned':
      return {
        kind,
        value: formatNumber(minutesEarned),
        caption: card.minutesCaption(minutesEarned),
      };
    case 'milestone':
      return isMilestoneMet(steps)
        ? { kind, value: formatNumber(MILESTONE_STEPS), caption: card.milestoneMetCaption }
        : {
            kind,
            value: card.percent(Math.floor((steps * 100) / MILESTONE_STEPS)),
            caption: card.milestoneProgressCaption(MILESTONE_STEPS),
          };
  }
}
