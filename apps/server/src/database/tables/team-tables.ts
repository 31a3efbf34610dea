import type { Permission } from '@shoe-repair/domain/permissions';
import type { Generated } from 'kysely';
import type { TenantKey, Timestamp } from './column-types.ts';

export interface TeamTables {
  invites: TenantKey & {
    codeHmac: string;
    permissions: Permission[];
    expiresAt: Timestamp;
    revoked: Generated<boolean>;
    /** The id of the member who joined with the invite. */
    usedBy: string | null;
  };
}
