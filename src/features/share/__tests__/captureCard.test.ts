import { PixelRatio, Platform } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import { captureCard } from '../captureCard';

jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));

afterEach(() => {
  jest.restoreAllMocks();
});

describe('captureCard', () => {
  it.each([
    ['ios', 2, 'story', 540, 960],
    ['ios', 3, 'story', 360, 640],
    ['ios', 3, 'square', 360, 360],
    ['android', 2.625, 'story', 1080, 1920],
    ['android', 3.5, 'square', 1080, 1080],
  ] as const)(
    'on %s at pixel ratio %d, requests a %s of %i × %i',
    async (platform, pixelRatio, format, width, height) => {
      jest.replaceProperty(Platform, 'OS', platform);
      jest.spyOn(PixelRatio, 'get').mockReturnValue(pixelRatio);
      const cardRef = { current: null };

      await captureCard(cardRef, format);

      expect(captureRef).toHaveBeenLastCalledWith(cardRef, { format: 'png', width, height });
    },
  );
});
