import { iosModule } from '../../../../modules/stridejar-native/src/iosModule';
import { mockAppState } from '../../__tests__/mockAppState';
import { observePendingLinks } from '../pendingLinks';

jest.mock('../../../../modules/stridejar-native/src/iosModule', () => ({
  iosModule: { addListener: jest.fn(), consumePendingLink: jest.fn() },
}));

const listener = jest.fn();

function storeLink(ageMs: number): void {
  jest
    .mocked(iosModule.consumePendingLink)
    .mockReturnValueOnce({ url: 'stridejar://session', createdAt: Date.now() - ageMs });
}

beforeEach(() => {
  listener.mockClear();
  jest.mocked(iosModule.consumePendingLink).mockReset().mockReturnValue(null);
});

it.each([
  { ageMs: 60_000, expectedCount: 1 },
  { ageMs: 60_001, expectedCount: 0 },
  { ageMs: -3_600_000, expectedCount: 0 },
])('reports $expectedCount links at launch for an age of $ageMs ms', ({ ageMs, expectedCount }) => {
  mockAppState('active');
  storeLink(ageMs);

  observePendingLinks(listener);

  expect(listener).toHaveBeenCalledTimes(expectedCount);
});

it('leaves the link stored until the app enters the foreground', () => {
  const changeState = mockAppState('background');
  storeLink(0);
  observePendingLinks(listener);
  expect(iosModule.consumePendingLink).not.toHaveBeenCalled();

  changeState('active');

  expect(listener.mock.calls).toEqual([['stridejar://session']]);
});

it('reports a link that a shortcut stores while the app is open', () => {
  mockAppState('active');
  observePendingLinks(listener);
  storeLink(0);

  (iosModule.addListener as jest.Mock).mock.lastCall[1]();

  expect(listener.mock.calls).toEqual([['stridejar://session']]);
});
