import { StyleSheet, View } from 'react-native';

import Text from '../../components/Text';
import getAirlineColor from '../../constants/airlineColors';
import { radius } from '../../constants/spacing';

export default function AirlineBadge({ code }) {
  return (
    <View aria-hidden style={[styles.badge, { backgroundColor: getAirlineColor(code) }]}>
      <Text variant="captionStrong" color="textInverse" maxFontSizeMultiplier={1.3}>
        {code}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    width: 32,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.chip,
  },
});
