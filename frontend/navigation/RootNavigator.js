import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useReducedMotion } from 'react-native-reanimated';
import { useSession } from '@/hooks/app/useRuntime';
import AttentionScreen from '@/screens/AttentionScreen';
import CostsScreen from '@/screens/CostsScreen';
import HelpScreen from '@/screens/HelpScreen';
import GpuModelScreen from '@/screens/GpuModelScreen';
import KeyHelpScreen from '@/screens/KeyHelpScreen';
import LoginScreen from '@/screens/LoginScreen';
import MachineDetailScreen from '@/screens/MachineDetailScreen';
import PaywallScreen from '@/screens/PaywallScreen';
import PrivacyScreen from '@/screens/PrivacyScreen';
import ProfitRankingScreen from '@/screens/ProfitRankingScreen';
import ReorderScreen from '@/screens/ReorderScreen';
import ReplaceKeyScreen from '@/screens/ReplaceKeyScreen';
import ReportsScreen from '@/screens/ReportsScreen';
import SiteEditorScreen from '@/screens/SiteEditorScreen';
import SitesScreen from '@/screens/SitesScreen';
import StatementScreen from '@/screens/StatementScreen';
import TermsScreen from '@/screens/TermsScreen';
import WidgetsScreen from '@/screens/WidgetsScreen';
import { useTheme } from '@/styles/ThemeContext';
import { renderInSessionScope } from './SessionScope';
import TabNavigator from './TabNavigator';

const Stack = createNativeStackNavigator();
// Each tab has a scope of its own, so a new session does not reset the selected tab.
const renderChildren = ({ children }) => children;

/**
 * Every screen, split by whether the user is signed in.
 * @param {{ linking: import('@react-navigation/native').LinkingOptions<object> }} props
 */
export default function RootNavigator({ linking }) {
  const theme = useTheme();
  const isSignedIn = useSession() !== null;
  const animation = useReducedMotion() ? 'none' : 'default';
  const baseTheme = theme.isDark ? DarkTheme : DefaultTheme;
  return (
    <NavigationContainer
      linking={linking}
      theme={{ ...baseTheme, colors: { ...baseTheme.colors, background: theme.page } }}
    >
      <Stack.Navigator
        screenOptions={{ headerShown: false, animation }}
        screenLayout={renderInSessionScope}
      >
        {isSignedIn ? (
          <>
            <Stack.Screen name="Tabs" component={TabNavigator} layout={renderChildren} />
            <Stack.Screen name="MachineDetail" component={MachineDetailScreen} />
            <Stack.Screen
              name="Reports"
              component={ReportsScreen}
              getId={({ params }) => params.machineId}
            />
            <Stack.Screen name="Reorder" component={ReorderScreen} />
            <Stack.Screen name="Attention" component={AttentionScreen} />
            <Stack.Screen name="GpuModel" component={GpuModelScreen} />
            <Stack.Screen name="Statement" component={StatementScreen} />
            <Stack.Screen name="Costs" component={CostsScreen} />
            <Stack.Screen name="ProfitRanking" component={ProfitRankingScreen} />
            <Stack.Screen name="Sites" component={SitesScreen} />
            <Stack.Screen name="SiteEditor" component={SiteEditorScreen} />
            <Stack.Screen name="Help" component={HelpScreen} />
            <Stack.Screen name="Widgets" component={WidgetsScreen} />
            <Stack.Screen name="Paywall" component={PaywallScreen} />
            <Stack.Screen name="ReplaceKey" component={ReplaceKeyScreen} />
          </>
        ) : (
          <Stack.Screen name="Login" component={LoginScreen} />
        )}
        <Stack.Group navigationKey={isSignedIn ? 'signedIn' : 'signedOut'}>
          <Stack.Screen name="KeyHelp" component={KeyHelpScreen} />
          <Stack.Screen name="Privacy" component={PrivacyScreen} />
          <Stack.Screen name="Terms" component={TermsScreen} />
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  );
}
