import { useEffect, useState } from 'react';

/** False from a change of `value` until the frame that shows it is out. */
export function useIsPainted(value: unknown): boolean {
  const [painted, setPainted] = useState({ value });
  useEffect(() => {
    if (painted.value === value) return;
    let frame = requestAnimationFrame(() => {
      frame = requestAnimationFrame(() => setPainted({ value }));
    });
    return () => cancelAnimationFrame(frame);
  }, [painted, value]);
  return painted.value === value;
}
