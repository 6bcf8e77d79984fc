import { act, fireEvent, screen } from '@testing-library/react-native';

import type { FakeDevice } from '../../../../dev/fakes/createFakeDevice';
import { pressButton } from '../../../navigation/__tests__/renderApp';

export async function selectApp(device: FakeDevice, appToken: string): Promise<void> {
  fireEvent.press(screen.getByText(appToken));
  await act(() => device.waitUntilIdle());
}

export async function openReview(device: FakeDevice, appToken: string): Promise<void> {
  await pressButton(device, 'Start session');
  await selectApp(device, appToken);
}
