import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as ReduxProvider } from 'react-redux';

import { AppNavigator } from '@/navigation/AppNavigator';
import { ErrorBoundary } from '@/shared/components/ErrorBoundary';
import { ToastHost } from '@/shared/components/ToastHost';
import { ServicesContext } from '@/shared/services';
import { colors, fontAssets } from '@/shared/theme';
import { showToast } from '@/shared/utils/toast';
import { useLoadedStore } from '@/state/useLoadedStore';

const LOAD_ERROR_MESSAGES = {
  failed: 'Couldn’t load your saved data. Nothing was deleted. Reopen the app to try again.',
  damaged: 'Some saved sessions are damaged and couldn’t be loaded.',
};

/**
 * The text is English and the chart's time axis runs left to right, so no locale mirrors the
 * layout.
 */
const ROOT_STYLE = { backgroundColor: colors.background, direction: 'ltr', flex: 1 };

SplashScreen.preventAutoHideAsync();

/**
 * The root component. `services` holds what differs between environments:
 * - `storage`: AsyncStorage's getItem, setItem and removeItem;
 * - `billing`: getPrice, purchase, restore and checkEntitlement;
 * - `requestConfirmation`: shows a dialog and resolves to a boolean;
 * - `DateTimePicker`: a component that takes `value`, `onChange` and `onClose`.
 */
export function App({ services }) {
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  const loadResult = useLoadedStore(services);
  if (!loadResult || !(areFontsLoaded || fontError)) return null;

  return (
    <GestureHandlerRootView style={ROOT_STYLE}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <ServicesContext value={services}>
            <ReduxProvider store={loadResult.store}>
              <AppContent loadStatus={loadResult.loadStatus} />
            </ReduxProvider>
          </ServicesContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

function AppContent({ loadStatus }) {
  useEffect(() => {
    SplashScreen.hide();
    if (loadStatus !== 'complete') showToast('error', LOAD_ERROR_MESSAGES[loadStatus]);
  }, [loadStatus]);

  return (
    <>
      <StatusBar style="light" />
      <ErrorBoundary>
        <AppNavigator />
      </ErrorBoundary>
      <ToastHost />
    </>
  );
}
