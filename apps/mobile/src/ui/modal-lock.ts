import { createContext, use, useCallback, useEffect, useId } from 'react';
import { createStore, useStore } from 'zustand';

export function createModalLock() {
  return createStore<{ ownerId: string | null }>(() => ({ ownerId: null }));
}

/**
 * An iOS view controller presents one modal at a time and silently drops a second request, so
 * sibling sheets share a lock. Each sheet provides a new lock to the sheets nested inside it.
 */
export const ModalLockContext = createContext(createModalLock());

/** Acquires the lock once `isRequested` and free, and holds it until `releaseLock` or unmount. */
export function useModalLock(isRequested: boolean) {
  const id = useId();
  const lock = use(ModalLockContext);
  const hasLock = useStore(lock, ({ ownerId }) => ownerId === id);
  const canAcquire = useStore(lock, ({ ownerId }) => isRequested && ownerId === null);

  const releaseLock = useCallback(() => {
    if (lock.getState().ownerId === id) {
      lock.setState({ ownerId: null });
    }
  }, [id, lock]);

  useEffect(() => {
    if (canAcquire) {
      lock.setState(({ ownerId }) => ({ ownerId: ownerId ?? id }));
    }
  }, [canAcquire, id, lock]);

  useEffect(() => releaseLock, [releaseLock]);

  return { hasLock, releaseLock };
}
