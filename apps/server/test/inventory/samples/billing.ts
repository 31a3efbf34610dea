import {
  createCheckoutEndpoint,
  createPortalSessionEndpoint,
  getPremiumPriceEndpoint,
  getSubscriptionEndpoint,
} from '@shoe-repair/contract/billing';

export default [
  { endpoint: getSubscriptionEndpoint, role: 'owner' },
  { endpoint: getPremiumPriceEndpoint, role: 'owner' },
  { endpoint: createCheckoutEndpoint, role: 'owner' },
  { endpoint: createPortalSessionEndpoint, role: 'owner' },
];
