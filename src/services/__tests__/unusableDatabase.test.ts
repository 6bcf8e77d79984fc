import { listDays } from '../../storage/dayRepository';
import { getState, setUpFreshInstall, setUpProtection } from './setUp';

describe('unusable database', () => {
  async function setUpNewerDatabase() {
    const { device } = await setUpProtection();
    device.database.execSync('PRAGMA user_version = 2');
    return { device, app: await device.launchApp() };
  }

  it('reports a corrupt file', async () => {
    const { device } = await setUpFreshInstall({ databaseBytes: new Uint8Array(4096).fill(7) });

    expect(getState(device).databaseStatus).toBe('unreadable');
  });

  it('leaves a newer database and the blocks unchanged', async () => {
    const { device } = await setUpNewerDatabase();

    expect(getState(device).databaseStatus).toBe('newer');
    expect(listDays(device.database)).toMatchObject([{ steps: 500 }]);
    expect(device.screenTime.blockedTokens).toEqual(['A', 'B', 'C']);
  });

  it('opens on Retry once it is usable', async () => {
    const { device, app } = await setUpNewerDatabase();
    device.database.execSync('PRAGMA user_version = 1');

    await app.reopenDatabase();

    expect(getState(device)).toMatchObject({ databaseStatus: 'ready', balanceMinutes: 25 });
  });

  it('is replaced by Reset, which lifts the blocks', async () => {
    const { device, app } = await setUpNewerDatabase();

    await app.resetAllData();

    expect(getState(device)).toMatchObject({ databaseStatus: 'ready', balanceMinutes: 0 });
    expect(device.screenTime.blockedTokens).toEqual([]);
  });
});
