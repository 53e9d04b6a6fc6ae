import { createContext, useContext, useMemo, useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

// Leaves room for the title of the card that a field is first in.
const TOP_MARGIN = 72;
// Leaves room for the hint or error under a focused input.
const FOCUS_MARGIN = 40;
const NO_CONTROLS = { scrollToViews() {}, setFocusedView() {} };

const ScrollContext = createContext(NO_CONTROLS);

/**
 * Controls the enclosing <ScrollArea>. `scrollToViews` brings the topmost of some views to its
 * top. The view given to `setFocusedView` stays visible when the keyboard shrinks the area.
 */
export function useScrollArea() {
  return useContext(ScrollContext);
}

/** Detaches `children` from the <ScrollArea> that encloses them in React's tree but not on screen. */
export function ScrollBoundary({ children }) {
  return <ScrollContext value={NO_CONTROLS}>{children}</ScrollContext>;
}

function measureView(view, ancestorView) {
  return new Promise(resolve =>
    view.measureLayout(ancestorView, (left, top, width, height) =>
      resolve({ top, bottom: top + height }),
    ),
  );
}

/** The scrolling body of a screen or sheet. */
export default function ScrollArea({ contentStyle, children, ...props }) {
  const scrollRef = useRef(null);
  const contentRef = useRef(null);
  const focusedViewRef = useRef(null);
  const offsetRef = useRef(0);

  const controls = useMemo(
    () => ({
      async scrollToViews(views) {
        const frames = await Promise.all(views.map(view => measureView(view, contentRef.current)));
        const top = Math.min(...frames.map(frame => frame.top));
        scrollRef.current?.scrollTo({ y: Math.max(0, top - TOP_MARGIN) });
      },
      setFocusedView(view) {
        focusedViewRef.current = view;
      },
    }),
    [],
  );

  // Runs on layout, because Android sends its keyboard event before the area has shrunk.
  async function revealFocusedView(viewportHeight) {
    if (!focusedViewRef.current) {
      return;
    }
    const { top, bottom } = await measureView(focusedViewRef.current, contentRef.current);
    const minOffset = Math.min(top, bottom + FOCUS_MARGIN - viewportHeight);
    if (minOffset > offsetRef.current) {
      scrollRef.current?.scrollTo({ y: minOffset });
    }
  }

  return (
    <ScrollView
      ref={scrollRef}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.growing}
      scrollEventThrottle={100}
      onScroll={({ nativeEvent }) => {
        offsetRef.current = nativeEvent.contentOffset.y;
      }}
      onLayout={({ nativeEvent }) => revealFocusedView(nativeEvent.layout.height)}
      {...props}
    >
      <View ref={contentRef} collapsable={false} style={[styles.growing, contentStyle]}>
        <ScrollContext value={controls}>{children}</ScrollContext>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  growing: { flexGrow: 1 },
});
