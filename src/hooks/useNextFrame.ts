import { useEffect, useState } from 'react';

/**
 * The value a frame late, so that a field or a tab answers before its list is drawn again.
 * `useDeferredValue` would let React interrupt FlashList, which changes its layouts as it renders.
 */
export function useNextFrame<Value>(value: Value): Value {
  const [late, setLate] = useState(value);
  useEffect(() => {
    const frame = requestAnimationFrame(() => setLate(value));
    return () => cancelAnimationFrame(frame);
  }, [value]);
  return late;
}
