import { expect, type Locator } from '@playwright/test';

const PERMISSION_STEP_TITLES = [
  'Make every step count',
  'Watch your jar fill up',
  'Let your apps wait',
];

/** Grants every permission and saves the Balanced rule. */
export async function finishOnboarding(phone: Locator): Promise<void> {
  await phone.getByRole('button', { name: 'Get started' }).click();
  for (const title of PERMISSION_STEP_TITLES) {
    await expect(phone.getByRole('heading', { name: title })).toBeVisible();
    await phone.getByRole('button', { name: 'Grant' }).click();
  }
  await phone.getByRole('button', { name: 'Save' }).click();
  await expect(phone.getByRole('tab', { name: 'Today' })).toBeVisible();
}

export async function openTab(phone: Locator, tabName: string): Promise<void> {
  await phone.getByRole('tab', { name: tabName }).click();
}
