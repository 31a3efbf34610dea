import { i18n } from '@lingui/core';
import { I18nProvider } from '@lingui/react';
import { QueryClientProvider } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { DependenciesContext, type AppDependencies } from './app-dependencies';
import { AppErrorBoundary } from './features/crash-reports/app-error-boundary';
import { SessionContext } from './session/session-context';
import { useAppInitialization } from './use-app-initialization';

interface AppProvidersProps {
  dependencies: AppDependencies;
  children: ReactNode;
}

export function AppProviders({ dependencies, children }: AppProvidersProps) {
  return (
    <AppErrorBoundary crashReporter={dependencies.crashReporter}>
      <InitializedProviders dependencies={dependencies}>{children}</InitializedProviders>
    </AppErrorBoundary>
  );
}

function InitializedProviders({ dependencies, children }: AppProvidersProps) {
  const initialization = useAppInitialization(dependencies);
  if (initialization.status === 'pending') {
    // The splash screen is still showing.
    return null;
  }
  if (initialization.status === 'failed') {
    throw initialization.error;
  }
  return (
    <DependenciesContext value={dependencies}>
      <I18nProvider i18n={i18n}>
        <QueryClientProvider client={initialization.queryClient}>
          <SessionContext value={initialization.session}>
            <GestureHandlerRootView>
              <KeyboardProvider>{children}</KeyboardProvider>
            </GestureHandlerRootView>
          </SessionContext>
        </QueryClientProvider>
      </I18nProvider>
    </DependenciesContext>
  );
}
