import { useCallback, useRef, useState } from 'react';

import { getErrorMessage } from '../utils/getErrorMessage';
import { useI18n } from './useI18n';
import { useToast } from './useToast';

interface ActionRunner {
  /** Runs `action` and shows its rejection as a toast. Has no effect while `isRunning`. */
  runAction: (action: () => Promise<unknown>) => void;
  isRunning: boolean;
}

export function useActionRunner(): ActionRunner {
  const { strings } = useI18n();
  const showToast = useToast();
  const [isRunning, setIsRunning] = useState(false);
  // The second tap of a double tap can arrive before the render that applies `isRunning`.
  const isRunningRef = useRef(false);

  const runAction = useCallback(
    (action: () => Promise<unknown>) => {
      async function runExclusively(): Promise<void> {
        isRunningRef.current = true;
        setIsRunning(true);
        try {
          await action();
        } catch (error) {
          showToast(getErrorMessage(error, strings), 'danger');
        }
        isRunningRef.current = false;
        setIsRunning(false);
      }

      if (!isRunningRef.current) void runExclusively();
    },
    [showToast, strings],
  );

  return { runAction, isRunning };
}
