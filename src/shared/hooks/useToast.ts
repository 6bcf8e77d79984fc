import { ToastContext, useRequiredContext, type ShowToast } from '../providers/contexts';

export function useToast(): ShowToast {
  return useRequiredContext(ToastContext);
}
