import { expect, type Locator, type Page } from '@playwright/test';

/** Operates the simulator panel, which is beside the phone in a wide viewport. */
export class SimulatorPanel {
  readonly root: Locator;

  constructor(page: Page) {
    this.root = page.getByTestId('simulator-panel');
  }

  async pressButton(label: string): Promise<void> {
    await this.root.getByRole('button', { name: label, exact: true }).click();
  }

  /** The accessible name is "<appName>, blocked" or "<appName>, not blocked". */
  getApp(appName: string): Locator {
    return this.root.getByRole('button', { name: `${appName},` });
  }

  async loadDemoHistory(): Promise<void> {
    await this.pressButton('Load 90 days of history');
    await expect(this.getApp('Chatter')).toHaveAccessibleName('Chatter, blocked');
  }
}
