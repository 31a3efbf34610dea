import { useIsPremium } from '../../session/membership-context';
import { openPaywall } from './open-paywall';

/** Returns a function that runs `action` on Premium and opens the Paywall on the Free plan. */
export function useRequirePremium(): (action: () => void) => void {
  const isPremium = useIsPremium();
  return (action) => (isPremium ? action() : openPaywall());
}
