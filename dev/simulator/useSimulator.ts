import { createContext, use, useMemo, useSyncExternalStore } from 'react';

import { createFormatters, type Formatters } from '../../src/i18n/formatters';
import type { Simulator } from './Simulator';

export const SimulatorContext = createContext<Simulator | null>(null);

/** Renders the calling component again after every action and clock tick. */
export function useSimulator(): Simulator {
  const simulator = use(SimulatorContext);
  if (simulator === null) throw new Error('The component is not a descendant of SimulatorContext');
  useSyncExternalStore(simulator.subscribe, () => simulator.version);
  return simulator;
}

/** Returns English formatters in the time zone of the fake device. */
export function useDeviceFormatters(): Formatters {
  const { timeZone } = useSimulator().device.state;
  return useMemo(
    () => createFormatters({ language: 'en', localeTag: 'en-US', uses24HourClock: null, timeZone }),
    [timeZone],
  );
}
