import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { Platform } from 'react-native';
import { createRaygunCrashReporter } from './src/adapters/crash-reporter';
import { createNativeDependencies } from './src/adapters/create-native-dependencies';
import { reportGlobalErrors } from './src/adapters/report-global-errors';
import { AppRoot } from './src/app-root';
import { readConfig } from './src/read-config';

void preventAutoHideAsync();

const crashReporter = createRaygunCrashReporter({
  baseUrl: process.env.EXPO_PUBLIC_RAYGUN_URL ?? 'https://api.raygun.com',
  apiKey: process.env.EXPO_PUBLIC_RAYGUN_API_KEY,
  appVersion: Constants.expoConfig?.version,
  platform: Platform.OS,
  fetch,
  getCurrentTime: () => new Date(),
});
reportGlobalErrors(crashReporter);

const dependencies = createNativeDependencies(readConfig(), crashReporter);

registerRootComponent(() => <AppRoot dependencies={dependencies} />);
