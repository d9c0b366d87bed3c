import { Nunito_500Medium } from '@expo-google-fonts/nunito/500Medium';
import { Nunito_700Bold } from '@expo-google-fonts/nunito/700Bold';
import { Nunito_800ExtraBold } from '@expo-google-fonts/nunito/800ExtraBold';
import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { PaperProvider } from 'react-native-paper';
import { SafeAreaProvider, initialWindowMetrics } from 'react-native-safe-area-context';

import './src/locales';
import { paperTheme } from './src/constants/theme';
import { AppLockProvider } from './src/context/AppLockContext';
import { DataProviders } from './src/context/DataProviders';
import { SnackbarProvider } from './src/context/SnackbarContext';
import { AppLockGate } from './src/navigation/AppLockGate';
import { RootNavigator } from './src/navigation/RootNavigator';

const FONTS = { Nunito_500Medium, Nunito_700Bold, Nunito_800ExtraBold, ...MaterialIcons.font };

/** `services` are the device's, or the stand-ins of the browser preview and the tests. */
export function App({ services }) {
  const [hasLoadedFonts, fontError] = useFonts(FONTS);

  if (!hasLoadedFonts && !fontError) {
    return null;
  }
  // AppLockGate hosts dialogs and sheets, so it is inside the providers that they read.
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <StatusBar style="dark" />
          <DataProviders services={services}>
            <AppLockProvider>
              <PaperProvider theme={paperTheme}>
                <AppLockGate>
                  <SnackbarProvider>
                    <RootNavigator />
                  </SnackbarProvider>
                </AppLockGate>
              </PaperProvider>
            </AppLockProvider>
          </DataProviders>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
