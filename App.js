import { QueryClientProvider, useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { StatusBar, StyleSheet, View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { createQueryClient } from './src/api/queryClient';
import ErrorBoundary from './src/components/ErrorBoundary';
import ToastHost from './src/components/ToastHost';
import colors from './src/constants/colors';
import { DeviceContext, useDevice } from './src/device/DeviceContext';
import RootNavigator from './src/navigation/RootNavigator';
import startApp from './src/startApp';

/** Renders `children` once the app has started. A failed start reaches the <ErrorBoundary>. */
function StartupGate({ apiUrl, children }) {
  const device = useDevice();
  const queryClient = useQueryClient();
  const [isStarted, setIsStarted] = useState(false);
  const [startError, setStartError] = useState(null);

  useEffect(() => {
    const started = startApp({ device, apiUrl, queryClient }).then(stopApp => {
      setIsStarted(true);
      return stopApp;
    }, setStartError);
    return () => {
      started.then(stopApp => stopApp?.());
    };
  }, [device, apiUrl, queryClient]);

  if (startError) {
    throw startError;
  }
  return isStarted && children;
}

/** @param {{device: import('./src/device').Device, apiUrl: string}} props */
export default function App({ device, apiUrl }) {
  const [queryClient] = useState(createQueryClient);

  return (
    <DeviceContext value={device}>
      <QueryClientProvider client={queryClient}>
        <SafeAreaProvider>
          <StatusBar barStyle="light-content" />
          <View style={styles.root}>
            <ErrorBoundary>
              <StartupGate apiUrl={apiUrl}>
                <RootNavigator apiUrl={apiUrl} />
              </StartupGate>
            </ErrorBoundary>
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
