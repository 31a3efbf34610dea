import type { Language } from '@shoe-repair/domain/language';
import type { MemberRole, Permission } from '@shoe-repair/domain/permissions';
import type { CountryCode } from '@shoe-repair/domain/phone-number';
import type { Generated, GeneratedAlways } from 'kysely';
import type { TenantKey, Timestamp } from './column-types.ts';

export interface AccountTables {
  users: {
    id: string;
    email: string;
    language: Language;
    createdAt: Timestamp;
    /** The end of the withdrawal period of the user's deletion request. */
    erasureAt: Timestamp | null;
  };
  emailCodes: {
    email: string;
    purpose: 'signIn' | 'deletion';
    codeHmac: string;
    language: Language;
    attemptCount: number;
    expiresAt: Timestamp;
  };
  sessions: {
    tokenHash: string;
    userId: string;
    lastUsedAt: Timestamp;
    /** `null` if only the idle timeout ends the session. */
    expiresAt: Timestamp | null;
  };
  rateLimits: {
    key: string;
    points: number;
    /** Milliseconds since the Unix epoch. */
    expire: number | null;
  };
  businesses: {
    id: string;
    name: string;
    currency: string;
    countryCode: CountryCode;
    timeZone: string;
    language: Language;
    phone: string | null;
    address: string | null;
    receiptFooter: string | null;
    turnaroundDays: Generated<number>;
    receiptCounter: Generated<number>;
    /** The billing provider's paid-through time. */
    paidUntil: Timestamp | null;
    /** The operator's grant. */
    grantedUntil: Timestamp | null;
    premiumUntil: GeneratedAlways<string | null>;
    createdAt: Timestamp;
  };
  members: TenantKey & {
    /** `userId` and `name` are `null` after the user deleted their account. */
    userId: string | null;
    name: string | null;
    role: MemberRole;
    permissions: Permission[];
    active: Generated<boolean>;
    createdAt: Timestamp;
  };
}
