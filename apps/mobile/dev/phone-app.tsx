import { createNativeDependencies } from '../src/adapters/create-native-dependencies';
import { AppRoot } from '../src/app-root';
import { readConfig } from '../src/read-config';

const dependencies = createNativeDependencies(readConfig());

export default function PhoneApp() {
  return <AppRoot dependencies={dependencies} />;
}
