import type { ApiClient } from '@shoe-repair/contract/api-client';
import { useSession } from '../session/session-context';

export function useApi(): ApiClient {
  return useSession().api;
}
