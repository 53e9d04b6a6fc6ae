import { Animated } from 'react-native';

import useAnnouncement from '../hooks/useAnnouncement';
import useEntranceProgress from '../hooks/useEntranceProgress';
import Text from './Text';

const SHAKE_DURATION_MS = 320;
const SHAKE_OFFSETS = { inputRange: [0, 0.2, 0.4, 0.6, 0.8, 1], outputRange: [0, 6, -6, 4, -2, 0] };

/** The error under a field. It shakes when it appears. */
export default function FieldError({ message, align }) {
  const translateX = useEntranceProgress(SHAKE_DURATION_MS).interpolate(SHAKE_OFFSETS);
  useAnnouncement(message);

  return (
    <Animated.View style={{ transform: [{ translateX }] }}>
      <Text role="alert" variant="caption" color="error" align={align}>
        {message}
      </Text>
    </Animated.View>
  );
}
