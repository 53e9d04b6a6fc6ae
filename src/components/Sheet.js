import { useEffect, useState } from 'react';
import { Animated, KeyboardAvoidingView, Modal, Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import colors from '../constants/colors';
import spacing, { radius } from '../constants/spacing';
import useReducedMotion from '../hooks/useReducedMotion';
import Column from './Column';
import IconButton from './IconButton';
import Row from './Row';
import ScrollArea from './ScrollArea';
import Text from './Text';

const SLIDE_DISTANCE = 240;

/**
 * A bottom sheet, open while it is mounted: `{isOpen && <Sheet …/>}`. Android's back button, the
 * backdrop and the close button call `onClose`. With `isFullHeight` the body does not scroll, so
 * that it can hold a list. `controls` stay above the body while it scrolls.
 */
export default function Sheet({
  title,
  subtitle,
  controls,
  footer,
  isFullHeight,
  onClose,
  children,
}) {
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  const [translateY] = useState(() => new Animated.Value(isMotionReduced ? 0 : SLIDE_DISTANCE));

  useEffect(() => {
    const animation = Animated.spring(translateY, {
      toValue: 0,
      speed: 18,
      bounciness: 0,
      useNativeDriver: true,
    });
    animation.start();
    return () => animation.stop();
  }, [translateY]);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.backdrop, { paddingTop: insets.top + spacing.xl }]}
      >
        <Pressable
          aria-hidden
          tabIndex={-1}
          style={StyleSheet.absoluteFill}
          onPress={() => onClose()}
        />
        <Animated.View
          style={[
            styles.sheet,
            isFullHeight && styles.filling,
            { paddingBottom: insets.bottom, transform: [{ translateY }] },
          ]}
        >
          <View style={styles.handle} />
          <Row style={styles.heading}>
            <Column isFlexible>
              <Text role="heading" variant="title">
                {title}
              </Text>
              {Boolean(subtitle) && <Text color="textMuted">{subtitle}</Text>}
            </Column>
            <IconButton icon="close" label="Close" onPress={onClose} />
          </Row>
          {controls && <View style={styles.body}>{controls}</View>}
          {isFullHeight ? (
            <View style={[styles.body, styles.filling]}>{children}</View>
          ) : (
            <ScrollArea style={styles.scroller} contentStyle={styles.body}>
              {children}
            </ScrollArea>
          )}
          {footer && (
            <Row align="stretch" style={styles.footer}>
              {footer}
            </Row>
          )}
        </Animated.View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, justifyContent: 'flex-end', backgroundColor: colors.backdrop },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: 28,
    borderTopRightRadius: 28,
    backgroundColor: colors.background,
  },
  filling: { flex: 1 },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginTop: 10,
    borderRadius: radius.pill,
    backgroundColor: colors.inputBorder,
  },
  heading: { paddingLeft: spacing.lg, paddingRight: spacing.sm, paddingVertical: spacing.sm },
  scroller: { flexGrow: 0 },
  body: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  footer: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs, paddingBottom: spacing.lg },
});
