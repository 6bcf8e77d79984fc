import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';

import { IconButton } from './IconButton';

const REPEAT_INTERVAL_MS = 80;

interface StepButtonProps {
  direction: 'decrement' | 'increment';
  /** The accessibility label. */
  label: string;
  onStep: () => void;
  size?: number;
  isDisabled?: boolean;
}

/** A minus or plus button. A long press repeats `onStep` until release or `isDisabled`. */
export function StepButton({
  direction,
  label,
  onStep,
  size,
  isDisabled = false,
}: StepButtonProps): ReactElement {
  const [isRepeating, setIsRepeating] = useState(false);
  const repeatStep = useEffectEvent(onStep);

  // A Pressable that becomes disabled during a press may not report the release.
  if (isRepeating && isDisabled) setIsRepeating(false);

  useEffect(() => {
    if (!isRepeating) return;
    const intervalId = setInterval(() => repeatStep(), REPEAT_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [isRepeating]);

  return (
    <IconButton
      icon={direction === 'increment' ? 'add' : 'remove'}
      label={label}
      size={size}
      isDisabled={isDisabled}
      onPress={() => onStep()}
      onLongPress={() => setIsRepeating(true)}
      onPressOut={() => setIsRepeating(false)}
    />
  );
}
