import { deleteSessionEndpoint } from '@shoe-repair/contract/auth';
import { useSession } from './session-context';

/** The device forgets the session even when the server cannot be reached to revoke it. */
export function useSignOut(): () => Promise<void> {
  const { api, endSession } = useSession();
  return async function signOut() {
    api.callEndpoint(deleteSessionEndpoint, {}).catch(() => undefined);
    await endSession();
  };
}
