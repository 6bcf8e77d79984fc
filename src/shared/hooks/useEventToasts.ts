import { useEffect, useEffectEvent } from 'react';

import type { AppEvent } from '../../services/appServices';
import { playLightHaptic } from '../utils/haptics';
import { useAppServices } from './useAppServices';
import { useI18n } from './useI18n';
import { useToast } from './useToast';

/** Shows a toast for each foreground credit and for the end of a session. */
export function useEventToasts(): void {
  const services = useAppServices();
  const { strings, formatDuration } = useI18n();
  const showToast = useToast();

  const showEventToast = useEffectEvent((event: AppEvent) => {
    const { toasts } = strings.common;
    if (event.type === 'minutesCredited' && services.store.getState().isForeground) {
      playLightHaptic();
      showToast(toasts.credit(formatDuration(event.minutes)));
    } else if (event.type === 'sessionEnded') {
      const { minutesRefunded } = event;
      showToast(
        minutesRefunded > 0 ? toasts.sessionRefunded(minutesRefunded) : toasts.sessionEnded,
      );
    }
  });

  useEffect(() => services.subscribeToEvents((event) => showEventToast(event)), [services]);
}
