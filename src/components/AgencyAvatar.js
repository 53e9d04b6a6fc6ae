import { Image, StyleSheet, View } from 'react-native';

import { useAccount, useBranding } from '../api/account';
import colors from '../constants/colors';
import { MIN_TOUCH_SIZE, radius } from '../constants/spacing';
import { getInitials } from '../utils/text';
import Text from './Text';

/** The agency's logo, or its initials if it has none. */
export default function AgencyAvatar({ size = MIN_TOUCH_SIZE }) {
  const name = useAccount().data?.agency.name;
  const logoDataUrl = useBranding().data?.logoDataUrl;
  return (
    <View aria-hidden style={[styles.avatar, { width: size, height: size }]}>
      {logoDataUrl ? (
        <Image source={{ uri: logoDataUrl }} resizeMode="contain" style={styles.logo} />
      ) : (
        <Text variant={size > MIN_TOUCH_SIZE ? 'title' : 'strong'}>
          {name && getInitials(name)}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    overflow: 'hidden',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.accent,
  },
  logo: { width: '100%', height: '100%', backgroundColor: colors.surface },
});
