import { fireEventAsync, screen } from '@testing-library/react-native';

import type { RuleValues } from '../../../domain/walkingRule';
import { advanceTime, selectRadio } from '../../../navigation/__tests__/interactions';
import { pressButton } from '../../../navigation/__tests__/renderApp';
import { openRuleEditor } from './openRuleEditor';

const CUSTOM_RULE: RuleValues = { preset: 'custom', stepsPerUnit: 350, minutesPerUnit: 7 };

describe('Rule Editor', () => {
  it.each([
    { preset: /Gentle/, expectedPreview: '500 steps would earn 40 min.' },
    { preset: /Balanced/, expectedPreview: '500 steps would earn 25 min.' },
    { preset: /Focused/, expectedPreview: '500 steps would earn 10 min.' },
  ])('previews 500 steps for $preset', async ({ preset, expectedPreview }) => {
    const { device } = await openRuleEditor();

    await selectRadio(device, preset);

    expect(screen.getByText(expectedPreview)).toBeOnTheScreen();
  });

  it('keeps the current rule on Cancel', async () => {
    const { device, app } = await openRuleEditor();
    await selectRadio(device, /Gentle/);

    await pressButton(device, 'Cancel');

    expect(app.store.getState().rule?.preset).toBe('balanced');
  });

  it('closes with a toast on Save', async () => {
    const { device } = await openRuleEditor();
    await selectRadio(device, /Gentle/);

    await pressButton(device, 'Save');

    expect(screen.getByText('Walking rule saved')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Save' })).not.toBeOnTheScreen();
  });
});

describe('Custom rule', () => {
  it('saves the values of the slider and the plus button', async () => {
    const { device, app } = await openRuleEditor();
    await selectRadio(device, /Custom/);

    const slider = screen.getByTestId('stepsPerUnit-slider', { includeHiddenElements: true });
    await fireEventAsync(slider, 'valueChange', 250);
    await pressButton(device, 'More minutes');
    await pressButton(device, 'Save');

    expect(app.store.getState().rule).toMatchObject({
      preset: 'custom',
      stepsPerUnit: 250,
      minutesPerUnit: 6,
    });
  });

  it('starts from the current rule', async () => {
    await openRuleEditor(({ app }) => app.saveRule(CUSTOM_RULE));

    expect(screen.getByLabelText('Steps to walk')).toHaveAccessibilityValue({ text: '350 steps' });
    expect(screen.getByText('500 steps would earn 7 min.')).toBeOnTheScreen();
  });

  it('keeps its values while the user previews a preset', async () => {
    const { device } = await openRuleEditor(({ app }) => app.saveRule(CUSTOM_RULE));
    await pressButton(device, 'More minutes');

    await selectRadio(device, /Gentle/);
    await selectRadio(device, /Custom/);

    expect(screen.getByText('350 steps')).toBeOnTheScreen();
    expect(screen.getByText('8 minutes')).toBeOnTheScreen();
  });

  it('disables the buttons at the limits of the ranges', async () => {
    await openRuleEditor(({ app }) =>
      app.saveRule({ preset: 'custom', stepsPerUnit: 50, minutesPerUnit: 60 }),
    );

    expect(screen.getByRole('button', { name: 'Fewer steps' })).toBeDisabled();
    expect(screen.getByRole('button', { name: 'More minutes' })).toBeDisabled();
  });

  it('clamps screen reader adjustments to the minimum of 50 steps', async () => {
    const { device } = await openRuleEditor();
    await selectRadio(device, /Custom/);
    const slider = screen.getByLabelText('Steps to walk');
    const decrementEvent = { nativeEvent: { actionName: 'decrement' } };

    await fireEventAsync(slider, 'accessibilityAction', decrementEvent);
    await fireEventAsync(slider, 'accessibilityAction', decrementEvent);

    expect(slider).toHaveAccessibilityValue({ now: 50 });
  });
});

describe('Usual day', () => {
  it('shows what the median day would earn under the selected rule', async () => {
    const { device } = await openRuleEditor(({ device }) => {
      device.health.addSample({ steps: 3000, timestamp: '2027-01-03T12:00:00-05:00' });
      device.health.addSample({ steps: 7948, timestamp: '2027-01-04T12:00:00-05:00' });
      device.health.addSample({ steps: 20_000, timestamp: '2027-01-06T12:00:00-05:00' });
    });

    await selectRadio(device, /Focused/);

    expect(
      screen.getByText('Your usual day of 7,948 steps would earn 3 h 15 min.'),
    ).toBeOnTheScreen();
  });

  it('is omitted without step history', async () => {
    await openRuleEditor();

    expect(screen.queryByText(/Your usual day/)).not.toBeOnTheScreen();
  });
});

describe('Rule Editor in strict mode', () => {
  it('saves a stricter rule immediately', async () => {
    const { device, app } = await openRuleEditor(({ app }) => app.setStrictModeOn(true));
    await selectRadio(device, /Focused/);

    await pressButton(device, 'Save');

    expect(app.store.getState().rule?.preset).toBe('focused');
  });

  it('saves a looser rule only after the 30-second confirmation', async () => {
    const { device, app } = await openRuleEditor(({ app }) => app.setStrictModeOn(true));
    await selectRadio(device, /Gentle/);
    await pressButton(device, 'Save');
    expect(screen.getByRole('button', { name: 'Wait 30 seconds' })).toBeDisabled();
    expect(app.store.getState().rule?.preset).toBe('balanced');

    await advanceTime(device, 30_000);
    await pressButton(device, 'Save easier rule');

    expect(app.store.getState().rule?.preset).toBe('gentle');
  });
});
