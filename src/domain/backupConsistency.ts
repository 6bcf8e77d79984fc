import { AppError } from './appError';
import type { Backup } from './backup';
import { calculateSpentMinutes } from './session';
import { sumBy } from './statistics';
import { shiftDate } from './time';
import { calculateCredit } from './walkingRule';

function assertConsistent(condition: boolean, message: string): asserts condition {
  if (!condition) throw new AppError('backup_inconsistent', message);
}

function assertUniqueIds(backup: Backup): void {
  for (const listName of ['rules', 'credits', 'sessions'] as const) {
    const ids = new Set(backup[listName].map((record) => record.id));
    assertConsistent(ids.size === backup[listName].length, `${listName} has a duplicate id`);
  }
}

function assertContiguousDays({ days }: Backup): void {
  days.forEach((day, index) => {
    const previousDay = days[index - 1];
    assertConsistent(
      day.startAt <= day.endAt && day.startAt <= day.updatedAt,
      `endAt or updatedAt of day ${day.date} precedes its startAt`,
    );
    assertConsistent(
      previousDay === undefined ||
        (day.startAt === previousDay.endAt && day.date === shiftDate(previousDay.date, 1)),
      `day ${day.date} does not follow the previous day`,
    );
  });
}

function assertCreditsMatchRules({ rules, credits }: Backup): void {
  const rulesById = new Map(rules.map((rule) => [rule.id, rule]));
  for (const credit of credits) {
    const rule = rulesById.get(credit.ruleId);
    assertConsistent(rule !== undefined, `credit ${credit.id} has an unknown ruleId`);
    const expectedCredit = calculateCredit(credit.steps, rule);
    assertConsistent(
      credit.steps === expectedCredit.steps && credit.minutes === expectedCredit.minutes,
      `steps and minutes of credit ${credit.id} do not match its rule`,
    );
  }
}

function assertCreditsMatchDays({ days, credits }: Backup): void {
  const stepsByDate = new Map(days.map((day) => [day.date, 0]));
  for (const credit of credits) {
    const steps = stepsByDate.get(credit.date);
    assertConsistent(steps !== undefined, `credit ${credit.id} has an untracked date`);
    stepsByDate.set(credit.date, steps + credit.steps);
  }
  for (const day of days) {
    assertConsistent(
      day.creditedSteps === stepsByDate.get(day.date) && day.creditedSteps <= day.steps,
      `creditedSteps of day ${day.date} differs from its credits or exceeds its steps`,
    );
  }
}

function assertBalanceMatchesLedger({ credits, sessions, balanceMinutes }: Backup): void {
  for (const session of sessions) {
    assertConsistent(
      session.minutesRefunded <= session.minutesBooked,
      `minutesRefunded of session ${session.id} exceeds its minutesBooked`,
    );
  }
  const derivedMinutes =
    sumBy(credits, (credit) => credit.minutes) - sumBy(sessions, calculateSpentMinutes);
  assertConsistent(
    balanceMinutes === derivedMinutes,
    `balanceMinutes (${balanceMinutes}) differs from credits minus sessions (${derivedMinutes})`,
  );
}

/** Throws `backup_inconsistent` unless `backup` satisfies the invariants of the database. */
export function assertBackupConsistent(backup: Backup): void {
  assertUniqueIds(backup);
  assertContiguousDays(backup);
  assertCreditsMatchRules(backup);
  assertCreditsMatchDays(backup);
  assertBalanceMatchesLedger(backup);
}
