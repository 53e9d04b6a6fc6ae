import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import colors from '../constants/colors';
import spacing, { MIN_TOUCH_SIZE, radius } from '../constants/spacing';
import Column from './Column';
import IconButton from './IconButton';
import Row from './Row';
import Text from './Text';

// The header does not scroll, and its title has one line.
const MAX_FONT_SCALE = 1.3;

/** The navy area at the top of every screen. */
export function HeaderFrame({ isHero, children }) {
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.frame, isHero && styles.hero, { paddingTop: insets.top + spacing.md }]}>
      {children}
    </View>
  );
}

/** A tab's header has a large title; any other has a back button. `children` go below the title. */
export default function Header({ title, subtitle, actions, isTab, isHero, onBack, children }) {
  const navigation = useNavigation();
  const align = isTab ? 'left' : 'center';

  return (
    <HeaderFrame isHero={isHero}>
      <Row style={styles.bar}>
        {!isTab && (
          <IconButton
            icon="chevron-left"
            label="Back"
            variant="surface"
            onPress={onBack ?? navigation.goBack}
          />
        )}
        <Column isFlexible>
          <Text
            role="heading"
            variant={isTab ? 'title' : 'heading'}
            color="textInverse"
            align={align}
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
          >
            {title}
          </Text>
          {Boolean(subtitle) && (
            <Text
              variant="caption"
              color="textMutedInverse"
              align={align}
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_FONT_SCALE}
            >
              {subtitle}
            </Text>
          )}
        </Column>
        <Row style={styles.actions}>{actions}</Row>
      </Row>
      {children}
    </HeaderFrame>
  );
}

const styles = StyleSheet.create({
  frame: {
    zIndex: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.md,
    borderBottomLeftRadius: radius.header,
    borderBottomRightRadius: radius.header,
    backgroundColor: colors.primary,
  },
  hero: {
    paddingBottom: spacing.lg,
    borderBottomLeftRadius: radius.hero,
    borderBottomRightRadius: radius.hero,
  },
  bar: { minHeight: MIN_TOUCH_SIZE },
  actions: { minWidth: MIN_TOUCH_SIZE },
});
