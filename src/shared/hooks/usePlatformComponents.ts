import type { PlatformComponents } from '../platformComponents';
import { PlatformComponentsContext, useRequiredContext } from '../providers/contexts';

export function usePlatformComponents(): PlatformComponents {
  return useRequiredContext(PlatformComponentsContext);
}
