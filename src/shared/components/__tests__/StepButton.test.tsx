import { act, fireEvent, renderAsync, screen } from '@testing-library/react-native';

import { StepButton } from '../StepButton';

/** Renders a StepButton and continues a long press on it for 400 ms. */
async function startLongPress(): Promise<jest.Mock> {
  const onStep = jest.fn();
  await renderAsync(<StepButton direction="increment" label="More" onStep={onStep} />);
  fireEvent(screen.getByRole('button'), 'longPress');
  act(() => jest.advanceTimersByTime(400));
  return onStep;
}

describe('StepButton', () => {
  it('repeats during a long press and stops on release', async () => {
    const onStep = await startLongPress();

    fireEvent(screen.getByRole('button'), 'pressOut');
    act(() => jest.advanceTimersByTime(400));

    expect(onStep).toHaveBeenCalledTimes(5);
  });

  it('stops repeating when it becomes disabled', async () => {
    const onStep = await startLongPress();

    await screen.rerenderAsync(
      <StepButton isDisabled direction="increment" label="More" onStep={onStep} />,
    );
    act(() => jest.advanceTimersByTime(400));

    expect(onStep).toHaveBeenCalledTimes(5);
  });
});
