import { act, fireEvent, screen } from '@testing-library/react-native';

import { pressButton } from '../../../navigation/__tests__/renderApp';
import { setUpAppsTab } from './setUpAppsTab';

async function setUpDisclosure() {
  const { device, app } = await setUpAppsTab({
    platform: 'android',
    permissions: { screenTime: 'notRequested' },
  });
  await pressButton(device, 'Choose Apps');
  return { device, app };
}

describe('AccessibilityDisclosure', () => {
  it('requests authorization and continues to the picker on Accept', async () => {
    const { device } = await setUpDisclosure();
    device.screenTime.setPickerResult(['A']);

    await pressButton(device, 'Accept');

    expect(device.screenTime.blockedTokens).toEqual(['A']);
  });

  it('closes without a request on Decline', async () => {
    const { device, app } = await setUpDisclosure();

    await pressButton(device, 'Decline');

    expect(screen.queryByText('What it sees')).not.toBeOnTheScreen();
    expect(app.store.getState().permissions.screenTime).toBe('notRequested');
  });

  it('treats the back button as Decline', async () => {
    const { device, app } = await setUpDisclosure();

    fireEvent(screen.getByText('What it sees'), 'requestClose');
    await act(() => device.waitUntilIdle());

    expect(screen.queryByText('What it sees')).not.toBeOnTheScreen();
    expect(app.store.getState().permissions.screenTime).toBe('notRequested');
  });
});
