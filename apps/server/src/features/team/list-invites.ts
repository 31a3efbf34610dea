import type { Page } from '@shoe-repair/contract/pagination';
import type { Invite } from '@shoe-repair/contract/team';
import type { MemberIoContext } from '../../http/context.ts';
import { convertToInvite, selectOpenInvites } from './invite-row.ts';

export async function listInvites({
  authSecret,
  runTenantTransaction,
}: MemberIoContext): Promise<Page<Invite>> {
  const rows = await runTenantTransaction(({ transaction, currentTime }) =>
    selectOpenInvites(transaction, currentTime).orderBy('expiresAt', 'desc').execute(),
  );
  return { data: rows.map((row) => convertToInvite(row, authSecret)), nextCursor: null };
}
