import { useEffect, useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { StatusBar, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { Provider as StoreProvider, useSelector } from 'react-redux';

import { ErrorBoundary } from './components/ErrorBoundary';
import { useSelectedTheme } from './hooks/useSelectedTheme';
import { ServicesContext } from './hooks/useServices';
import { createI18n, getInterfaceLang } from './i18n';
import { RootNavigator } from './navigation/RootNavigator';
import { selectNativeLang } from './store/preferences';
import { startStore } from './store/startStore';
import { ThemeContext } from './theme';

function ThemedApp() {
  const theme = useSelectedTheme();
  const interfaceLang = useSelector(state =>
    getInterfaceLang(selectNativeLang(state)),
  );
  const [i18n] = useState(() => createI18n(interfaceLang));

  useEffect(() => {
    if (i18n.language !== interfaceLang) {
      i18n.changeLanguage(interfaceLang);
    }
  }, [i18n, interfaceLang]);

  return (
    <ThemeContext value={theme}>
      <I18nextProvider i18n={i18n}>
        <StatusBar barStyle={theme.isDark ? 'light-content' : 'dark-content'} />
        <ErrorBoundary>
          <RootNavigator />
        </ErrorBoundary>
      </I18nextProvider>
    </ThemeContext>
  );
}

/** `services` holds every platform capability; `store` is `createStore(services)`. */
export function App({ services, store }) {
  const { SafeAreaProvider } = services;
  const [isStarted, setIsStarted] = useState(false);

  useEffect(() => {
    const starting = startStore({ store, services });
    starting.then(() => setIsStarted(true));
    return () => {
      starting.then(stopStore => stopStore());
    };
  }, [services, store]);

  return (
    <GestureHandlerRootView style={styles.root}>
      <ServicesContext value={services}>
        <StoreProvider store={store}>
          <SafeAreaProvider>
            <KeyboardProvider>{isStarted && <ThemedApp />}</KeyboardProvider>
          </SafeAreaProvider>
        </StoreProvider>
      </ServicesContext>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
