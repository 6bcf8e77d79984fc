import { act } from '@testing-library/react-native';

import { selectRadio } from '../../../navigation/__tests__/interactions';
import { pressButton } from '../../../navigation/__tests__/renderApp';
import { openRuleEditor } from './openRuleEditor';

const CREDITS_QUERY = 'SELECT * FROM credits ORDER BY rowid';

describe('Acceptance: rule change applies only forward', () => {
  it('raises a balance of 25 to 35 for 400 steps under Focused, and keeps the earlier entry', async () => {
    const { device, app } = await openRuleEditor(({ device }) => device.recordSteps(500));
    const earlierEntries = device.database.getAllSync(CREDITS_QUERY, []);
    expect(app.store.getState().balanceMinutes).toBe(25);

    await selectRadio(device, /Focused/);
    await pressButton(device, 'Save');
    device.recordSteps(400);
    await act(() => app.refreshSteps());

    expect(app.store.getState().balanceMinutes).toBe(35);
    expect(device.database.getAllSync(CREDITS_QUERY, [])).toEqual([
      ...earlierEntries,
      expect.objectContaining({ steps: 400, minutes: 10 }),
    ]);
  });
});
