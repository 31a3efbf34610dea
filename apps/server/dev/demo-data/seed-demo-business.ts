import { randomUUID } from 'node:crypto';
import type { User } from '@shoe-repair/contract/account';
import type { Member } from '@shoe-repair/contract/team';
import { addDaysToTime } from '@shoe-repair/domain/calendar-date';
import type { NotNull } from 'kysely';
import type { PhotoStorage } from '../../src/adapters/photo-storage.ts';
import type { Database } from '../../src/database/database.ts';
import { runTenantTransaction } from '../../src/database/run-tenant-transaction.ts';
import { createBusiness } from '../../src/features/businesses/create-business.ts';
import { BUILT_IN_SERVICE_KEYS } from '../../src/features/catalog/built-in-services.ts';
import type { DemoBusiness } from './demo-accounts.ts';
import { DEMO_LIST_PRICES } from './demo-content.ts';
import { seedDemoReceipts } from './seed-demo-receipts.ts';

interface SeedOptions {
  database: Database;
  photoStorage: PhotoStorage;
  currentTime: Date;
}

/**
 * Does nothing if the business has receipts. They are committed last, in one transaction, and the
 * earlier steps are idempotent, so the next call completes an interrupted one.
 */
export async function seedDemoBusiness(
  { database, photoStorage, currentTime }: SeedOptions,
  demo: DemoBusiness,
): Promise<void> {
  const user = await upsertUser(database, demo.owner.email);
  const business = await createBusiness(
    { database, user, currentTime },
    {
      name: demo.name,
      ownerName: demo.owner.name,
      currency: 'EUR',
      countryCode: 'IE',
      timeZone: 'Europe/Dublin',
      language: demo.language,
    },
  );
  if (await hasReceipts(database, business.id)) {
    return;
  }
  await database
    .updateTable('businesses')
    .set({
      phone: demo.phone,
      address: demo.address,
      receiptFooter: 'Please collect within 60 days. Thank you!',
      grantedUntil: demo.isPremium ? addDaysToTime(currentTime, 365) : null,
      receiptCounter: demo.isPremium ? 840 : 0,
    })
    .where('id', '=', business.id)
    .execute();
  for (const { email, ...employee } of demo.employees) {
    const { id: userId } = await upsertUser(database, email);
    await database
      .insertInto('members')
      .values({
        ...employee,
        businessId: business.id,
        id: randomUUID(),
        userId,
        role: 'employee',
        createdAt: currentTime,
      })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  }

  await runTenantTransaction(database, business.id, async (transaction) => {
    for (const key of BUILT_IN_SERVICE_KEYS) {
      await transaction
        .updateTable('services')
        .set({ listPrice: DEMO_LIST_PRICES[key] })
        .where('builtInKey', '=', key)
        .execute();
    }
    const members: Member[] = await transaction
      .selectFrom('members')
      .select(['id', 'name', 'role', 'permissions'])
      .orderBy('name')
      .$narrowType<{ name: NotNull }>()
      .execute();
    await seedDemoReceipts({
      transaction,
      business: { ...business, plan: demo.isPremium ? 'premium' : 'free' },
      members,
      photoStorage,
      currentTime,
      historyDayCount: demo.historyDayCount,
    });
  });
}

async function hasReceipts(database: Database, businessId: string): Promise<boolean> {
  const receipt = await database
    .selectFrom('receipts')
    .select('id')
    .where('businessId', '=', businessId)
    .limit(1)
    .executeTakeFirst();
  return receipt !== undefined;
}

function upsertUser(database: Database, email: string): Promise<User> {
  return database
    .insertInto('users')
    .values({ id: randomUUID(), email, language: 'en', createdAt: new Date() })
    .onConflict((conflict) => conflict.column('email').doUpdateSet({ email }))
    .returning(['id', 'email', 'language'])
    .executeTakeFirstOrThrow();
}
