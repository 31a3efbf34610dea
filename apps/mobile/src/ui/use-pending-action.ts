import { useRef, useState } from 'react';

/** Wraps `action` so that calls are ignored until the promise that it returned has settled. */
export function usePendingAction(action: () => unknown) {
  // A second call can arrive before the re-render that applies `isPending`.
  const isPendingRef = useRef(false);
  const [isPending, setIsPending] = useState(false);

  function updatePending(value: boolean) {
    isPendingRef.current = value;
    setIsPending(value);
  }

  function runAction() {
    if (isPendingRef.current) {
      return;
    }
    const result = action();
    if (result instanceof Promise) {
      updatePending(true);
      void result.finally(() => {
        updatePending(false);
      });
    }
  }

  return { isPending, runAction };
}
