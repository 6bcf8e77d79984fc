import { act, fireEvent, screen } from '@testing-library/react-native';

import { setSwitch } from '../../../navigation/__tests__/interactions';
import { pressButton } from '../../../navigation/__tests__/renderApp';
import { openSettings } from './openSettings';

describe('Evening reminder', () => {
  it('is scheduled for 19:00 when switched on', async () => {
    const { device } = await openSettings();

    await setSwitch(device, 'Evening reminder', true);

    expect(device.reminders.pending[0]?.fireAt).toBe(Date.parse('2027-01-07T19:00:00-05:00'));
  });

  it('is rescheduled for the picked time', async () => {
    const { device } = await openSettings();
    await setSwitch(device, 'Evening reminder', true);

    fireEvent.changeText(screen.getByLabelText('Reminder time'), '20:30');
    await act(() => device.waitUntilIdle());

    expect(device.reminders.pending[0]?.fireAt).toBe(Date.parse('2027-01-07T20:30:00-05:00'));
  });

  it('stays off and links to the system settings when notifications are denied', async () => {
    const { device } = await openSettings({ permissions: { notifications: 'notRequested' } });
    device.reminders.setRequestResult('permanentlyDenied');

    await setSwitch(device, 'Evening reminder', true);
    await pressButton(device, 'Open Settings');

    expect(screen.getByRole('switch', { name: 'Evening reminder' })).not.toBeChecked();
    expect(device.systemSettings.openedPermissions).toEqual(['notifications']);
  });

  it('shows a warning when the permission is revoked while it is on', async () => {
    const { device } = await openSettings();
    await setSwitch(device, 'Evening reminder', true);

    await act(() => device.setForeground(false));
    device.reminders.setPermissionStatus('permanentlyDenied');
    await act(() => device.setForeground(true));

    expect(screen.getByText('Notifications are off')).toBeOnTheScreen();
  });
});
