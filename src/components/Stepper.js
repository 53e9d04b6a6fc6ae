import { StyleSheet, View } from 'react-native';

import colors from '../constants/colors';
import { radius } from '../constants/spacing';
import Column from './Column';
import Icon from './Icon';
import Row from './Row';
import Text from './Text';

/** Numbered `steps`, for a screen's `headerContent`. */
export default function Stepper({ steps, activeIndex }) {
  return (
    <Row
      accessible
      role="group"
      aria-label={`Step ${activeIndex + 1} of ${steps.length}: ${steps[activeIndex]}`}
      align="flex-start"
    >
      {steps.map((step, index) => (
        <Column key={step} gap="xs" align="center" isFlexible>
          <View style={[styles.disc, index <= activeIndex && styles.reached]}>
            {index < activeIndex ? (
              <Icon name="check" size={16} />
            ) : (
              <Text
                variant="captionStrong"
                color={index === activeIndex ? 'text' : 'textMutedInverse'}
              >
                {index + 1}
              </Text>
            )}
          </View>
          <Text
            variant="caption"
            color={index <= activeIndex ? 'accent' : 'textMutedInverse'}
            align="center"
          >
            {step}
          </Text>
        </Column>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  disc: {
    width: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.primaryRaised,
  },
  reached: { backgroundColor: colors.accent },
});
