import { useEffect, useState } from 'react';
import { Animated, Easing, type ViewStyle } from 'react-native';

import { useReduceMotion } from './useReduceMotion';

const DURATION_MS = 220;

/** Returns a style that slides a view into position from `offsetY` when it mounts. */
export function useEntranceAnimation(offsetY: number): Animated.WithAnimatedObject<ViewStyle> {
  const isMotionReduced = useReduceMotion();
  const [translateY] = useState(() => new Animated.Value(isMotionReduced ? 0 : offsetY));

  useEffect(() => {
    const animation = Animated.timing(translateY, {
      toValue: 0,
      duration: DURATION_MS,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: false,
    });
    animation.start();
    return () => animation.stop();
  }, [translateY]);

  return { transform: [{ translateY }] };
}
