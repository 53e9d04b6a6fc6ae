import { Animated } from 'react-native';

import useEntranceProgress from '../hooks/useEntranceProgress';

const DURATION_MS = 220;

/** A view that fades in when it mounts. */
export default function FadeIn({ style, children }) {
  const opacity = useEntranceProgress(DURATION_MS);
  return <Animated.View style={[style, { opacity }]}>{children}</Animated.View>;
}
