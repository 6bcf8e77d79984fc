import { Appearance } from 'react-native';

import type { Settings } from '../domain/settings';

export function setNativeAppearance(appearance: Settings['appearance']): void {
  Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance);
}
