import { useEffect, useState } from 'react';

/** The value as it was when it last stood still for this long. */
export function useSettled<Value extends string | boolean>(value: Value, pauseMs: number): Value {
  const [settled, setSettled] = useState(value);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(value), pauseMs);
    return () => clearTimeout(timer);
  }, [value, pauseMs]);
  return settled;
}
