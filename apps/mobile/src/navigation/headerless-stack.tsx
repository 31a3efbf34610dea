import { Stack } from 'expo-router';

/** Each screen draws its own `ScreenHeader`. */
export function HeaderlessStack() {
  return <Stack screenOptions={{ headerShown: false }} />;
}
