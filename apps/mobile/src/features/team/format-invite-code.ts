import { INVITE_CODE_LENGTH } from '@shoe-repair/contract/team';

const GROUP_LENGTH = INVITE_CODE_LENGTH / 2;

/** Returns `K7MP-4XWA` for `K7MP4XWA`. Joining ignores the dash. */
export function formatInviteCode(inviteCode: string): string {
  return `${inviteCode.slice(0, GROUP_LENGTH)}-${inviteCode.slice(GROUP_LENGTH)}`;
}
