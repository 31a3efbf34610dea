import { addDays, type CalendarDate } from '@shoe-repair/domain/calendar-date';
import { getStartOfDay } from '@shoe-repair/domain/date-range';
import type { Database } from '../../database/database.ts';

/**
 * Replaces the operator's grant with one that lasts through `lastDate` in the business time zone.
 * Returns `undefined` when `ownerEmail` owns no business.
 */
export async function grantPremium(database: Database, ownerEmail: string, lastDate: CalendarDate) {
  const business = await database
    .selectFrom('businesses')
    .innerJoin('members', 'members.businessId', 'businesses.id')
    .innerJoin('users', 'users.id', 'members.userId')
    .select(['businesses.id', 'businesses.timeZone'])
    .where('members.role', '=', 'owner')
    .where('users.email', '=', ownerEmail)
    .executeTakeFirst();
  if (!business) {
    return undefined;
  }
  return database
    .updateTable('businesses')
    .set({ grantedUntil: getLastSecond(lastDate, business.timeZone) })
    .where('id', '=', business.id)
    .returning(['name', 'premiumUntil'])
    .executeTakeFirst();
}

function getLastSecond(date: CalendarDate, timeZone: string): Date {
  return new Date(getStartOfDay(addDays(date, 1), timeZone).getTime() - 1_000);
}
