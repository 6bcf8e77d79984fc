import { render, screen } from '@testing-library/react-native';

import { createFakeDevice } from '../../../../dev/fakes/createFakeDevice';
import { androidModule } from '../../../../modules/stridejar-native/src/androidModule';
import { AppServicesContext } from '../../../shared/providers/contexts';
import { I18nProvider } from '../../../shared/providers/I18nProvider';
import { AppLabel } from '../AppLabel';

jest.mock('../../../../modules/stridejar-native/src/androidModule', () => ({
  androidModule: { findInstalledApp: jest.fn() },
}));

const findInstalledApp = jest.mocked(androidModule.findInstalledApp);

async function renderLabel() {
  const device = await createFakeDevice({
    now: '2027-01-07T08:00:00-05:00',
    timeZone: 'America/New_York',
  });
  render(
    <AppServicesContext value={await device.launchApp()}>
      <I18nProvider>
        <AppLabel appToken="com.android.chrome" />
      </I18nProvider>
    </AppServicesContext>,
  );
}

it('shows the name of an installed app', async () => {
  findInstalledApp.mockResolvedValue({
    token: 'com.android.chrome',
    name: 'Chrome',
    category: 'other',
    iconUri: null,
  });

  await renderLabel();

  expect(await screen.findByText('Chrome')).toBeOnTheScreen();
});

it('shows a generic name for an uninstalled app', async () => {
  findInstalledApp.mockResolvedValue(null);

  await renderLabel();

  expect(await screen.findByText('App')).toBeOnTheScreen();
});
