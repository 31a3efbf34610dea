import { Stack } from 'expo-router';
import { useSessionStatus } from '../session/use-session-status';

/** Exactly one guard is true, and the router moves to its route whenever the session changes. */
export function RootStack() {
  const sessionStatus = useSessionStatus();
  return (
    <Stack screenOptions={{ headerShown: false, animation: 'fade' }}>
      <Stack.Protected guard={sessionStatus === 'signedOut'}>
        <Stack.Screen name="(signed-out)" />
      </Stack.Protected>
      <Stack.Protected guard={sessionStatus === 'loadingAccount'}>
        <Stack.Screen name="account-loading" />
      </Stack.Protected>
      <Stack.Protected guard={sessionStatus === 'noMembership'}>
        <Stack.Screen name="(onboarding)" />
      </Stack.Protected>
      <Stack.Protected guard={sessionStatus === 'member'}>
        <Stack.Screen name="(member)" />
      </Stack.Protected>
    </Stack>
  );
}
