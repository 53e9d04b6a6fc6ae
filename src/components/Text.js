import { Text as NativeText, StyleSheet } from 'react-native';

import colors from '../constants/colors';
import { textVariants } from '../constants/typography';

export const MAX_FONT_SCALE = 1.6;

/** `variant` is a key of `textVariants`, and `color` a key of `colors`. */
export default function Text({
  variant = 'body',
  color = 'text',
  align,
  isFlexible,
  style,
  ...props
}) {
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        textVariants[variant],
        { color: colors[color], textAlign: align },
        isFlexible && styles.flexible,
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  flexible: { flex: 1 },
});
