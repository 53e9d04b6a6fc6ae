import { createContext, useContext } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import colors from '../constants/colors';
import spacing, { TAB_BAR_CLEARANCE } from '../constants/spacing';
import useIsOnline from '../hooks/useIsOnline';
import useRefreshControl from '../hooks/useRefreshControl';
import Header from './Header';
import Notice from './Notice';
import ScrollArea from './ScrollArea';

const ContentStyleContext = createContext(null);

/** The padding for a list inside a screen with `isScrollable={false}`. It clears the tab bar. */
export function useScreenContentStyle() {
  return useContext(ContentStyleContext);
}

/**
 * The frame of every screen: header, offline banner, body and footer.
 * Header props are passed on; `headerContent` goes below the title, and `header` replaces it all.
 * Set `isScrollable={false}` when the body is a list. `footer` is usually an <ActionBar>.
 */
export default function Screen({
  header,
  headerContent,
  footer,
  isScrollable = true,
  onRefresh,
  children,
  ...headerProps
}) {
  const insets = useSafeAreaInsets();
  const isOnline = useIsOnline();
  const refreshControl = useRefreshControl(onRefresh);
  const bottomClearance = footer ? 0 : insets.bottom + (headerProps.isTab ? TAB_BAR_CLEARANCE : 0);
  const contentStyle = [styles.content, { paddingBottom: spacing.lg + bottomClearance }];

  return (
    <KeyboardAvoidingView
      behavior="padding"
      // The footer's safe-area padding goes under the keyboard, which covers the home bar.
      keyboardVerticalOffset={footer ? -insets.bottom : 0}
      style={styles.screen}
    >
      {header ?? <Header {...headerProps}>{headerContent}</Header>}
      {!isOnline && (
        <Notice icon="wifi-off" title="You’re offline." isCompact style={styles.banner}>
          Saved bookings and tickets still open. Search and payments are paused.
        </Notice>
      )}
      <ContentStyleContext value={contentStyle}>
        {isScrollable ? (
          <ScrollArea contentStyle={contentStyle} refreshControl={refreshControl}>
            {children}
          </ScrollArea>
        ) : (
          <View style={styles.body}>{children}</View>
        )}
      </ContentStyleContext>
      {footer}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  banner: { marginHorizontal: spacing.lg, marginTop: spacing.md },
  body: { flex: 1 },
  content: { flexGrow: 1, padding: spacing.lg, gap: spacing.md },
});
