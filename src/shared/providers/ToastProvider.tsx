import { useCallback, useEffect, useState, type PropsWithChildren, type ReactElement } from 'react';
import { AccessibilityInfo } from 'react-native';

import { Toast, type ToastProps } from '../components/Toast';
import { ToastContext, type ShowToast } from './contexts';

const BASE_DURATION_MS = 2000;
const DURATION_PER_CHARACTER_MS = 50;

/** Shows one toast at a time. A new toast replaces the visible one. */
export function ToastProvider({ children }: PropsWithChildren): ReactElement {
  const [toast, setToast] = useState<ToastProps | null>(null);

  const showToast = useCallback<ShowToast>((message, tone = 'accent') => {
    setToast({ message, tone });
    AccessibilityInfo.announceForAccessibility(message);
  }, []);

  useEffect(() => {
    if (toast === null) return;
    const durationMs = BASE_DURATION_MS + toast.message.length * DURATION_PER_CHARACTER_MS;
    const timeoutId = setTimeout(() => setToast(null), durationMs);
    return () => clearTimeout(timeoutId);
  }, [toast]);

  return (
    <ToastContext value={showToast}>
      {children}
      {toast && <Toast {...toast} />}
    </ToastContext>
  );
}
