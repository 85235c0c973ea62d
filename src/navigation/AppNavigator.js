import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useReducedMotion } from 'react-native-reanimated';

import { HistoryScreen } from '@/features/history/screens/HistoryScreen';
import { SessionScreen } from '@/features/history/screens/SessionScreen';
import { HomeScreen } from '@/features/home/screens/HomeScreen';
import { InsightsScreen } from '@/features/insights/screens/InsightsScreen';
import { PlanScreen } from '@/features/plan/screens/PlanScreen';
import { PaywallScreen } from '@/features/pro/screens/PaywallScreen';
import { HeaderUnitPicker } from '@/features/sessions/components/form/HeaderUnitPicker';
import { EditSessionScreen } from '@/features/sessions/screens/EditSessionScreen';
import { NewTestScreen } from '@/features/sessions/screens/NewTestScreen';
import { ResultScreen } from '@/features/sessions/screens/ResultScreen';
import { SettingsScreen } from '@/features/settings/screens/SettingsScreen';
import { ROUTES } from '@/shared/routes';

import { navigationTheme } from './navigationTheme';

const Stack = createNativeStackNavigator();

const HEADER_OPTIONS = {
  headerBackButtonDisplayMode: 'minimal',
  // The iOS back menu pops natively, which would bypass Edit's unsaved-changes question.
  headerBackButtonMenuEnabled: false,
  headerShadowVisible: false,
  headerTitleAlign: 'center',
  headerTitleStyle: { fontSize: 17 },
};

const FORM_OPTIONS = {
  headerRight: () => <HeaderUnitPicker />,
  headerRightBackgroundVisible: false,
};

export function AppNavigator() {
  const isMotionReduced = useReducedMotion();

  return (
    <NavigationContainer theme={navigationTheme} direction="ltr">
      <Stack.Navigator
        screenOptions={{ ...HEADER_OPTIONS, animation: isMotionReduced ? 'fade' : 'default' }}
      >
        <Stack.Screen
          name={ROUTES.home}
          component={HomeScreen}
          options={{ title: 'Sweatgauge', headerShown: false }}
        />
        <Stack.Screen
          name={ROUTES.newTest}
          component={NewTestScreen}
          options={{ title: 'New test', ...FORM_OPTIONS }}
        />
        <Stack.Screen
          name={ROUTES.result}
          component={ResultScreen}
          options={{ title: 'Result', headerBackVisible: false, headerLeft: () => null }}
        />
        <Stack.Screen name={ROUTES.plan} component={PlanScreen} />
        <Stack.Screen name={ROUTES.history} component={HistoryScreen} />
        <Stack.Screen
          name={ROUTES.sessionDetail}
          component={SessionScreen}
          options={{ title: 'Session' }}
        />
        <Stack.Screen
          name={ROUTES.editSession}
          component={EditSessionScreen}
          options={{ title: 'Edit test', ...FORM_OPTIONS }}
        />
        {/* On iOS 26, a full-screen back swipe would take over a scrub of the chart. */}
        <Stack.Screen
          name={ROUTES.insights}
          component={InsightsScreen}
          options={{ fullScreenGestureEnabled: false }}
        />
        <Stack.Screen name={ROUTES.settings} component={SettingsScreen} />
        {/* Not a modal, because a native modal would cover the toasts. */}
        <Stack.Screen
          name={ROUTES.paywall}
          component={PaywallScreen}
          options={{ title: 'Sweatgauge Pro', headerShown: false }}
        />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
