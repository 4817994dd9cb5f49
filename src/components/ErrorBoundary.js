import { Component } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from './Button';
import { Logo } from './illustrations/Logo';
import { EmptyList } from './ListPlaceholders';
import { Screen } from './Screen';

function CrashScreen({ onRestart }) {
  const { t } = useTranslation();
  return (
    <Screen>
      <EmptyList
        illustration={<Logo size={80} />}
        title={t('crash.title')}
        message={t('crash.message')}
      >
        <Button label={t('crash.restart')} onPress={onRestart} />
      </EmptyList>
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
