import { act, fireEvent, screen, within } from '@testing-library/react-native';

import type { FakeDevice } from '../../../../dev/fakes/createFakeDevice';
import { openTab, renderApp } from '../../../navigation/__tests__/renderApp';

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
