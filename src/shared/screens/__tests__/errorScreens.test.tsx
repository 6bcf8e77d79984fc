import { screen } from '@testing-library/react-native';

import { createFakeDevice, type FakeDevice } from '../../../../dev/fakes/createFakeDevice';
import { createOnboardedDevice } from '../../../navigation/__tests__/createOnboardedDevice';
import { pressButton, renderApp } from '../../../navigation/__tests__/renderApp';

function shiftSchemaVersion({ database }: FakeDevice, offset: number): void {
  const row = database.getFirstSync<{ user_version: number }>('PRAGMA user_version', []);
  database.execSync(`PRAGMA user_version = ${(row?.user_version ?? 0) + offset}`);
}

async function renderWithNewerDatabase(): Promise<FakeDevice> {
  const device = await createOnboardedDevice({ steps: 500, appTokens: ['A'] });
  shiftSchemaVersion(device, 1);
  await renderApp(device);
  return device;
}

describe('DatabaseErrorScreen', () => {
  it('reports a corrupt database file', async () => {
    await renderApp(await createFakeDevice({ databaseBytes: new Uint8Array(4096).fill(7) }));

    expect(screen.getByText('Your data can’t be opened')).toBeOnTheScreen();
  });

  it('reports a database from a newer app version', async () => {
    await renderWithNewerDatabase();

    expect(screen.getByText('Stridejar needs an update')).toBeOnTheScreen();
  });

  it('reports a failed Retry', async () => {
    const device = await renderWithNewerDatabase();

    await pressButton(device, 'Retry');

    expect(screen.getByText('Your data still can’t be opened.')).toBeOnTheScreen();
  });

  it('opens Today with the stored balance after a successful Retry', async () => {
    const device = await renderWithNewerDatabase();
    shiftSchemaVersion(device, -1);

    await pressButton(device, 'Retry');

    expect(screen.getByLabelText('25 minutes in your jar')).toBeOnTheScreen();
  });

  it('keeps the blocks when Reset is cancelled', async () => {
    const device = await renderWithNewerDatabase();

    await pressButton(device, 'Reset all data');
    await pressButton(device, 'Cancel');

    expect(device.screenTime.isBlocked('A')).toBe(true);
  });

  it('removes the blocks and opens onboarding when Reset is confirmed', async () => {
    const device = await renderWithNewerDatabase();

    await pressButton(device, 'Reset all data');
    await pressButton(device, 'Erase everything');

    expect(screen.getByRole('button', { name: 'Get started' })).toBeOnTheScreen();
    expect(device.screenTime.isBlocked('A')).toBe(false);
  });
});

describe('RenderErrorScreen', () => {
  function ThrowingAppLabel(): never {
    throw new Error('Injected render failure');
  }

  it('replaces a screen that throws, and returns to Today on Retry', async () => {
    const consoleError = jest.spyOn(console, 'error').mockImplementation();
    const device = await createOnboardedDevice({ steps: 500, appTokens: ['A'] });
    await renderApp(device, { components: { AppLabel: ThrowingAppLabel } });
    await pressButton(device, 'Start session');
    consoleError.mockRestore();
    expect(screen.getByText('Something went wrong')).toBeOnTheScreen();

    await pressButton(device, 'Retry');

    expect(screen.getByLabelText('25 minutes in your jar')).toBeOnTheScreen();
  });
});
