import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { StatusBar, StyleSheet, View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { createQueryClient } from './src/api/queryClient';
import ErrorBoundary from './src/components/ErrorBoundary';
import ToastHost from './src/components/ToastHost';
import colors from './src/constants/colors';
import { DeviceContext } from './src/device/DeviceContext';
import RootNavigator from './src/navigation/RootNavigator';
import startApp from './src/startApp';

/** @param {{device: import('./src/device').Device, apiUrl: string}} props */
export default function App({ device, apiUrl }) {
  const [queryClient] = useState(createQueryClient);
  const [isStarted, setIsStarted] = useState(false);

  useEffect(() => {
    const started = startApp({ device, apiUrl, queryClient });
    started.then(() => setIsStarted(true));
    return () => {
      started.then(stopApp => stopApp());
    };
  }, [device, apiUrl, queryClient]);

  return (
    <DeviceContext value={device}>
      <QueryClientProvider client={queryClient}>
        <SafeAreaProvider>
          <StatusBar barStyle="light-content" />
          <View style={styles.root}>
            <ErrorBoundary>{isStarted && <RootNavigator apiUrl={apiUrl} />}</ErrorBoundary>
          </View>
          <ToastHost />
        </SafeAreaProvider>
      </QueryClientProvider>
    </DeviceContext>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: colors.primary },
});
