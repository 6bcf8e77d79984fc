import type { FakeDeviceOptions } from '../../../../dev/fakes/createFakeDevice';
import { createOnboardedDevice } from '../../../navigation/__tests__/createOnboardedDevice';
import { openTab, renderApp } from '../../../navigation/__tests__/renderApp';

/** Opens Settings with the Balanced rule, 500 steps and app A protected. */
export async function openSettings(options?: FakeDeviceOptions) {
  const device = await createOnboardedDevice({ steps: 500, appTokens: ['A'], ...options });
  const app = await renderApp(device);
  await openTab(device, 'Settings');
  return { device, app };
}
