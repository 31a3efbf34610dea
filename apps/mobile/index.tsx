import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createNativeDependencies } from './src/adapters/create-native-dependencies';
import { AppRoot } from './src/app-root';
import { readConfig } from './src/read-config';

void preventAutoHideAsync();

const dependencies = createNativeDependencies(readConfig());

registerRootComponent(() => <AppRoot dependencies={dependencies} />);
