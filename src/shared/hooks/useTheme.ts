import { useContext } from 'react';

import { ThemeContext } from '../providers/contexts';
import type { Theme } from '../theme';

export function useTheme(): Theme {
  return useContext(ThemeContext);
}
