import { createNativeDependencies } from '../src/adapters/create-native-dependencies';
import { AppRoot } from '../src/app-root';
import { readConfig } from '../src/read-config';
import { consoleCrashReporter } from './adapters/console-crash-reporter';

const dependencies = createNativeDependencies(readConfig(), consoleCrashReporter);

export default function PhoneApp() {
  return <AppRoot dependencies={dependencies} />;
}
