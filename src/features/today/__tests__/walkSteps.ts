import { act } from '@testing-library/react-native';

import type { FakeDevice } from '../../../../dev/fakes/createFakeDevice';

/** Records `steps` and advances the clock to the next motion tick. */
export async function walkSteps(device: FakeDevice, steps: number): Promise<void> {
  device.recordSteps(steps);
  await act(() => device.clock.advanceTime(5000));
}
