import type { AppServices } from '../../services/appServices';
import { AppServicesContext, useRequiredContext } from '../providers/contexts';

export function useAppServices(): AppServices {
  return useRequiredContext(AppServicesContext);
}
