import { screen } from '@testing-library/react-native';
import { captureRef } from 'react-native-view-shot';

import { createOnboardedDevice } from '../../../navigation/__tests__/createOnboardedDevice';
import { renderApp } from '../../../navigation/__tests__/renderApp';
import { getPreview, openComposer, pressControl } from './composerSetup';

jest.mock('react-native-view-shot', () => ({
  captureRef: jest.fn(() => Promise.resolve('file:///cache/card.png')),
}));

describe('ShareComposerScreen', () => {
  it('starts with the steps, the streak and the minutes earned today', async () => {
    await openComposer(await createOnboardedDevice({ steps: 1250 }));

    const values = getPreview().getAllByText(/^[\d,]+$/);
    expect(values.map((text) => text.props.children)).toEqual(['1,250', '1', '60']);
  });

  it('puts the milestone first when opened with Share milestone', async () => {
    await renderApp(await createOnboardedDevice({ steps: 1250 }));

    await pressControl('button', 'Share milestone');

    const values = getPreview().getAllByText(/^[\d,]+$/);
    expect(values.map((text) => text.props.children)).toEqual(['1,000', '1,250', '1']);
  });

  it('prints the store link on the card', async () => {
    await openComposer(await createOnboardedDevice({ steps: 1250 }));

    expect(
      getPreview().getByText('apps.apple.com/us/iphone/search?term=Stridejar'),
    ).toBeOnTheScreen();
  });

  it.each([
    [999, '99%', 'of my 1,000-step milestone'],
    [1250, '1,000', 'step milestone met'],
  ])(
    'shows the milestone at %i steps as "%s %s"',
    async (steps, expectedValue, expectedCaption) => {
      await openComposer(await createOnboardedDevice({ steps }));

      await pressControl('checkbox', 'Milestone');

      expect(getPreview().getByText(expectedValue)).toBeOnTheScreen();
      expect(getPreview().getByText(expectedCaption)).toBeOnTheScreen();
    },
  );

  it('disables font scaling for all text on the card', async () => {
    await openComposer(await createOnboardedDevice({ steps: 1250 }));

    for (const text of getPreview().getAllByText(/./)) {
      expect(text).toHaveProp('allowFontScaling', false);
    }
  });

  it('disables Share with a hint while no stat is selected', async () => {
    await openComposer(await createOnboardedDevice({ steps: 1250 }));

    await pressControl('checkbox', 'Steps today');
    await pressControl('checkbox', 'Streak');
    await pressControl('checkbox', 'Minutes earned');

    expect(screen.getByRole('button', { name: 'Share' })).toBeDisabled();
    expect(screen.getByText('Choose at least one stat to share.')).toBeOnTheScreen();
  });

  it('keeps the theme after a relaunch', async () => {
    const device = await createOnboardedDevice({ steps: 1250 });
    await openComposer(device);
    await pressControl('radio', 'Light');
    screen.unmount();

    await openComposer(device);

    expect(screen.getByRole('radio', { name: 'Light' })).toBeChecked();
  });

  it('passes the captured image to the share sheet', async () => {
    const device = await createOnboardedDevice({ steps: 1250 });
    await openComposer(device);

    await pressControl('button', 'Share');

    expect(device.files.sharedImageUris).toEqual(['file:///cache/card.png']);
  });

  it('shows an error and enables Share again after a failed capture', async () => {
    await openComposer(await createOnboardedDevice({ steps: 1250 }));
    jest.mocked(captureRef).mockRejectedValueOnce(new Error('Failed to capture view snapshot'));

    await pressControl('button', 'Share');

    expect(screen.getByText('That couldn’t be shared. Try again.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Share' })).toBeEnabled();
  });
});
