import type { PickedApps } from '../../domain/selection';

export const APP_CATEGORIES = [
  'social',
  'video',
  'games',
  'audio',
  'photos',
  'news',
  'maps',
  'productivity',
  'other',
] as const;

export type AppCategory = (typeof APP_CATEGORIES)[number];

export interface InstalledApp {
  token: string;
  name: string;
  category: AppCategory;
  iconUri: string | null;
}

/** The app's own dialogs, which an entry point passes to a ScreenTimeGuard that needs them. */
export interface GuardDialogs {
  /** Opens the picker sheet at once, fills it from `loadApps`, and returns null on Cancel. */
  presentAppPicker: (
    loadApps: () => Promise<InstalledApp[]>,
    currentSelection: PickedApps | null,
  ) => Promise<PickedApps | null>;
  /** Explains the Android accessibility service, and returns whether the user accepted. */
  presentAccessibilityDisclosure: () => Promise<boolean>;
}
