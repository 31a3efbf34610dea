import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { lazy, Suspense } from 'react';
import { Platform } from 'react-native';

// Loaded on demand, because native modules throw when a browser evaluates them.
const App = lazy(() => (Platform.OS === 'web' ? import('./browser-app') : import('./phone-app')));

registerRootComponent(() => (
  <Suspense>
    <App />
  </Suspense>
));
