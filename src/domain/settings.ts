import { z } from 'zod/v3';

export const LANGUAGES = ['en', 'es', 'de', 'fr'] as const;
export type Language = (typeof LANGUAGES)[number];

export const settingsSchema = z.object({
  appearance: z.enum(['system', 'light', 'dark']),
  language: z.enum(['system', ...LANGUAGES]),
  reminderOn: z.boolean(),
  reminderTime: z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/),
  shareTheme: z.enum(['light', 'dark', 'vivid']),
  strictModeOn: z.boolean(),
  wheelchairPushesOn: z.boolean(),
  onboardingDone: z.boolean(),
});

export type Settings = z.infer<typeof settingsSchema>;

/** The settings that change without a permission request or a confirmation. */
export type Preferences = Pick<Settings, 'appearance' | 'language' | 'reminderTime' | 'shareTheme'>;

export const DEFAULT_SETTINGS: Settings = {
  appearance: 'system',
  language: 'system',
  reminderOn: false,
  reminderTime: '19:00',
  shareTheme: 'vivid',
  strictModeOn: false,
  wheelchairPushesOn: false,
  onboardingDone: false,
};
