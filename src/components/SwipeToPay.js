import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { ActivityIndicator, Animated, StyleSheet, View } from 'react-native';

import colors from '../constants/colors';
import spacing, { radius } from '../constants/spacing';
import useReducedMotion from '../hooks/useReducedMotion';
import Icon from './Icon';
import Text from './Text';

const THUMB_SIZE = 48;
const TRACK_PADDING = 4;
const COMPLETION_RATIO = 0.8;

/** The thumb rests within reach of iOS's back swipe, which would take over its drag. */
function useDisabledBackSwipe() {
  const navigation = useNavigation();

  useEffect(() => {
    navigation.setOptions({ gestureEnabled: false });
    return () => navigation.setOptions({ gestureEnabled: true });
  }, [navigation]);
}

function moveThumb(dragDistance, toValue, isMotionReduced) {
  if (isMotionReduced) {
    dragDistance.setValue(toValue);
  } else {
    Animated.spring(dragDistance, { toValue, bounciness: 0, useNativeDriver: true }).start();
  }
}

/** A slider that pays when dragged to its end, so that a stray tap cannot. A screen reader's activation pays too. */
export default function SwipeToPay({ title, isLoading, onPay }) {
  const [travel, setTravel] = useState(1);
  const [dragDistance] = useState(() => new Animated.Value(0));
  const startPageX = useRef(0);
  const isMotionReduced = useReducedMotion();
  const restDistance = isLoading ? travel : 0;
  const releaseThumb = () => moveThumb(dragDistance, restDistance, isMotionReduced);
  useDisabledBackSwipe();

  useEffect(() => {
    moveThumb(dragDistance, restDistance, isMotionReduced);
  }, [dragDistance, restDistance, isMotionReduced]);

  function activate() {
    if (!isLoading) {
      onPay();
    }
  }

  function endDrag(event) {
    if (event.nativeEvent.pageX - startPageX.current >= travel * COMPLETION_RATIO) {
      onPay();
    }
    releaseThumb();
  }

  const translateX = dragDistance.interpolate({
    inputRange: [0, travel],
    outputRange: [0, travel],
    extrapolate: 'clamp',
  });
  const titleOpacity = dragDistance.interpolate({
    inputRange: [0, travel / 3],
    outputRange: [1, isLoading ? 1 : 0],
    extrapolate: 'clamp',
  });

  return (
    <View
      accessible
      role="button"
      aria-label={title}
      aria-busy={isLoading}
      accessibilityActions={[{ name: 'activate', label: 'Pay' }]}
      onAccessibilityAction={activate}
      // VoiceOver's double tap does not raise the activate action, as TalkBack's does.
      onAccessibilityTap={activate}
      onLayout={event =>
        setTravel(Math.max(1, event.nativeEvent.layout.width - THUMB_SIZE - 2 * TRACK_PADDING))
      }
      onStartShouldSetResponder={() => !isLoading}
      onResponderTerminationRequest={() => false}
      onResponderGrant={event => {
        startPageX.current = event.nativeEvent.pageX;
      }}
      onResponderMove={event => dragDistance.setValue(event.nativeEvent.pageX - startPageX.current)}
      onResponderRelease={endDrag}
      onResponderTerminate={releaseThumb}
      style={styles.track}
    >
      <Animated.View style={{ opacity: titleOpacity }}>
        <Text
          variant="heading"
          color="textInverse"
          align="center"
          selectable={false}
          numberOfLines={2}
          style={isLoading ? null : styles.title}
        >
          {isLoading ? 'Paying…' : title}
        </Text>
      </Animated.View>
      <Animated.View style={[styles.thumb, { transform: [{ translateX }] }]}>
        {isLoading ? (
          <ActivityIndicator aria-hidden color={colors.primary} />
        ) : (
          <Icon name="chevron-double-right" size={26} />
        )}
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    minHeight: THUMB_SIZE + 2 * TRACK_PADDING,
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.primary,
  },
  title: { paddingLeft: THUMB_SIZE + spacing.sm, paddingRight: spacing.xl },
  thumb: {
    position: 'absolute',
    left: TRACK_PADDING,
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.accent,
  },
});
