import { useEffect, useEffectEvent, useMemo, useRef, useState } from 'react';
import { Animated, Easing, useWindowDimensions } from 'react-native';

import useReducedMotion from './useReducedMotion';

const EXIT_DURATION_MS = 180;
const CLOSE_DRAG_DISTANCE = 80;

/**
 * Slides a sheet in after its first layout, and out before `dismiss` calls `onClose`.
 * The view that takes `dragHandlers` dismisses the sheet when it is dragged down.
 */
export default function useSheetMotion(onClose) {
  const isMotionReduced = useReducedMotion();
  const windowHeight = useWindowDimensions().height;
  const [sheetHeight, setSheetHeight] = useState(null);
  const [translateY] = useState(() => new Animated.Value(isMotionReduced ? 0 : windowHeight));
  const [exitCount, setExitCount] = useState(0);
  const startPageY = useRef(0);
  const hiddenOffset = sheetHeight ?? windowHeight;

  function slideIn() {
    if (isMotionReduced) {
      translateY.setValue(0);
      return;
    }
    Animated.spring(translateY, {
      toValue: 0,
      speed: 18,
      bounciness: 0,
      overshootClamping: true,
      useNativeDriver: true,
    }).start();
  }

  function close() {
    onClose();
    setExitCount(count => count + 1);
  }

  function dismiss() {
    if (isMotionReduced) {
      close();
      return;
    }
    Animated.timing(translateY, {
      toValue: hiddenOffset,
      duration: EXIT_DURATION_MS,
      easing: Easing.in(Easing.quad),
      useNativeDriver: true,
    }).start(({ finished }) => finished && close());
  }

  // The effect runs only if onClose has left the sheet mounted, as it may to ask a question first.
  const slideBack = useEffectEvent(slideIn);
  useEffect(() => {
    if (exitCount > 0) {
      slideBack();
    }
  }, [exitCount]);

  function handleLayout({ nativeEvent: { layout } }) {
    // A modal's content can be laid out before its window has a size.
    if (layout.height === 0) {
      return;
    }
    if (sheetHeight === null) {
      translateY.setValue(layout.height);
      slideIn();
    }
    setSheetHeight(layout.height);
  }

  const getDragDistance = event => Math.max(0, event.nativeEvent.pageY - startPageY.current);

  const dragHandlers = {
    onStartShouldSetResponder: () => true,
    onResponderTerminationRequest: () => false,
    onResponderGrant(event) {
      startPageY.current = event.nativeEvent.pageY;
    },
    onResponderMove: event => translateY.setValue(getDragDistance(event)),
    onResponderRelease: event =>
      getDragDistance(event) >= CLOSE_DRAG_DISTANCE ? dismiss() : slideIn(),
    onResponderTerminate: slideIn,
  };

  const backdropOpacity = useMemo(
    () =>
      translateY.interpolate({
        inputRange: [0, hiddenOffset],
        outputRange: [1, 0],
        extrapolate: 'clamp',
      }),
    [translateY, hiddenOffset],
  );

  return { translateY, backdropOpacity, dragHandlers, handleLayout, dismiss };
}
