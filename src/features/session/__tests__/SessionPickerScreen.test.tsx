import { screen } from '@testing-library/react-native';

import { createOnboardedDevice } from '../../../navigation/__tests__/createOnboardedDevice';
import { pressButton, renderApp } from '../../../navigation/__tests__/renderApp';
import { advanceTime, openReview } from './sessionActions';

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
