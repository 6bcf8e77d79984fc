import {
  BALANCED,
  getState,
  recordAndRefresh,
  recordDays,
  setUpActiveSession,
  setUpFreshInstall,
  setUpTracking,
} from './setUp';

/** Exports 1,200 steps in two credits of 60 minutes in total, and an active 10-minute session. */
async function exportBackupText() {
  const { device, app } = await setUpActiveSession();
  await recordAndRefresh(device, 700);
  await app.updatePreferences({ appearance: 'dark' });
  await app.setReminderOn(true);
  await app.exportBackup();
  return device.files.sharedFiles[0]!.text;
}

async function setUpPickedFile(content: string | Uint8Array, sizeBytes?: number) {
  const { device, app } = await setUpFreshInstall();
  device.files.setNextPickedFile(content, sizeBytes);
  return { device, app };
}

function reverseKeys(text: string) {
  return JSON.stringify(JSON.parse(text), (_key, value) =>
    value?.constructor === Object ? Object.fromEntries(Object.entries(value).reverse()) : value,
  );
}

describe('export', () => {
  it('holds one credit per date and rule', async () => {
    expect(JSON.parse(await exportBackupText()).credits).toMatchObject([
      { date: '2027-01-07', steps: 1200, minutes: 60 },
    ]);
  });

  it('omits the values that belong to one phone', async () => {
    expect(await exportBackupText()).not.toMatch(/appToken|onboardingDone|reminderOn|bootId/);
  });

  it('writes the daily history as CSV', async () => {
    const { device, app } = await setUpActiveSession();
    await recordDays(device, [0, 1250]);

    await app.exportHistoryCsv();

    expect(device.files.sharedFiles[0]?.text.split('\r\n')).toEqual([
      'date,steps,milestone_met,minutes_earned,minutes_spent',
      '2027-01-07,500,false,25,10',
      '2027-01-08,1250,true,60,0',
      '',
    ]);
  });
});

describe('restore', () => {
  it.each([
    ['unchanged', (text: string) => text],
    [
      'indented with CRLF',
      (text: string) => JSON.stringify(JSON.parse(text), null, '\t').replaceAll('\n', '\r\n'),
    ],
    ['in reverse key order', reverseKeys],
    ['with a byte order mark', (text: string) => `\uFEFF${text}`],
  ])('accepts the file %s', async (_description, transform) => {
    const { device, app } = await setUpPickedFile(transform(await exportBackupText()));

    await app.restoreBackup();

    expect(getState(device)).toMatchObject({
      balanceMinutes: 50,
      activeSession: null,
      streak: { current: 1 },
      settings: { appearance: 'dark', onboardingDone: false, reminderOn: false },
    });
  });

  it('credits only steps beyond the restored ones', async () => {
    const { device, app } = await setUpPickedFile(await exportBackupText());
    device.health.addSample({ steps: 1300 });
    await app.restoreBackup();

    await app.saveRule(BALANCED);

    expect(getState(device).balanceMinutes).toBe(55);
  });

  it.each([
    ['an empty file', () => '', 'backup_truncated'],
    ['a truncated file', (text: string) => text.slice(0, -20), 'backup_truncated'],
    ['a CSV file', () => 'date,steps\r\n', 'backup_foreign'],
    ["another app's JSON", () => '{"version":1}', 'backup_foreign'],
    [
      'a newer version',
      (text: string) => text.replace('"version":1', '"version":2'),
      'backup_newer',
    ],
  ])('refuses %s', async (_description, transform, code) => {
    const { device, app } = await setUpPickedFile(transform(await exportBackupText()));

    await expect(app.restoreBackup()).rejects.toMatchObject({ code });
    expect(getState(device).rule).toBeNull();
  });

  it.each([
    ['"balanceMinutes":50', '"balanceMinutes":500'],
    ['"minutes":60', '"minutes":600'],
    ['"creditedSteps":1200', '"creditedSteps":100'],
    ['"minutesRefunded":0', '"minutesRefunded":11'],
    ['"ruleId":"', '"ruleId":"x'],
    ['"date":"2027-01-07"', '"date":"2027-02-30"'],
  ])('refuses a file in which %s became %s', async (original, replacement) => {
    const { app } = await setUpPickedFile(
      (await exportBackupText()).replace(original, replacement),
    );

    await expect(app.restoreBackup()).rejects.toMatchObject({ code: 'backup_inconsistent' });
  });

  it('refuses a file above 100 MB', async () => {
    const { app } = await setUpPickedFile(await exportBackupText(), 100_000_001);

    await expect(app.restoreBackup()).rejects.toMatchObject({ code: 'backup_too_large' });
  });

  it('changes nothing when the commit fails', async () => {
    const { device, app } = await setUpPickedFile(await exportBackupText());
    device.failNextCall('database.commit');

    await expect(app.restoreBackup()).rejects.toMatchObject({ code: 'storage_failed' });
    expect(getState(device)).toMatchObject({ rule: null, settings: { appearance: 'system' } });
  });

  it('refuses a database that already has a rule', async () => {
    const { device, app } = await setUpTracking();
    device.files.setNextPickedFile(await exportBackupText());

    await expect(app.restoreBackup()).rejects.toMatchObject({ code: 'database_not_empty' });
  });
});
