import { z } from 'zod/v3';

import type { EpochMs } from './time';

export const pickedAppsSchema = z.object({
  /** The platform's encoding of the selection, which seeds the picker on the next edit. */
  selectionData: z.string(),
  /** One opaque token per app, with categories expanded. On Android, the package name. */
  appTokens: z.array(z.string().min(1)),
  categoryCount: z.number().int().nonnegative(),
});

export type PickedApps = z.infer<typeof pickedAppsSchema>;

export interface ProtectionSelection extends PickedApps {
  appCount: number;
  /** True after a revocation voided `appTokens`. The user has to choose the apps again. */
  isVoided: boolean;
  updatedAt: EpochMs;
}

export function getProtectedTokens(selection: ProtectionSelection | null): string[] {
  return selection === null || selection.isVoided ? [] : selection.appTokens;
}
