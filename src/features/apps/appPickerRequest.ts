import type { PickedApps } from '../../domain/selection';
import type { GuardDialogs, InstalledApp } from '../../services/ports';
import { createDialogChannel } from './dialogChannel';

export interface AppPickerInput {
  loadApps: () => Promise<InstalledApp[]>;
  currentSelection: PickedApps | null;
}

export const appPickerChannel = createDialogChannel<AppPickerInput, PickedApps | null>(null);

export const presentAppPicker: GuardDialogs['presentAppPicker'] = (loadApps, currentSelection) =>
  appPickerChannel.presentDialog({ loadApps, currentSelection });
