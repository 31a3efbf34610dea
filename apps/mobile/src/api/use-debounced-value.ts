import { useEffect, useState } from 'react';

const DEFAULT_DELAY_MILLISECONDS = 150;

/** Returns `value` once it has stayed the same for `delayMilliseconds`. */
export function useDebouncedValue<Value>(
  value: Value,
  delayMilliseconds = DEFAULT_DELAY_MILLISECONDS,
): Value {
  const [debouncedValue, setDebouncedValue] = useState(value);
  useEffect(() => {
    const timer = setTimeout(() => setDebouncedValue(value), delayMilliseconds);
    return () => clearTimeout(timer);
  }, [value, delayMilliseconds]);
  return debouncedValue;
}
