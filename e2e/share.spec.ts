import { readFile } from 'node:fs/promises';

import type { Locator } from '@playwright/test';
import decodeQrCode from 'jsqr';
import { PNG } from 'pngjs';

import { expect, test } from './support/fixtures';
import { openTab } from './support/flows';

const EXPECTED_STORE_URL = 'https://apps.apple.com/us/iphone/search?term=Stridejar';
const THEMES = ['Light', 'Dark', 'Vivid'];
const FORMATS = [
  { format: 'Square', expectedSize: { width: 1080, height: 1080 } },
  { format: 'Story', expectedSize: { width: 1080, height: 1920 } },
];

/** The preview downloads the image that a phone passes to the share sheet. */
async function exportCard(phone: Locator, format: string, theme: string): Promise<PNG> {
  await phone.getByRole('radio', { name: format }).click();
  await phone.getByRole('radio', { name: theme }).click();
  await expect(phone.getByRole('radio', { name: theme })).toBeChecked();
  const [download] = await Promise.all([
    phone.page().waitForEvent('download'),
    phone.getByRole('button', { name: 'Share', exact: true }).click(),
  ]);
  return PNG.sync.read(await readFile(await download.path()));
}

for (const deviceScaleFactor of [1, 2.625]) {
  test.describe(`at pixel ratio ${deviceScaleFactor}`, () => {
    test.use({ deviceScaleFactor });

    test('exports every card at its exact size with a readable QR code', async ({
      phone,
      simulator,
    }) => {
      await simulator.loadDemoHistory();
      await openTab(phone, 'Progress');
      await phone.getByRole('button', { name: 'Share your progress' }).click();

      for (const { format, expectedSize } of FORMATS) {
        for (const theme of THEMES) {
          await test.step(`${format}, ${theme}`, async () => {
            const { width, height, data } = await exportCard(phone, format, theme);

            expect({ width, height }).toEqual(expectedSize);
            const qrCode = decodeQrCode(new Uint8ClampedArray(data), width, height);
            expect(qrCode?.data).toBe(EXPECTED_STORE_URL);
          });
        }
      }
    });
  });
}
