import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import NotificationRouter from '@/components/alerts/NotificationRouter';
import AlertsScreen from '@/screens/AlertsScreen';
import EarningsScreen from '@/screens/EarningsScreen';
import FleetScreen from '@/screens/FleetScreen';
import SettingsScreen from '@/screens/SettingsScreen';
import FloatingTabBar from './FloatingTabBar';
import { renderInSessionScope } from './SessionScope';

const Tab = createBottomTabNavigator();

/** The four main screens. It stays mounted for as long as the user is signed in. */
export default function TabNavigator() {
  return (
    <>
      <Tab.Navigator
        screenOptions={{ headerShown: false }}
        screenLayout={renderInSessionScope}
        tabBar={(props) => <FloatingTabBar {...props} />}
      >
        <Tab.Screen name="Fleet" component={FleetScreen} />
        <Tab.Screen name="Earnings" component={EarningsScreen} />
        <Tab.Screen name="Alerts" component={AlertsScreen} />
        <Tab.Screen name="Settings" component={SettingsScreen} />
      </Tab.Navigator>
      <NotificationRouter />
    </>
  );
}
