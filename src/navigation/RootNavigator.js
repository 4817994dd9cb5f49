import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { useStore } from 'react-redux';

import { SheetStackProvider, SheetUnderlay } from '../components/SheetStack';
import { ToastHost } from '../components/ToastHost';
import { selectIsOnboardingComplete } from '../store/onboarding/onboarding';
import { useTheme } from '../theme';
import { navigationRef } from './navigationRef';
import { accountRoutes } from './routes/accountRoutes';
import { billingRoutes } from './routes/billingRoutes';
import { cameraRoutes } from './routes/cameraRoutes';
import { keyboardRoutes } from './routes/keyboardRoutes';
import { libraryRoutes } from './routes/libraryRoutes';
import { settingsRoutes } from './routes/settingsRoutes';
import { shareRoutes } from './routes/shareRoutes';
import { voiceRoutes } from './routes/voiceRoutes';
import { ShareRouter } from './ShareRouter';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator();

// No route uses a native modal presentation: on iOS it would cover the sheets and toasts.
const ROUTES = [
  { name: 'Tabs', component: TabNavigator },
  ...libraryRoutes,
  ...cameraRoutes,
  ...shareRoutes,
  ...voiceRoutes,
  ...keyboardRoutes,
  ...settingsRoutes,
  ...accountRoutes,
  ...billingRoutes,
];

function createNavigationTheme({ colors, isDark }) {
  const baseTheme = isDark ? DarkTheme : DefaultTheme;
  return {
    ...baseTheme,
    colors: { ...baseTheme.colors, background: colors.background },
  };
}

export function RootNavigator() {
  const theme = useTheme();
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);
  const motionOptions = useReducedMotion() && { animation: 'fade' };
  const isOnboardingComplete = selectIsOnboardingComplete(
    useStore().getState(),
  );

  return (
    <NavigationContainer ref={navigationRef} theme={navigationTheme}>
      <SheetStackProvider>
        <BottomSheetModalProvider>
          <SheetUnderlay>
            <Stack.Navigator
              initialRouteName={isOnboardingComplete ? 'Tabs' : 'Onboarding'}
              screenOptions={{ headerShown: false }}
            >
              {ROUTES.map(route => (
                <Stack.Screen
                  key={route.name}
                  {...route}
                  options={{ ...route.options, ...motionOptions }}
                />
              ))}
            </Stack.Navigator>
          </SheetUnderlay>
          <ShareRouter />
        </BottomSheetModalProvider>
      </SheetStackProvider>
      <ToastHost />
    </NavigationContainer>
  );
}
