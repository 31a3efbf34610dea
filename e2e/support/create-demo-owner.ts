import { PREMIUM_DEMO_BUSINESS } from '../../apps/server/dev/demo-data/demo-accounts.ts';
import { seedDemoBusiness } from '../../apps/server/dev/demo-data/seed-demo-business.ts';
import { loadMembership, signIn } from '../../apps/server/test/support/users.ts';
import { getProjectLanguage } from './get-project-language.ts';

let businessCount = 0;

/** Seeds a new copy of the demo business, with receipts, photos and an employee. Returns its owner. */
export async function createDemoOwner(server, { plan = 'premium', historyDayCount = 7 } = {}) {
  businessCount += 1;
  const owner = assignUniqueEmail(PREMIUM_DEMO_BUSINESS.owner);
  const employees = PREMIUM_DEMO_BUSINESS.employees.map(assignUniqueEmail);
  // Receipts store their service names in the business language.
  const language = getProjectLanguage();
  await seedDemoBusiness(
    {
      database: server.database,
      photoStorage: server.dependencies.photoStorage,
      currentTime: server.clock.getCurrentTime(),
    },
    {
      ...PREMIUM_DEMO_BUSINESS,
      owner,
      employees,
      language,
      historyDayCount,
      isPremium: plan === 'premium',
    },
  );
  return loadMembership(await signIn(server, owner.email));
}

function assignUniqueEmail(member) {
  return { ...member, email: `${member.name.toLowerCase()}${businessCount}@example.com` };
}
