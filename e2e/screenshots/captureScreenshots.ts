import { expect, test } from '../support/fixtures';
import { openTab } from '../support/flows';

/** Longer than a toast stays on screen. */
const SETTLE_DURATION_MS = 5000;

test('writes the screenshots of the README', async ({ page, phone, simulator }) => {
  async function captureScreen(name: string, colorScheme: 'light' | 'dark', visibleText: string) {
    await page.emulateMedia({ colorScheme });
    await expect(phone.getByText(visibleText, { exact: true })).toBeVisible();
    await page.waitForTimeout(SETTLE_DURATION_MS);
    await phone.screenshot({ path: `docs/screenshots/${name}.png` });
  }

  await simulator.loadDemoHistory();
  await captureScreen('today', 'light', 'Start session');

  await openTab(phone, 'Progress');
  await phone.getByRole('radio', { name: '30 days' }).click();
  await captureScreen('progress', 'dark', 'Daily steps');

  await openTab(phone, 'Today');
  await phone.getByRole('button', { name: 'Start session' }).click();
  await phone.getByRole('button', { name: 'Chatter' }).click();
  await captureScreen('review', 'dark', 'Confirm');

  await phone.getByRole('button', { name: 'Confirm' }).click();
  await captureScreen('session', 'light', 'End Early');
});
