import { createContext, useContext, useMemo, useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import spacing from '../constants/spacing';

const ScrollContext = createContext({ scrollToViews() {}, revealView() {} });

/**
 * Controls the enclosing <ScrollArea>. `scrollToViews` brings the topmost of some views to its
 * top, and `revealView` scrolls only if the view ends below its bottom.
 */
export function useScrollArea() {
  return useContext(ScrollContext);
}

/** The scrolling body of a screen or sheet. */
export default function ScrollArea({ contentStyle, children, ...props }) {
  const scrollRef = useRef(null);
  const contentRef = useRef(null);
  const viewportRef = useRef({ top: 0, height: 0 });

  const controls = useMemo(() => {
    const measureView = view =>
      new Promise(resolve =>
        view.measureLayout(contentRef.current, (left, top, width, height) =>
          resolve({ top, bottom: top + height }),
        ),
      );

    return {
      async scrollToViews(views) {
        const tops = (await Promise.all(views.map(measureView))).map(({ top }) => top);
        scrollRef.current?.scrollTo({ y: Math.max(0, Math.min(...tops) - spacing.xl) });
      },
      async revealView(view) {
        const { bottom } = await measureView(view);
        const minOffset = bottom + spacing.md - viewportRef.current.height;
        if (minOffset > viewportRef.current.top) {
          scrollRef.current?.scrollTo({ y: minOffset });
        }
      },
    };
  }, []);

  return (
    <ScrollView
      ref={scrollRef}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.growing}
      scrollEventThrottle={100}
      onScroll={({ nativeEvent }) => {
        viewportRef.current.top = nativeEvent.contentOffset.y;
      }}
      onLayout={({ nativeEvent }) => {
        viewportRef.current.height = nativeEvent.layout.height;
      }}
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
