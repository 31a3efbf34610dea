import { useState } from 'react';
import { useDependencies } from '../app-dependencies';

/**
 * Returns the id that makes a write idempotent. `requestId` stays the same across retries; call
 * `renewRequestId` once the write is saved and the next one is a different write.
 */
export function useRequestId() {
  const { generateId } = useDependencies();
  const [requestId, setRequestId] = useState(generateId);
  return { requestId, renewRequestId: () => setRequestId(generateId()) };
}
