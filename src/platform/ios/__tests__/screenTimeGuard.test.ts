import pickedApps from '../../../../modules/stridejar-native/fixtures/pickedApps.json';
import { iosModule } from '../../../../modules/stridejar-native/src/iosModule';
import { createScreenTimeGuard } from '../screenTimeGuard';

jest.mock('../../../../modules/stridejar-native/src/iosModule', () => ({
  iosModule: { authorize: jest.fn(), pickApps: jest.fn() },
}));

const nativeModule = jest.mocked(iosModule);
const guard = createScreenTimeGuard();

it('returns denied when the user refuses authorization', async () => {
  nativeModule.authorize.mockResolvedValue('denied');

  await expect(guard.authorize()).resolves.toBe('denied');
});

it('decodes the result of the system picker', async () => {
  nativeModule.pickApps.mockResolvedValue(JSON.stringify(pickedApps));

  await expect(guard.pickApps(null)).resolves.toEqual(pickedApps);
});

it('seeds the picker with the current selectionData', async () => {
  nativeModule.pickApps.mockResolvedValue(null);

  await guard.pickApps({ selectionData: 'saved', appTokens: ['A'], categoryCount: 0 });

  expect(nativeModule.pickApps).toHaveBeenLastCalledWith('saved');
});

it('returns null when the picker is cancelled', async () => {
  nativeModule.pickApps.mockResolvedValue(null);

  await expect(guard.pickApps(null)).resolves.toBeNull();
});

it('rejects a picker result without appTokens', async () => {
  nativeModule.pickApps.mockResolvedValue('{"selectionData":"","categoryCount":0}');

  await expect(guard.pickApps(null)).rejects.toThrow('appTokens');
});
