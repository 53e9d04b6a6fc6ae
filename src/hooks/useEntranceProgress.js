import { useEffect, useState } from 'react';
import { Animated } from 'react-native';

import useReducedMotion from './useReducedMotion';

/** An animated value that runs from 0 to 1 on mount. Under reduced motion it starts at 1. */
export default function useEntranceProgress(durationMs) {
  const isMotionReduced = useReducedMotion();
  const [progress] = useState(() => new Animated.Value(isMotionReduced ? 1 : 0));

  useEffect(() => {
    const animation = Animated.timing(progress, {
      toValue: 1,
      duration: durationMs,
      useNativeDriver: true,
    });
    animation.start();
    return () => animation.stop();
  }, [progress, durationMs]);

  return progress;
}
