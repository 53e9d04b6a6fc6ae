import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import Icon from '../components/Icon';
import Text from '../components/Text';
import Touchable from '../components/Touchable';
import colors from '../constants/colors';
import spacing, { radius } from '../constants/spacing';

const ICONS = {
  Home: { active: 'home-variant', inactive: 'home-variant-outline' },
  Bookings: { active: 'calendar-month', inactive: 'calendar-month-outline' },
  Wallet: { active: 'wallet', inactive: 'wallet-outline' },
  Agency: { active: 'storefront', inactive: 'storefront-outline' },
};

export default function TabBar({ state, navigation }) {
  const insets = useSafeAreaInsets();

  return (
    <View role="tablist" style={[styles.bar, { bottom: Math.max(insets.bottom, spacing.md) }]}>
      {state.routes.map(({ key, name }, index) => {
        const isActive = index === state.index;
        return (
          <Touchable
            key={key}
            role="tab"
            label={name}
            aria-selected={isActive}
            onPress={() => navigation.navigate(name)}
            style={styles.tab}
          >
            {/* Android loses the radius of a collapsed view that later gains a background. */}
            <View collapsable={false} style={[styles.iconPill, isActive && styles.activePill]}>
              <Icon
                name={isActive ? ICONS[name].active : ICONS[name].inactive}
                color={isActive ? 'text' : 'textMutedInverse'}
              />
            </View>
            <Text
              variant={isActive ? 'captionStrong' : 'caption'}
              color={isActive ? 'accent' : 'textMutedInverse'}
              maxFontSizeMultiplier={1.3}
            >
              {name}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    flexDirection: 'row',
    borderRadius: radius.pill,
    backgroundColor: colors.primary,
    boxShadow: `0 8px 20px ${colors.shadow}`,
  },
  tab: { flex: 1, minHeight: 64, alignItems: 'center', justifyContent: 'center', gap: 2 },
  iconPill: {
    width: 44,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 14,
  },
  activePill: { backgroundColor: colors.accent },
});
