import { act, fireEvent, screen, within } from '@testing-library/react-native';

import { createFakeDevice, type FakeDevice } from '../../../../dev/fakes/createFakeDevice';
import { DEFAULT_RULE_VALUES } from '../../../domain/walkingRule';
import { openTab, renderApp } from '../../../navigation/__tests__/renderApp';

export async function createDeviceWithSteps(steps: number) {
  const device = await createFakeDevice();
  device.recordSteps(steps);
  const app = await device.launchApp();
  await app.saveRule(DEFAULT_RULE_VALUES);
  return device;
}

export async function pressControl(role: 'button' | 'checkbox' | 'radio', name: string) {
  const control = screen.getByRole(role, { name });
  await act(async () => fireEvent.press(control));
}

export async function openComposer(device: FakeDevice) {
  await renderApp(device);
  await openTab(device, 'Progress');
  await pressControl('button', 'Share your progress');
}

export function getPreview() {
  return within(screen.getByLabelText(/^Card preview/));
}
