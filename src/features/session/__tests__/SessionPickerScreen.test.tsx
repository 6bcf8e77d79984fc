import { act, screen } from '@testing-library/react-native';

import { createOnboardedDevice } from '../../../navigation/__tests__/createOnboardedDevice';
import { advanceTime } from '../../../navigation/__tests__/interactions';
import { pressButton, renderApp } from '../../../navigation/__tests__/renderApp';
import { openReview } from './sessionActions';

function getListedTexts(): string[] {
  return screen
    .getAllByText(/^([ABC]|Recent|Other apps|Protected apps)$/)
    .map((element) => element.children.join(''));
}

describe('SessionPickerScreen', () => {
  it('lists all protected apps in one section before the first session', async () => {
    const device = await createOnboardedDevice({ steps: 500, appTokens: ['A', 'B', 'C'] });
    await renderApp(device);

    await pressButton(device, 'Start session');

    expect(getListedTexts()).toEqual(['Protected apps', 'A', 'B', 'C']);
  });

  it('closes when authorization is revoked', async () => {
    const device = await createOnboardedDevice({ steps: 500, appTokens: ['A'] });
    await renderApp(device);
    await pressButton(device, 'Start session');

    await act(() => device.screenTime.revokeAuthorization());

    expect(screen.queryByText('Choose an app')).not.toBeOnTheScreen();
  });

  it('lists the apps of the latest sessions first', async () => {
    const device = await createOnboardedDevice({ steps: 1000, appTokens: ['A', 'B', 'C'] });
    await renderApp(device);
    for (const appToken of ['B', 'C']) {
      await openReview(device, appToken);
      await pressButton(device, 'Confirm');
      await advanceTime(device, 60_000);
      await pressButton(device, 'End Early');
    }

    await pressButton(device, 'Start session');

    expect(getListedTexts()).toEqual(['Recent', 'C', 'B', 'Other apps', 'A']);
  });
});
