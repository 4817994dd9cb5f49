import { Component } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { spacing } from '../theme';
import { Button } from './Button';
import { Logo } from './illustrations/Logo';
import { Screen } from './Screen';
import { StateView } from './StateView';

function CrashScreen({ onRestart }) {
  const { t } = useTranslation();
  return (
    <Screen>
      <StateView
        illustration={<Logo size={80} />}
        title={t('crash.title')}
        message={t('crash.message')}
        style={styles.state}
      >
        <Button label={t('crash.restart')} onPress={onRestart} />
      </StateView>
    </Screen>
  );
}

/** Replaces a screen that failed to render. The store lives outside it, so no data is lost. */
export class ErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  render() {
    return this.state.hasError ? (
      <CrashScreen onRestart={() => this.setState({ hasError: false })} />
    ) : (
      this.props.children
    );
  }
}

const styles = StyleSheet.create({
  state: { flex: 1, padding: spacing.xl },
});
