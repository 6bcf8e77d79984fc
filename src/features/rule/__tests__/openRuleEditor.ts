import type { FakeDevice } from '../../../../dev/fakes/createFakeDevice';
import { createOnboardedDevice } from '../../../navigation/__tests__/createOnboardedDevice';
import { openTab, pressButton, renderApp } from '../../../navigation/__tests__/renderApp';
import type { AppServices } from '../../../services/appServices';

type SetUpCallback = (context: { device: FakeDevice; app: AppServices }) => unknown;

/** Saves the Balanced rule, runs `setUpState`, relaunches and opens the editor from Settings. */
export async function openRuleEditor(setUpState?: SetUpCallback) {
  const device = await createOnboardedDevice();
  await setUpState?.({ device, app: await device.launchApp() });

  const app = await renderApp(device);
  await openTab(device, 'Settings');
  await pressButton(device, /Walking rule/);
  return { device, app };
}
