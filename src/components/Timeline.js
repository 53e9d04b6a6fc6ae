import { StyleSheet, View } from 'react-native';

import colors from '../constants/colors';
import spacing, { radius } from '../constants/spacing';
import Column from './Column';
import Row from './Row';
import Text from './Text';

/** Steps on a vertical line. `steps` is `[{title, caption?, color?, isUpcoming?, trailing?}]`. */
export default function Timeline({ steps }) {
  return (
    <View>
      {steps.map(({ title, caption, color = 'accentText', isUpcoming, trailing }, index) => {
        const isLast = index === steps.length - 1;
        return (
          <Row key={index} gap="md" align="stretch">
            <Column align="center">
              <View
                style={[
                  styles.dot,
                  !isUpcoming && { borderColor: colors[color], backgroundColor: colors[color] },
                ]}
              />
              {!isLast && <View style={styles.line} />}
            </Column>
            <Row isFlexible align="flex-start" style={!isLast && styles.spaced}>
              <Column isFlexible>
                <Text variant="label" color={isUpcoming ? 'textMuted' : 'text'}>
                  {title}
                </Text>
                {Boolean(caption) && (
                  <Text variant="caption" color="textMuted">
                    {caption}
                  </Text>
                )}
              </Column>
              {trailing}
            </Row>
          </Row>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  dot: {
    width: 12,
    height: 12,
    marginTop: 4,
    borderWidth: 2,
    borderColor: colors.inputBorder,
    borderRadius: radius.pill,
  },
  line: { flex: 1, width: 2, marginBottom: -4, backgroundColor: colors.border },
  spaced: { paddingBottom: spacing.md },
});
