import { Pressable, StyleSheet } from 'react-native';

import useReducedMotion from '../hooks/useReducedMotion';

/** A Pressable with a role and press feedback. Every control builds on it. */
export default function Touchable({ label, role = 'button', isDisabled = false, style, ...props }) {
  const isMotionReduced = useReducedMotion();

  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={isDisabled}
      style={({ pressed }) => [
        style,
        pressed && styles.dimmed,
        pressed && !isMotionReduced && styles.scaled,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  dimmed: { opacity: 0.75 },
  scaled: { transform: [{ scale: 0.98 }] },
});
