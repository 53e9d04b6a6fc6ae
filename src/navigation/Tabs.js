import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import useOfflineBookings from '../offline/useOfflineBookings';
import { TAB_ROUTES } from './routes';
import TabBar from './TabBar';
import useExternalNavigation from './useExternalNavigation';

const Tab = createBottomTabNavigator();

const renderTabBar = props => <TabBar {...props} />;

/** Mounted for the whole signed-in session, so session-wide hooks run here. */
export default function Tabs() {
  useExternalNavigation();
  useOfflineBookings();

  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={renderTabBar}>
      {Object.entries(TAB_ROUTES).map(([name, getComponent]) => (
        <Tab.Screen key={name} name={name} getComponent={getComponent} />
      ))}
    </Tab.Navigator>
  );
}
