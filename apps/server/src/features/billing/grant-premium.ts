import type { CalendarDate } from '@shoe-repair/domain/calendar-date';
import { sql } from 'kysely';
import type { Database } from '../../database/database.ts';

/**
 * Replaces the operator's grant with one that lasts through `lastDate` in the business time zone.
 * Returns `undefined` when `ownerEmail` owns no business.
 */
export function grantPremium(database: Database, ownerEmail: string, lastDate: CalendarDate) {
  return database
    .updateTable('businesses')
    .set({ grantedUntil: sql`(${lastDate}::date + time '23:59:59') at time zone time_zone` })
    .where('id', 'in', (builder) =>
      builder
        .selectFrom('members')
        .innerJoin('users', 'users.id', 'members.userId')
        .select('members.businessId')
        .where('members.role', '=', 'owner')
        .where('users.email', '=', ownerEmail),
    )
    .returning(['name', 'premiumUntil'])
    .executeTakeFirst();
}
