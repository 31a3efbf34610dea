/**
 * The access rule of each route that is not a contract endpoint:
 *
 * - `public`: anyone.
 * - `sessionCookie`: a user who signed in on the web account page.
 * - `statusToken`: anyone who has the receipt's status link.
 * - `providerSignature`: the billing provider.
 */
export const WEB_ROUTE_RULES = {
  'GET /account': 'sessionCookie',
  'POST /account/sign-in-code': 'public',
  'POST /account/sign-in': 'public',
  'POST /account/sign-out': 'sessionCookie',
  'POST /account/sign-out-others': 'sessionCookie',
  'POST /account/deletion-code': 'sessionCookie',
  'POST /account/deletion': 'sessionCookie',
  'POST /account/deletion-withdrawal': 'sessionCookie',
  'GET /billing/return': 'public',
  'GET /fonts/:fileName': 'public',
  'GET /r/:token': 'statusToken',
  'POST /v1/billing-events': 'providerSignature',
};
