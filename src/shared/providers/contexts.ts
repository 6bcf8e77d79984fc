import { createContext, useContext, type Context } from 'react';

import type { I18n } from '../../i18n/createI18n';
import type { AppServices } from '../../services/appServices';
import type { PlatformComponents } from '../platformComponents';
import { lightTheme, type Tone } from '../theme';

export type ShowToast = (message: string, tone?: Tone) => void;

export const AppServicesContext = createContext<AppServices | null>(null);
export const PlatformComponentsContext = createContext<PlatformComponents | null>(null);
export const I18nContext = createContext<I18n | null>(null);
export const ToastContext = createContext<ShowToast | null>(null);
export const ThemeContext = createContext(lightTheme);
export const ReduceMotionContext = createContext(false);

export function useRequiredContext<Value>(context: Context<Value | null>): Value {
  const value = useContext(context);
  if (value === null) throw new Error('The component is not a descendant of AppProviders');
  return value;
}
