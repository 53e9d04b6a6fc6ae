import { useState } from 'react';
import { RefreshControl } from 'react-native';

import colors from '../constants/colors';
import useIsOnline from './useIsOnline';

/** Returns the `refreshControl` of a scroll view, which spins until `onRefresh` settles. */
export default function useRefreshControl(onRefresh) {
  const [isRefreshing, setIsRefreshing] = useState(false);
  const isOnline = useIsOnline();

  async function refresh() {
    setIsRefreshing(true);
    // Offline, a refetch waits for the network, and the spinner would never stop.
    await Promise.allSettled([isOnline && onRefresh()]);
    setIsRefreshing(false);
  }

  return onRefresh ? (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={refresh}
      colors={[colors.accentText]}
      tintColor={colors.accentText}
    />
  ) : undefined;
}
