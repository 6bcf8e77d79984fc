import { act, screen } from '@testing-library/react-native';

import { createFakeDevice, type FakeDevice } from '../../../dev/fakes/createFakeDevice';
import { parseDeepLink } from '../deepLinks';
import { createOnboardedDevice } from './createOnboardedDevice';
import { openTab, pressButton, renderApp } from './renderApp';

async function openLinkOnColdStart(device: FakeDevice, url: string): Promise<void> {
  await device.openLink(url);
  await renderApp(device);
}

async function openLinkOnWarmStart(device: FakeDevice, url: string): Promise<void> {
  await renderApp(device);
  await openTab(device, 'Settings');
  await act(() => device.setForeground(false));
  await act(() => device.openLink(url));
}

describe('parseDeepLink', () => {
  it.each([
    ['stridejar://progress/', { path: 'progress' }],
    ['STRIDEJAR:///Progress?source=widget', { path: 'progress' }],
    ['stridejar://session/active', { path: 'session/active' }],
    ['stridejar://session?app=a%2Bb%2F%3D', { path: 'session', appToken: 'a+b/=' }],
    ['stridejar://session?app=%E0%A4%A', { path: 'session', appToken: null }],
    ['stridejar://session?app=', { path: 'session', appToken: null }],
    ['other://progress', { path: 'today' }],
    ['', { path: 'today' }],
  ])('parses "%s"', (url, expectedLink) => {
    expect(parseDeepLink(url)).toEqual(expectedLink);
  });
});

describe.each([
  { startType: 'cold', openLink: openLinkOnColdStart },
  { startType: 'warm', openLink: openLinkOnWarmStart },
])('a link on a $startType start', ({ openLink }) => {
  it.each([
    ['stridejar://today', 'Today'],
    ['stridejar://progress', 'Progress'],
    ['stridejar://session', 'Choose an app'],
    ['stridejar://session?app=B', 'Review session'],
    ['stridejar://session?app=Unselected', 'Choose an app'],
    ['stridejar://session/active', 'Today'],
    ['stridejar://unknown', 'Today'],
  ])('%s opens "%s"', async (url, expectedTitle) => {
    await openLink(await createOnboardedDevice({ steps: 500, appTokens: ['A', 'B'] }), url);

    expect(screen.getByRole('heading', { name: expectedTitle })).toBeOnTheScreen();
  });

  it.each(['stridejar://session?app=B', 'stridejar://session/active'])(
    '%s opens the active session',
    async (url) => {
      await openLink(
        await createOnboardedDevice({ steps: 500, appTokens: ['A', 'B'], sessionMinutes: 10 }),
        url,
      );

      expect(await screen.findByRole('button', { name: 'End Early' })).toBeOnTheScreen();
    },
  );
});

describe('a session link', () => {
  it('does not interrupt onboarding', async () => {
    await openLinkOnColdStart(await createFakeDevice(), 'stridejar://session');

    expect(screen.getByRole('button', { name: 'Get started' })).toBeOnTheScreen();
  });

  it('opens the Apps empty state while no app is selected', async () => {
    await openLinkOnColdStart(await createOnboardedDevice({ steps: 500 }), 'stridejar://session');

    expect(screen.getByText('No apps protected yet')).toBeOnTheScreen();
  });

  it('opens Today while the balance is 0', async () => {
    await openLinkOnWarmStart(
      await createOnboardedDevice({ appTokens: ['A'] }),
      'stridejar://session?app=A',
    );

    expect(screen.getByRole('button', { name: 'Start session' })).toBeDisabled();
  });

  it('opens Today while authorization is revoked', async () => {
    const device = await createOnboardedDevice({ steps: 500, appTokens: ['A'] });
    await device.screenTime.revokeAuthorization();

    await openLinkOnWarmStart(device, 'stridejar://session?app=A');

    expect(screen.getByRole('button', { name: 'Start session' })).toBeDisabled();
  });

  it('spends no minutes, whatever its parameters', async () => {
    const device = await createOnboardedDevice({ steps: 500, appTokens: ['A'] });

    await openLinkOnWarmStart(device, 'stridejar://session?app=A&minutes=5&confirm=true');
    await pressButton(device, 'Cancel');

    expect(screen.getByLabelText('25 minutes in your jar')).toBeOnTheScreen();
    expect(device.screenTime.isBlocked('A')).toBe(true);
  });

  it('opens Review when it precedes the foreground event after a session has expired', async () => {
    const device = await createOnboardedDevice({ steps: 500, appTokens: ['A'], sessionMinutes: 2 });
    await openLinkOnColdStart(device, 'stridejar://session/active');
    await act(() => device.setForeground(false));
    device.clock.setWallClock('2027-01-07T08:03:00-05:00');

    await act(() => device.linkListeners.emit('stridejar://session?app=A'));
    await act(() => device.setForeground(true));

    expect(screen.getByRole('heading', { name: 'Review session' })).toBeOnTheScreen();
  });
});

describe('a tab link', () => {
  it('closes an open sheet', async () => {
    const device = await createOnboardedDevice({ steps: 500, appTokens: ['A'] });
    await openLinkOnColdStart(device, 'stridejar://session');

    await act(() => device.openLink('stridejar://progress'));

    expect(screen.getByRole('heading', { name: 'Progress' })).toBeOnTheScreen();
    expect(screen.queryByText('Choose an app', { includeHiddenElements: true })).toBeNull();
  });
});
