import { createOnboardedDevice } from '../../../navigation/__tests__/createOnboardedDevice';
import { openTab, renderApp } from '../../../navigation/__tests__/renderApp';
import { presentAppPicker } from '../appPickerRequest';
import { presentAccessibilityDisclosure } from '../disclosureRequest';

export const DIALOGS = { presentAppPicker, presentAccessibilityDisclosure };

/** Opens the Apps tab on a device that presents the real picker sheet and disclosure. */
export async function setUpAppsTab(options: Parameters<typeof createOnboardedDevice>[0] = {}) {
  const device = await createOnboardedDevice({ dialogs: DIALOGS, ...options });
  const app = await renderApp(device);
  await openTab(device, 'Apps');
  return { device, app };
}
