import { StyleSheet, View } from 'react-native';

import { tones } from '../constants/colors';
import Icon from './Icon';

export default function IconTile({ icon, size = 40, tone = 'accent' }) {
  const { color, surface } = tones[tone];

  return (
    <View
      style={[
        styles.tile,
        { width: size, height: size, borderRadius: size * 0.3, backgroundColor: surface },
      ]}
    >
      <Icon name={icon} size={size * 0.52} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
