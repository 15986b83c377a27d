import { useCallback, useEffect, useRef, useState } from 'react';

const REST_MS = 600;

/** True from a downward scroll until the list rests or turns back. */
export function useScrollingDown(): [boolean, (offset: number) => void] {
  const [isDown, setDown] = useState(false);
  const last = useRef<{ offset: number; rest?: ReturnType<typeof setTimeout> }>({ offset: 0 });
  useEffect(() => () => clearTimeout(last.current.rest), []);
  const track = useCallback((offset: number) => {
    clearTimeout(last.current.rest);
    // Not the bounce back from above the first row.
    setDown(offset > Math.max(0, last.current.offset));
    last.current = { offset, rest: setTimeout(() => setDown(false), REST_MS) };
  }, []);
  return [isDown, track];
}
