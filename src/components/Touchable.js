import { useState } from 'react';
import { Animated, Pressable, StyleSheet } from 'react-native';

import useReducedMotion from '../hooks/useReducedMotion';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

const PRESSED_SCALE = 0.97;

/** A Pressable with a role and press feedback. Every control builds on it. */
export default function Touchable({ label, role = 'button', isDisabled = false, style, ...props }) {
  const isMotionReduced = useReducedMotion();
  const [isPressed, setIsPressed] = useState(false);
  const [scale] = useState(() => new Animated.Value(1));

  function showFeedback(isPressedNow) {
    setIsPressed(isPressedNow);
    if (!isMotionReduced) {
      const toValue = isPressedNow ? PRESSED_SCALE : 1;
      Animated.spring(scale, { toValue, speed: 40, bounciness: 4, useNativeDriver: true }).start();
    }
  }

  return (
    <AnimatedPressable
      role={role}
      aria-label={label}
      disabled={isDisabled}
      onPressIn={() => showFeedback(true)}
      onPressOut={() => showFeedback(false)}
      style={[style, isPressed && styles.dimmed, { transform: [{ scale }] }]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  dimmed: { opacity: 0.75 },
});
