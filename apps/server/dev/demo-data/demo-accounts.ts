import type { Language } from '@shoe-repair/domain/language';
import type { Permission } from '@shoe-repair/domain/permissions';

export interface DemoBusiness {
  name: string;
  phone: string;
  address: string;
  language: Language;
  isPremium: boolean;
  /** How many past days have receipts. */
  historyDayCount: number;
  owner: { email: string; name: string };
  employees: { email: string; name: string; permissions: Permission[] }[];
}

export const PREMIUM_DEMO_BUSINESS: DemoBusiness = {
  name: 'Corner Cobbler',
  phone: '+35315550123',
  address: '14 Market Lane, Dublin 8',
  language: 'en',
  isPremium: true,
  historyDayCount: 100,
  owner: { email: 'premium@example.com', name: 'Lena' },
  employees: [{ email: 'employee@example.com', name: 'Sam', permissions: [] }],
};

const FREE_DEMO_BUSINESS: DemoBusiness = {
  name: 'Fresh Steps',
  phone: '+353915550188',
  address: '3 Quay Street, Galway',
  language: 'en',
  isPremium: false,
  historyDayCount: 3,
  owner: { email: 'free@example.com', name: 'Omar' },
  employees: [],
};

export const DEMO_BUSINESSES = [PREMIUM_DEMO_BUSINESS, FREE_DEMO_BUSINESS];

export function describeDemoAccounts(): string {
  const lines = DEMO_BUSINESSES.flatMap(({ name, isPremium, owner, employees }) => [
    `  ${owner.email.padEnd(22)} owner of ${name} (${isPremium ? 'Premium' : 'Free'})`,
    ...employees.map(({ email }) => `  ${email.padEnd(22)} employee at ${name}`),
  ]);
  return ['Demo accounts; each sign-in code is printed here:', ...lines].join('\n');
}
