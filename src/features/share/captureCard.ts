import type { RefObject } from 'react';
import { PixelRatio, Platform, type View } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import { toAppError } from '../../domain/appError';
import { CARD_HEIGHTS_PX, CARD_WIDTH_PX, type CardFormat } from './cardFormat';

/** Writes the view to a temporary PNG with the exact pixel size of `format`, and returns its URI. */
export async function captureCard(
  cardRef: RefObject<View | null>,
  format: CardFormat,
): Promise<string> {
  // react-native-view-shot multiplies the size by the screen scale on iOS only.
  const pixelsPerUnit = Platform.OS === 'ios' ? PixelRatio.get() : 1;
  try {
    return await captureRef(cardRef, {
      format: 'png',
      width: CARD_WIDTH_PX / pixelsPerUnit,
      height: CARD_HEIGHTS_PX[format] / pixelsPerUnit,
    });
  } catch (error) {
    throw toAppError(error, 'share_failed');
  }
}
