import { screen, within } from '@testing-library/react-native';
import QRCode from 'react-native-qrcode-svg';

import { createOnboardedDevice } from '../../../navigation/__tests__/createOnboardedDevice';
import { openComposer, pressControl } from './composerSetup';

describe('Acceptance: share card contents', () => {
  it('previews a dark 1080×1920 card with only the streak and the QR code', async () => {
    await openComposer(await createOnboardedDevice({ steps: 1250 }));

    await pressControl('radio', 'Story');
    await pressControl('radio', 'Dark');
    await pressControl('checkbox', 'Steps today');
    await pressControl('checkbox', 'Minutes earned');

    const preview = within(screen.getByLabelText('Card preview, 1080 × 1920 pixels'));
    const card = preview.getByTestId('share-card');
    expect(card.props.style.width / card.props.style.height).toBeCloseTo(1080 / 1920);
    expect(card).toHaveStyle({ backgroundColor: '#141B21' });
    expect(preview.getByText('1')).toBeOnTheScreen();
    expect(preview.getByText('day streak')).toBeOnTheScreen();
    expect(preview.queryByText(/step|minute|milestone/)).toBeNull();
    expect(preview.UNSAFE_getByType(QRCode).props.value).toBe(
      'https://apps.apple.com/us/iphone/search?term=Stridejar',
    );
  });
});
