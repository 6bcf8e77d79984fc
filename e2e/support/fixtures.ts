import { expect, test as baseTest, type Locator } from '@playwright/test';

import { SimulatorPanel } from './SimulatorPanel';

interface PreviewFixtures {
  /** The phone's screen. Modals render outside it, as dialogs of the page. */
  phone: Locator;
  simulator: SimulatorPanel;
}

/** Opens the preview on a new phone, and fails the test on any console error. */
export const test = baseTest.extend<PreviewFixtures>({
  page: async ({ page }, runTest) => {
    const errorMessages: string[] = [];
    page.on('pageerror', (error) => errorMessages.push(error.message));
    page.on('console', (message) => {
      if (message.type() === 'error') errorMessages.push(message.text());
    });
    // Disconnects Fast Refresh, so that saving a file does not reload the page during a test.
    await page.routeWebSocket(/\/(hot|message)/, () => undefined);
    await page.goto('/?now=2027-01-07T14:30:00-05:00');

    await runTest(page);

    expect(errorMessages).toEqual([]);
  },
  phone: ({ page }, runTest) => runTest(page.getByTestId('phone')),
  simulator: ({ page }, runTest) => runTest(new SimulatorPanel(page)),
});

export { expect };
