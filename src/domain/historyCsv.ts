import type { DaySummary } from './summary';

const HEADER = 'date,steps,milestone_met,minutes_earned,minutes_spent';

/** Returns RFC 4180 text with one row per day. No column holds free text, so none is quoted. */
export function formatHistoryCsv(days: DaySummary[]): string {
  const rows = days.map((day) =>
    [day.date, day.steps, day.milestoneMet, day.minutesEarned, day.minutesSpent].join(','),
  );
  return [HEADER, ...rows].map((row) => `${row}\r\n`).join('');
}
