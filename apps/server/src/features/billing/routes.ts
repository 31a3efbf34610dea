import {
  createCheckoutEndpoint,
  createPortalSessionEndpoint,
  getPremiumPriceEndpoint,
  getSubscriptionEndpoint,
} from '@shoe-repair/contract/billing';
import { createMemberIoRoute, createMemberRoute } from '../../http/route.ts';
import { createCheckout } from './create-checkout.ts';
import { createPortalSession } from './create-portal-session.ts';
import { getSubscription } from './get-subscription.ts';

export const billingRoutes = [
  createMemberRoute(getSubscriptionEndpoint, getSubscription),
  createMemberIoRoute(getPremiumPriceEndpoint, async ({ billingProvider }) => ({
    monthlyPrice: billingProvider && (await billingProvider.getMonthlyPrice()),
  })),
  createMemberIoRoute(createCheckoutEndpoint, createCheckout),
  createMemberIoRoute(createPortalSessionEndpoint, createPortalSession),
];
