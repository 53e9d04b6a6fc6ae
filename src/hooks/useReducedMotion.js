import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';

/** True if the user has asked the system for less motion. */
const useReducedMotion = create(() => false);

const setReducedMotion = isReduced => useReducedMotion.setState(Boolean(isReduced), true);
AccessibilityInfo.isReduceMotionEnabled().then(setReducedMotion);
AccessibilityInfo.addEventListener('reduceMotionChanged', setReducedMotion);

export default useReducedMotion;
