import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ThemeProvider, useTheme } from 'styled-components/native';
import { PlaybackProvider } from './contexts/PlaybackProvider';
import { ServicesContext } from './contexts/ServicesContext';
import { StoreProvider } from './contexts/StoreProvider';
import { ChordsScreen } from './screens/Chords/ChordsScreen';
import { ErrorScreen } from './screens/Error/ErrorScreen';
import { ExportScreen } from './screens/Export/ExportScreen';
import { ImportScreen } from './screens/Import/ImportScreen';
import { LibraryScreen } from './screens/Library/LibraryScreen';
import { LicencesScreen } from './screens/Licences/LicencesScreen';
import { PlayerScreen } from './screens/Player/PlayerScreen';
import { ProcessingScreen } from './screens/Processing/ProcessingScreen';
import type { RouteParams } from './screens/routes';
import { SettingsScreen } from './screens/Settings/SettingsScreen';
import type { Services } from './services/Services';
import { AppThemeProvider } from './theme/AppThemeProvider';
import { darkTheme } from './theme/themes';

const Stack = createNativeStackNavigator<RouteParams>();

function Navigation(): ReactElement {
  const { isDark, colors } = useTheme();
  const baseTheme = isDark ? DarkTheme : DefaultTheme;
  return (
    <NavigationContainer
      theme={{
        ...baseTheme,
        colors: { ...baseTheme.colors, background: colors.background },
      }}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Library" component={LibraryScreen} />
        <Stack.Screen name="Processing" component={ProcessingScreen} />
        {/* A full-screen back gesture would compete with the faders and the timeline. */}
        <Stack.Screen
          name="Player"
          component={PlayerScreen}
          options={{ fullScreenGestureEnabled: false }}
        />
        <Stack.Screen
          name="Chords"
          component={ChordsScreen}
          options={{ fullScreenGestureEnabled: false }}
        />
        <Stack.Screen name="Settings" component={SettingsScreen} />
        <Stack.Screen name="Licences" component={LicencesScreen} />
        <Stack.Group screenOptions={{ presentation: 'modal' }}>
          <Stack.Screen name="Import" component={ImportScreen} />
          <Stack.Screen name="Export" component={ExportScreen} />
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  );
}

/**
 * The outer error boundary retries loading the store. The inner one restarts the screens and
 * keeps the store, so uploads and downloads continue.
 */
export default function App({
  services,
}: {
  services: Services;
}): ReactElement {
  return (
    <ServicesContext value={services}>
      <GestureHandlerRootView>
        <SafeAreaProvider>
          <ThemeProvider theme={darkTheme}>
            <ErrorBoundary FallbackComponent={ErrorScreen}>
              <StoreProvider>
                <AppThemeProvider>
                  <ErrorBoundary FallbackComponent={ErrorScreen}>
                    <PlaybackProvider>
                      <Navigation />
                    </PlaybackProvider>
                  </ErrorBoundary>
                </AppThemeProvider>
              </StoreProvider>
            </ErrorBoundary>
          </ThemeProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </ServicesContext>
  );
}
