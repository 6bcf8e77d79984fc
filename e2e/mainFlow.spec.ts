import { expect, test } from './support/fixtures';
import { finishOnboarding, openTab } from './support/flows';

test('a new user earns a session, and the app is blocked again with Stridejar closed', async ({
  page,
  phone,
  simulator,
}) => {
  await finishOnboarding(phone);

  await test.step('earn 25 minutes', async () => {
    await simulator.pressButton('+500 steps');
    await expect(simulator.root.getByTestId('widget')).toContainText('25 min');
  });

  await test.step('protect three apps', async () => {
    await phone.getByRole('button', { name: 'Start session' }).click();
    await phone.getByRole('button', { name: 'Choose Apps' }).click();
    await page.getByRole('checkbox', { name: 'Social' }).click();
    await page.getByRole('button', { name: 'Protect 3 apps' }).click();
    await expect(simulator.getApp('Chatter')).toHaveAccessibleName('Chatter, blocked');
  });

  await test.step('confirm a 5-minute session', async () => {
    await openTab(phone, 'Today');
    await phone.getByRole('button', { name: 'Start session' }).click();
    await phone.getByRole('button', { name: 'Chatter' }).click();
    await phone.getByRole('radio', { name: /^5 min/ }).click();
    await phone.getByRole('button', { name: 'Confirm' }).click();
    await expect(phone.getByRole('button', { name: 'End Early' })).toBeVisible();
  });

  await test.step('use only that app with Stridejar closed', async () => {
    await simulator.pressButton('Close Stridejar');
    await simulator.getApp('Chatter').click();
    await expect(phone.getByText('Chatter is open')).toBeVisible();
    await expect(simulator.getApp('Glimpse')).toHaveAccessibleName('Glimpse, blocked');
    await expect(simulator.getApp('Huddle')).toHaveAccessibleName('Huddle, blocked');
  });

  await test.step('reach the end of the session', async () => {
    await simulator.pressButton('+15 minutes');
    await expect(phone.getByText('You have 20 minutes in your jar.')).toBeVisible();
    await expect(simulator.getApp('Chatter')).toHaveAccessibleName('Chatter, blocked');
    await expect(simulator.root.getByText('Stridejar is closed')).toBeVisible();
  });
});

test('the block screen opens Session Review, and the countdown opens the session', async ({
  page,
  phone,
  simulator,
}) => {
  await simulator.loadDemoHistory();
  await simulator.pressButton('Close Stridejar');
  await simulator.getApp('Loops').click();

  await phone.getByRole('button', { name: 'Start a session' }).click();
  await phone.getByRole('button', { name: 'Confirm' }).click();
  await expect(simulator.getApp('Loops')).toHaveAccessibleName('Loops, not blocked');

  await simulator.pressButton('Close Stridejar');
  await page.getByRole('button', { name: 'Session running' }).click();
  await expect(phone.getByRole('button', { name: 'End Early' })).toBeVisible();
});

test('a reload keeps the balance', async ({ page, phone, simulator }) => {
  await finishOnboarding(phone);
  await simulator.pressButton('+500 steps');
  await expect(simulator.root.getByTestId('widget')).toContainText('25 min');

  await page.reload();
  await simulator.pressButton('+100 steps');

  await expect(phone.getByRole('tab', { name: 'Today' })).toBeVisible();
  await expect(simulator.root.getByTestId('widget')).toContainText('30 min');
});
