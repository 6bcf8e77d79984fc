import { readAppInfo } from '../appInfo';

jest.mock('expo-constants', () => ({
  expoConfig: jest.requireActual('../../../app.config').default,
}));

it.each([
  ['ios', 'https://apps.apple.com/'],
  ['android', 'https://play.google.com/store/apps/details?id='],
] as const)('reads the %s store URL from the app config', (platform, expectedPrefix) => {
  expect(readAppInfo(platform).storeUrl).toContain(expectedPrefix);
});
