import { i18n } from '@lingui/core';
import { I18nProvider } from '@lingui/react';
import { DEFAULT_LANGUAGE } from '@shoe-repair/domain/language';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { Component, type ReactNode } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import type { CrashReporter } from '../../adapters/crash-reporter';
import { CATALOGS } from '../../i18n/catalogs';
import { RecoveryScreen } from './recovery-screen';

interface AppErrorBoundaryProps {
  crashReporter: CrashReporter;
  children: ReactNode;
}

/** Restarting mounts `children` again, which discards the in-memory state that caused the error. */
export class AppErrorBoundary extends Component<AppErrorBoundaryProps, { hasError: boolean }> {
  override state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  override componentDidCatch(error: unknown): void {
    void this.props.crashReporter.reportError(error, 'renderError');

    // An error during initialization leaves the splash screen visible, and possibly no language active.
    hideSplashScreen();
    if (!i18n.locale) {
      i18n.loadAndActivate({ locale: DEFAULT_LANGUAGE, messages: CATALOGS[DEFAULT_LANGUAGE] });
    }
  }

  override render(): ReactNode {
    if (!this.state.hasError) {
      return this.props.children;
    }
    return (
      <I18nProvider i18n={i18n}>
        <SafeAreaProvider>
          <RecoveryScreen onRestart={() => this.setState({ hasError: false })} />
        </SafeAreaProvider>
      </I18nProvider>
    );
  }
}
