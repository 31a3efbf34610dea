import { i18n } from '@lingui/core';
import { I18nProvider } from '@lingui/react';
import { useEffect, useState, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { DependenciesContext, type AppDependencies } from './app-dependencies';
import { restoreInterfaceLanguage } from './i18n/interface-language';

interface AppProvidersProps {
  dependencies: AppDependencies;
  children: ReactNode;
}

export function AppProviders({ dependencies, children }: AppProvidersProps) {
  const [isReady, setIsReady] = useState(false);
  useEffect(() => {
    void restoreInterfaceLanguage(dependencies).then(() => setIsReady(true));
  }, [dependencies]);

  if (!isReady) {
    return null;
  }
  return (
    <DependenciesContext value={dependencies}>
      <I18nProvider i18n={i18n}>
        <GestureHandlerRootView>
          <KeyboardProvider>{children}</KeyboardProvider>
        </GestureHandlerRootView>
      </I18nProvider>
    </DependenciesContext>
  );
}
