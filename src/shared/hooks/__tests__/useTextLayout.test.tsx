import { renderHook } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { useTextLayout } from '../useTextLayout';

describe('useTextLayout', () => {
  it.each([
    { width: 375, fontScale: 1, expected: { isNarrow: false, isLargeText: false } },
    { width: 320, fontScale: 1, expected: { isNarrow: true, isLargeText: false } },
    { width: 430, fontScale: 2, expected: { isNarrow: true, isLargeText: true } },
  ])(
    'returns $expected for $width pt at font scale $fontScale',
    ({ width, fontScale, expected }) => {
      Dimensions.set({ window: { width, height: 800, scale: 3, fontScale } });

      expect(renderHook(useTextLayout).result.current).toEqual(expected);
    },
  );
});
