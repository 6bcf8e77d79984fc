import { openURL } from 'expo-linking';
import { getSdkStatus, openHealthConnectSettings } from 'react-native-health-connect';

import { androidModule } from '../../../../modules/stridejar-native/src/androidModule';
import { createSystemSettings } from '../systemSettings';

jest.mock('expo-linking', () => ({ openURL: jest.fn() }));
jest.mock('react-native-health-connect', () => ({
  SdkAvailabilityStatus: { SDK_AVAILABLE: 3 },
  getSdkStatus: jest.fn(),
  openHealthConnectSettings: jest.fn(),
}));
jest.mock('../../../../modules/stridejar-native/src/androidModule', () => ({
  androidModule: { openAccessibilitySettings: jest.fn() },
}));

const PROVIDER_UPDATE_REQUIRED = 2;
const SDK_AVAILABLE = 3;

const dialogs = { presentAccessibilityDisclosure: jest.fn(), presentAppPicker: jest.fn() };
const systemSettings = createSystemSettings(dialogs);

beforeEach(() => jest.resetAllMocks());

it('opens the accessibility settings after the disclosure is accepted', async () => {
  dialogs.presentAccessibilityDisclosure.mockResolvedValue(true);

  await systemSettings.open('screenTime');

  expect(androidModule.openAccessibilitySettings).toHaveBeenCalledTimes(1);
});

it('does not open the accessibility settings after the disclosure is declined', async () => {
  dialogs.presentAccessibilityDisclosure.mockResolvedValue(false);

  await systemSettings.open('screenTime');

  expect(androidModule.openAccessibilitySettings).not.toHaveBeenCalled();
});

it('opens Health Connect where it is installed', async () => {
  jest.mocked(getSdkStatus).mockResolvedValue(SDK_AVAILABLE);

  await systemSettings.open('health');

  expect(openHealthConnectSettings).toHaveBeenCalledTimes(1);
});

it('opens the store page of Health Connect where it is missing', async () => {
  jest.mocked(getSdkStatus).mockResolvedValue(PROVIDER_UPDATE_REQUIRED);

  await systemSettings.open('health');

  expect(openURL).toHaveBeenCalledWith(
    'https://play.google.com/store/apps/details?id=com.google.android.apps.healthdata',
  );
});
