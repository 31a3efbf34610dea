import { Stack } from 'expo-router';
import { useAccountQuery, useIsSignedIn } from '../session/use-account-query';

/** Exactly one guard is true, and the router moves to its route whenever the session changes. */
export function RootStack() {
  const isSignedIn = useIsSignedIn();
  const account = useAccountQuery().data;

  return (
    <Stack screenOptions={{ headerShown: false, animation: 'fade' }}>
      <Stack.Protected guard={!isSignedIn}>
        <Stack.Screen name="(signed-out)" />
      </Stack.Protected>
      <Stack.Protected guard={isSignedIn && !account}>
        <Stack.Screen name="account-loading" />
      </Stack.Protected>
      <Stack.Protected guard={account?.membership === null}>
        <Stack.Screen name="(onboarding)" />
      </Stack.Protected>
      <Stack.Protected guard={Boolean(account?.membership)}>
        <Stack.Screen name="(member)" />
      </Stack.Protected>
    </Stack>
  );
}
