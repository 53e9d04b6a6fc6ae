import { StyleSheet, View } from 'react-native';

import FieldError from './FieldError';
import Text from './Text';

/** A field's label above it, and its error, warning or hint below. */
export default function FieldFrame({
  label,
  error,
  warning,
  hint,
  frameRef,
  isFlexible,
  children,
}) {
  return (
    <View ref={frameRef} collapsable={false} style={[styles.frame, isFlexible && styles.flexible]}>
      {Boolean(label) && <Text variant="captionStrong">{label}</Text>}
      {children}
      {error ? (
        <FieldError message={error} />
      ) : (
        Boolean(warning || hint) && (
          <Text variant="caption" color={warning ? 'warning' : 'textMuted'}>
            {warning || hint}
          </Text>
        )
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { gap: 6 },
  flexible: { flex: 1 },
});
