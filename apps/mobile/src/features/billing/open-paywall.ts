import { router } from 'expo-router';

/** Unlike `push`, `navigate` adds no second Paywall after a double tap. */
export function openPaywall(): void {
  router.navigate('/paywall');
}
