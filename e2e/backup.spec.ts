import { expect, test } from './support/fixtures';
import { finishOnboarding, openTab } from './support/flows';

test('restores the balance from a backup exported before a reset', async ({
  page,
  phone,
  simulator,
}) => {
  await finishOnboarding(phone);
  await simulator.pressButton('+500 steps');
  await expect(phone.getByLabel('25 minutes in your jar')).toBeVisible();

  await openTab(phone, 'Settings');
  const downloadPromise = page.waitForEvent('download');
  await phone.getByRole('button', { name: 'Export a backup' }).click();
  const backupPath = await (await downloadPromise).path();

  await phone.getByRole('button', { name: 'Reset all data' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Erase everything' }).click();

  const fileChooserPromise = page.waitForEvent('filechooser');
  await phone.getByRole('button', { name: 'Restore a backup' }).click();
  await (await fileChooserPromise).setFiles(backupPath);
  await expect(phone.getByText('You have 25 minutes in your jar.')).toBeVisible();

  await phone.getByRole('button', { name: 'Continue setup' }).click();
  for (const stepNumber of [1, 2, 3]) {
    await expect(phone.getByRole('img', { name: `Step ${stepNumber} of 4` })).toBeVisible();
    await phone.getByRole('button', { name: 'Continue' }).click();
  }
  await phone.getByRole('button', { name: 'Save' }).click();

  await expect(phone.getByLabel('25 minutes in your jar')).toBeVisible();
});
