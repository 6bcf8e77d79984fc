import type { ComponentType } from 'react';

import type { LocalTime } from '../domain/time';

export interface AppLabelProps {
  appToken: string;
}

export interface TimePickerProps {
  time: LocalTime;
  onChange: (time: LocalTime) => void;
  accessibilityLabel: string;
}

/** The components that differ by platform. An entry point passes them to App. */
export interface PlatformComponents {
  /**
   * Renders an app's icon and name in a left-aligned row that fills the width of its parent and
   * is at least 40 pt high. Ignores touches, and renders a generic label for an invalid token.
   */
  AppLabel: ComponentType<AppLabelProps>;
  /** Renders `time` as a compact control for the end of a row. A tap opens the system picker. */
  TimePicker: ComponentType<TimePickerProps>;
}
