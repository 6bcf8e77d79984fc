import { AppState } from 'react-native';

import { androidModule } from '../../../../modules/stridejar-native/src/androidModule';
import { createScreenTimeGuard } from '../screenTimeGuard';

jest.mock('../../../../modules/stridejar-native/src/androidModule', () => ({
  androidModule: {
    getAuthorizationStatus: jest.fn(),
    openAccessibilitySettings: jest.fn(),
    listInstalledApps: jest.fn(),
  },
}));

const nativeModule = jest.mocked(androidModule);
const dialogs = { presentAppPicker: jest.fn(), presentAccessibilityDisclosure: jest.fn() };
const addAppStateListener = jest.spyOn(AppState, 'addEventListener');
const removeAppStateListener = jest.fn();
const guard = createScreenTimeGuard(dialogs);

beforeEach(() => {
  jest.clearAllMocks();
  addAppStateListener.mockReturnValue({ remove: removeAppStateListener });
  nativeModule.getAuthorizationStatus.mockResolvedValue('notRequested');
  nativeModule.openAccessibilitySettings.mockResolvedValue();
  dialogs.presentAccessibilityDisclosure.mockResolvedValue(true);
});

describe('authorize', () => {
  it('shows no disclosure while the service is bound', async () => {
    nativeModule.getAuthorizationStatus.mockResolvedValue('granted');

    expect(await guard.authorize()).toBe('granted');
    expect(dialogs.presentAccessibilityDisclosure).not.toHaveBeenCalled();
  });

  it('does not open the settings if the disclosure is declined', async () => {
    dialogs.presentAccessibilityDisclosure.mockResolvedValue(false);

    expect(await guard.authorize()).toBe('notRequested');
    expect(nativeModule.openAccessibilitySettings).not.toHaveBeenCalled();
  });

  it('reads the status after the user returns from the settings', async () => {
    const authorization = guard.authorize();
    await jest.advanceTimersByTimeAsync(0);
    const [, emitAppState] = addAppStateListener.mock.lastCall!;
    emitAppState('background');
    await jest.advanceTimersByTimeAsync(20_000);

    nativeModule.getAuthorizationStatus.mockResolvedValue('granted');
    emitAppState('active');

    expect(await authorization).toBe('granted');
  });

  it('waits for a service that is still binding when the user returns', async () => {
    const authorization = guard.authorize();
    await jest.advanceTimersByTimeAsync(0);
    const [, emitAppState] = addAppStateListener.mock.lastCall!;
    nativeModule.getAuthorizationStatus
      .mockResolvedValueOnce('unknown')
      .mockResolvedValue('granted');

    emitAppState('active');
    await jest.advanceTimersByTimeAsync(3100);

    expect(await authorization).toBe('granted');
  });

  it('rejects and removes its listener if the settings cannot be opened', async () => {
    nativeModule.openAccessibilitySettings.mockRejectedValue(new Error('No Activity found'));

    await expect(guard.authorize()).rejects.toThrow('No Activity found');
    expect(removeAppStateListener).toHaveBeenCalledTimes(1);
  });
});

it('fills the picker with the installed apps and the current selection', async () => {
  const installedApp = { token: 'app.a', name: 'A', category: 'social', iconUri: null } as const;
  const selection = { selectionData: '[]', appTokens: ['app.a'], categoryCount: 0 };
  nativeModule.listInstalledApps.mockResolvedValue([installedApp]);

  await guard.pickApps(selection);

  const [loadApps, currentSelection] = dialogs.presentAppPicker.mock.lastCall;
  expect(await loadApps()).toEqual([installedApp]);
  expect(currentSelection).toBe(selection);
});
