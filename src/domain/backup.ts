import { z } from 'zod/v3';

import { MAX_DAY_STEPS } from './day';
import { MAX_SESSION_MINUTES, MIN_SESSION_MINUTES } from './session';
import { settingsSchema } from './settings';
import type { EpochMs } from './time';
import { ruleValuesSchema } from './walkingRule';

export const BACKUP_FORMAT = 'stridejar-backup';
export const BACKUP_VERSION = 1;

const INSTANT_KEYS = new Set([
  'lastHealthReadAt',
  'effectiveFrom',
  'startAt',
  'endAt',
  'updatedAt',
  'createdAt',
  'startedAt',
  'endsAt',
  'endedAt',
]);

const idSchema = z.string().min(1);
const countSchema = z.number().int().nonnegative();
const dateSchema = z.string().date();
const instantSchema = z
  .string()
  .datetime({ offset: true })
  .transform((text): EpochMs => Date.parse(text));

export const backupSchema = z.object({
  balanceMinutes: countSchema,
  lastHealthReadAt: instantSchema.nullable(),
  preferences: settingsSchema.omit({ onboardingDone: true, reminderOn: true }),
  /** In insertion order: the last rule is the current one. */
  rules: z
    .array(ruleValuesSchema.and(z.object({ id: idSchema, effectiveFrom: instantSchema })))
    .min(1),
  /** In date order. */
  days: z
    .array(
      z.object({
        date: dateSchema,
        startAt: instantSchema,
        endAt: instantSchema,
        steps: countSchema.max(MAX_DAY_STEPS),
        creditedSteps: countSchema,
        includesPushes: z.boolean(),
        updatedAt: instantSchema,
      }),
    )
    .min(1),
  /** One per date and rule. */
  credits: z.array(
    z.object({
      id: idSchema,
      date: dateSchema,
      steps: countSchema.positive(),
      minutes: countSchema.positive(),
      ruleId: idSchema,
      createdAt: instantSchema,
    }),
  ),
  sessions: z.array(
    z.object({
      id: idSchema,
      minutesBooked: countSchema.min(MIN_SESSION_MINUTES).max(MAX_SESSION_MINUTES),
      minutesRefunded: countSchema,
      startedAt: instantSchema,
      endsAt: instantSchema,
      endedAt: instantSchema,
    }),
  ),
});

export type Backup = z.infer<typeof backupSchema>;

/** Returns the JSON text of `backup`, with instants as ISO 8601 strings. */
export function serializeBackup(backup: Backup): string {
  return JSON.stringify(
    { format: BACKUP_FORMAT, version: BACKUP_VERSION, ...backup },
    (key, value: unknown) =>
      typeof value === 'number' && INSTANT_KEYS.has(key) ? new Date(value).toISOString() : value,
  );
}
