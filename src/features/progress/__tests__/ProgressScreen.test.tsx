import { act, fireEvent, screen } from '@testing-library/react-native';
import { BarChart } from 'react-native-gifted-charts';

import { openTab, renderApp } from '../../../navigation/__tests__/renderApp';
import { openProgress, setUpHistory } from './progressSetup';

function selectRange(name: string) {
  fireEvent.press(screen.getByRole('radio', { name }));
}

describe('ProgressScreen', () => {
  it('shows the steps of today and the balance', async () => {
    const { device } = await setUpHistory([1200, 900, 1050]);

    await openProgress(device);

    expect(screen.getByLabelText('Steps today, 1,050')).toBeOnTheScreen();
    expect(screen.getByLabelText('Minutes available, 155')).toBeOnTheScreen();
  });

  it('averages only the tracked days of the 90-day range', async () => {
    const { device } = await setUpHistory([1200, 900, 1050]);
    await openProgress(device);

    selectRange('90 days');

    expect(screen.getByLabelText('Average steps, 1,050')).toBeOnTheScreen();
    expect(screen.getByLabelText('Best streak, 1 day')).toBeOnTheScreen();
  });

  it.each([
    ['7 days', 'Minutes earned, 350', 'Best streak, 7 days'],
    ['30 days', 'Minutes earned, 1,500', 'Best streak, 30 days'],
    ['90 days', 'Minutes earned, 2,000', 'Best streak, 40 days'],
  ])(
    'limits the totals of 40 tracked days to %s',
    async (range, expectedEarned, expectedStreak) => {
      const { device } = await setUpHistory(Array(40).fill(1000));
      await openProgress(device);

      selectRange(range);

      expect(screen.getByLabelText(expectedEarned)).toBeOnTheScreen();
      expect(screen.getByLabelText(expectedStreak)).toBeOnTheScreen();
    },
  );

  it('lists the days newest first', async () => {
    const { device } = await setUpHistory([1200, 900, 1050]);

    await openProgress(device);

    const rows = screen.getAllByRole('button', { name: /min earned/ });
    expect(rows.map((row) => row.props.accessibilityLabel)).toEqual([
      'Today, 1,050 steps, Milestone met, 50 min earned · 0 spent',
      'Yesterday, 900 steps, 45 min earned · 0 spent',
      'Tue, Jan 5, 1,200 steps, Milestone met, 60 min earned · 0 spent',
    ]);
  });

  it('draws one bar per date of the range and the 1,000-step line', async () => {
    const { device } = await setUpHistory([36_000, 900, 1050]);
    await openProgress(device);

    fireEvent(screen.getByTestId('step-chart-plot'), 'layout', {
      nativeEvent: { layout: { width: 210 } },
    });

    expect(screen.UNSAFE_getByType(BarChart).props).toMatchObject({
      data: [0, 0, 0, 0, 36_000, 900, 1050].map((value) => ({ value })),
      maxValue: 40_000,
      showReferenceLine1: true,
      referenceLine1Position: 1000,
    });
  });

  it('describes the chart to screen readers', async () => {
    const { device } = await setUpHistory([36_000, 900, 1050]);

    await openProgress(device);

    expect(screen.getByRole('img')).toHaveAccessibleName(
      'Daily steps for the last 7 days. Your best day had 36,000 steps. You met the milestone on 2 days.',
    );
  });

  it('shows the empty chart and the first-day hint before the first step', async () => {
    const { device } = await setUpHistory([0]);

    await openProgress(device);

    expect(screen.getByText('No steps here yet')).toBeOnTheScreen();
    expect(screen.getByText(/This is day one/)).toBeOnTheScreen();
  });

  it('updates when steps are credited while it is focused', async () => {
    const { device } = await setUpHistory([500]);
    const app = await openProgress(device);

    device.recordSteps(200);
    await act(() => app.refreshSteps());

    expect(screen.getByLabelText('Minutes earned, 35')).toBeOnTheScreen();
  });

  it('defers its query until it is focused again', async () => {
    const { device } = await setUpHistory([500]);
    const app = await openProgress(device);
    await openTab(device, 'Settings');
    const getProgress = jest.spyOn(app, 'getProgress');

    device.recordSteps(200);
    await act(() => app.refreshSteps());
    expect(getProgress).not.toHaveBeenCalled();

    await openTab(device, 'Progress');
    expect(screen.getByLabelText('Minutes earned, 35')).toBeOnTheScreen();
  });

  it('recovers from a failed query with Retry', async () => {
    const { device } = await setUpHistory([500]);
    const app = await renderApp(device);
    const getProgress = jest.spyOn(app, 'getProgress').mockImplementation(() => {
      throw new Error('disk I/O error');
    });
    await openTab(device, 'Progress');
    expect(screen.getByText('Your progress didn’t load')).toBeOnTheScreen();

    getProgress.mockRestore();
    fireEvent.press(screen.getByRole('button', { name: 'Retry' }));

    expect(screen.getByLabelText('Minutes earned, 25')).toBeOnTheScreen();
  });
});
