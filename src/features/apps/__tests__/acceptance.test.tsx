import { screen } from '@testing-library/react-native';

import { createOnboardedDevice } from '../../../navigation/__tests__/createOnboardedDevice';
import { pressButton, renderApp } from '../../../navigation/__tests__/renderApp';

describe('Acceptance: empty Apps tab', () => {
  it.each([0, 500])('opens the empty state from Start session with %i steps', async (steps) => {
    const device = await createOnboardedDevice({ steps });
    await renderApp(device);

    await pressButton(device, 'Start session');

    expect(screen.getByText('No apps protected yet')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Choose Apps' })).toBeEnabled();
  });
});
