export const MEMBER_ID = '00000000-0000-4000-8000-000000000001';

/** Defaults to the owner of a US business on the Free plan. */
export function buildAccount({ user = {}, member = {}, business = {}, ...overrides } = {}) {
  return {
    user: {
      id: '00000000-0000-4000-8000-000000000002',
      email: 'sam@example.com',
      language: 'en',
      ...user,
    },
    membership: { member: buildMember(member), business: buildBusiness(business) },
    ...overrides,
  };
}

export function buildMember(overrides = {}) {
  return { id: MEMBER_ID, name: 'Sam Porter', role: 'owner', permissions: [], ...overrides };
}

export function buildBusiness({ plan = 'free', ...overrides } = {}) {
  return {
    id: '00000000-0000-4000-8000-000000000003',
    name: 'Corner Cobbler',
    currency: 'USD',
    countryCode: 'US',
    timeZone: 'America/New_York',
    language: 'en',
    phone: null,
    address: null,
    receiptFooter: null,
    turnaroundDays: 3,
    isCurrencyLocked: false,
    plan,
    premiumUntil: plan === 'premium' ? '2027-02-09T15:00:00.000Z' : null,
    ...overrides,
  };
}
