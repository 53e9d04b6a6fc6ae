import { ScrollView, StyleSheet } from 'react-native';

import spacing from '../constants/spacing';

/** Chips that scroll sideways, through the 16-point padding of their parent. */
export default function ChipRow({ children }) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: {
    flexGrow: 0,
    flexShrink: 0,
    marginHorizontal: -spacing.lg,
    marginVertical: -spacing.xs,
  },
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});
