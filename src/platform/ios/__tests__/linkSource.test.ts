import { createIosLinkSource } from '../linkSource';

jest.mock('expo-linking', () => ({
  addEventListener: jest.fn(),
  getInitialURL: async () => 'stridejar://progress',
  getLinkingURL: () => 'stridejar://progress',
}));
jest.mock('../../notificationLinks', () => ({ observeNotificationLinks: jest.fn() }));
jest.mock('../pendingLinks', () => ({ observePendingLinks: jest.fn() }));

it('delivers the launch URL to the first subscriber', () => {
  const listener = jest.fn();

  createIosLinkSource().subscribe(listener);

  expect(listener.mock.calls).toEqual([['stridejar://progress']]);
});

it('does not repeat the launch URL when the navigator mounts again', async () => {
  const links = createIosLinkSource();
  const unsubscribe = links.subscribe(jest.fn());
  unsubscribe();
  const listener = jest.fn();

  links.subscribe(listener);

  expect(listener).not.toHaveBeenCalled();
  expect(await links.getInitialUrl()).toBeNull();
});
