import { Animated, KeyboardAvoidingView, Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import colors from '../constants/colors';
import spacing, { radius } from '../constants/spacing';
import useSheetMotion from '../hooks/useSheetMotion';
import Column from './Column';
import IconButton from './IconButton';
import Row from './Row';
import ScrollArea, { ScrollBoundary } from './ScrollArea';
import SheetModal from './SheetModal';
import Text from './Text';

/**
 * A bottom sheet, open while it is mounted: `{isOpen && <Sheet …/>}`. Android's back button, the
 * backdrop, the close button and a drag down call `onClose`. With `isFullHeight` the body does not
 * scroll, so that it can hold a list. `controls` stay above the body while it scrolls.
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
  const { translateY, backdropOpacity, dragHandlers, handleLayout, dismiss } =
    useSheetMotion(onClose);

  return (
    <SheetModal label={title} onRequestClose={dismiss}>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={[styles.frame, { paddingTop: insets.top + spacing.xl }]}
      >
        <Animated.View style={[StyleSheet.absoluteFill, { opacity: backdropOpacity }]}>
          <Pressable aria-hidden tabIndex={-1} style={styles.backdrop} onPress={dismiss} />
        </Animated.View>
        <Animated.View
          onAccessibilityEscape={dismiss}
          onLayout={handleLayout}
          style={[
            styles.sheet,
            isFullHeight && styles.filling,
            { paddingBottom: insets.bottom, transform: [{ translateY }] },
          ]}
        >
          <View {...dragHandlers}>
            <View style={styles.handle} />
            <Row style={styles.heading}>
              <Column isFlexible>
                <Text role="heading" variant="title">
                  {title}
                </Text>
                {Boolean(subtitle) && <Text color="textMuted">{subtitle}</Text>}
              </Column>
              <IconButton icon="close" label="Close" onPress={dismiss} />
            </Row>
          </View>
          <ScrollBoundary>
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
          </ScrollBoundary>
        </Animated.View>
      </KeyboardAvoidingView>
    </SheetModal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, backgroundColor: colors.backdrop },
  frame: { flex: 1, justifyContent: 'flex-end' },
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
