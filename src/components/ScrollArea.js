import { createContext, useCallback, useContext, useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import spacing from '../constants/spacing';

const ScrollContext = createContext(() => {});

/** Returns a function that scrolls the topmost of some views into sight. */
export function useScrollToViews() {
  return useContext(ScrollContext);
}

/** The scrolling body of a screen or sheet. */
export default function ScrollArea({ contentStyle, children, ...props }) {
  const scrollRef = useRef(null);
  const contentRef = useRef(null);

  const scrollToViews = useCallback(async views => {
    const measureTop = view =>
      new Promise(resolve => view.measureLayout(contentRef.current, (_, top) => resolve(top)));
    const tops = await Promise.all(views.map(measureTop));
    scrollRef.current?.scrollTo({ y: Math.max(0, Math.min(...tops) - spacing.xl) });
  }, []);

  return (
    <ScrollView
      ref={scrollRef}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.growing}
      {...props}
    >
      <View ref={contentRef} collapsable={false} style={[styles.growing, contentStyle]}>
        <ScrollContext value={scrollToViews}>{children}</ScrollContext>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  growing: { flexGrow: 1 },
});
