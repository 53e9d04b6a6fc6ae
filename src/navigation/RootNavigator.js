import {
  createNavigationContainerRef,
  DefaultTheme,
  NavigationContainer,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { connectSocket } from '../api/socket';
import colors from '../constants/colors';
import { useSessionStore } from '../store/session';
import { SIGNED_IN_ROUTES, SIGNED_OUT_ROUTES } from './routes';
import Tabs from './Tabs';

const Stack = createNativeStackNavigator();

export const navigationRef = createNavigationContainerRef();

// From iOS 26 a rightward swipe anywhere goes back by default, which would cancel <SwipeToPay>.
const SCREEN_OPTIONS = { headerShown: false, fullScreenGestureEnabled: false };

const THEME = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, background: colors.background },
};

export default function RootNavigator({ apiUrl }) {
  const queryClient = useQueryClient();
  const token = useSessionStore(state => state.token);
  const routes = token ? { Tabs: () => Tabs, ...SIGNED_IN_ROUTES } : SIGNED_OUT_ROUTES;

  useEffect(
    () => (token ? connectSocket({ apiUrl, token, queryClient }) : undefined),
    [apiUrl, token, queryClient],
  );

  return (
    <NavigationContainer ref={navigationRef} theme={THEME} documentTitle={{ enabled: false }}>
      <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
        {Object.entries(routes).map(([name, getComponent]) => (
          <Stack.Screen key={name} name={name} getComponent={getComponent} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
