import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';

import { expect, test } from './support/fixtures';
import { openTab } from './support/flows';

async function expectNoSeriousViolation(page: Page, visibleText: string | RegExp) {
  await expect(page.getByText(visibleText).filter({ visible: true }).first()).toBeVisible();
  // Contrast is transiently low while a toast or a sheet fades in.
  await expect(async () => {
    const { violations } = await new AxeBuilder({ page })
      .exclude('[data-testid="simulator-panel"]')
      // In a browser, React Navigation leaves an inactive tab focusable under aria-hidden.
      .disableRules('aria-hidden-focus')
      .analyze();
    const seriousViolations = violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html}`));
    expect(seriousViolations).toEqual([]);
  }).toPass({ timeout: 20_000 });
}

function pressButton(page: Page, name: string | RegExp) {
  return page.getByTestId('phone').getByRole('button', { name }).click();
}

for (const colorScheme of ['light', 'dark'] as const) {
  test.describe(`axe in the ${colorScheme} theme`, () => {
    test.use({ colorScheme });

    test('onboarding has no serious violation', async ({ page, phone }) => {
      await expectNoSeriousViolation(page, 'Get started');
      await pressButton(page, 'Get started');
      for (const title of [
        'Make every step count',
        'Watch your jar fill up',
        'Let your apps wait',
      ]) {
        await expectNoSeriousViolation(page, title);
        await pressButton(page, 'Skip');
      }
      await phone.getByRole('radio', { name: 'Custom' }).click();
      await expectNoSeriousViolation(page, 'Custom');
      await pressButton(page, 'Save');
      await expectNoSeriousViolation(page, /Needed for/);
    });

    test('the tabs and their screens have no serious violation', async ({
      page,
      phone,
      simulator,
    }) => {
      await simulator.loadDemoHistory();
      await expectNoSeriousViolation(page, 'Start session');
      await pressButton(page, 'Share your progress');
      await expectNoSeriousViolation(page, 'Vivid');
      await pressButton(page, 'Cancel');
      await openTab(phone, 'Progress');
      await expectNoSeriousViolation(page, 'Daily steps');
      await pressButton(page, /Jan(uary)? 5/);
      await expectNoSeriousViolation(page, /January 5/);
      await pressButton(page, 'Back');
      await openTab(phone, 'Settings');
      await expectNoSeriousViolation(page, 'Strict mode');
      await pressButton(page, 'Privacy');
      await expectNoSeriousViolation(page, 'Your data stays on this phone');
      await pressButton(page, 'Back');
      await openTab(phone, 'Apps');
      await expectNoSeriousViolation(page, 'apps protected');
      await pressButton(page, 'Edit');
      await expectNoSeriousViolation(page, /Protect \d+ apps/);
    });

    test('the session flow has no serious violation', async ({ page, simulator }) => {
      await simulator.loadDemoHistory();
      await pressButton(page, 'Start session');
      await expectNoSeriousViolation(page, 'Cancel');
      await pressButton(page, 'Chatter');
      await expectNoSeriousViolation(page, 'Balance after');
      await pressButton(page, 'Confirm');
      await expectNoSeriousViolation(page, 'End Early');
    });
  });
}
