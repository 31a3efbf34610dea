import { ExpoRoot } from 'expo-router';
import type { AppDependencies } from './app-dependencies';
import { AppProviders } from './app-providers';

export function AppRoot({ dependencies }: { dependencies: AppDependencies }) {
  return (
    <AppProviders dependencies={dependencies}>
      <ExpoRoot context={require.context('./app')} />
    </AppProviders>
  );
}
