import isEqual from 'lodash/isEqual';
import { useEffect, useState } from 'react';

import { problemOf, type Problem } from '@/core/problem';

export interface Reading<T> {
  value?: T;
  problem?: Problem;
  retry(): void;
}

/**
 * Runs `read` whenever it or `version` changes. The last value stays meanwhile, and a late one is
 * dropped.
 */
export function useRead<T>(read: (() => Promise<T>) | null, version?: unknown): Reading<T> {
  const [outcome, setOutcome] = useState<Omit<Reading<T>, 'retry'>>({});
  const [attempt, setAttempt] = useState(0);
  useEffect(() => {
    let isWanted = true;
    read?.().then(
      // The same answer again renders nothing.
      (value) => isWanted && setOutcome((old) => (isEqual(old, { value }) ? old : { value })),
      (error: unknown) => isWanted && setOutcome({ problem: problemOf(error) }),
    );
    return () => {
      isWanted = false;
    };
  }, [read, version, attempt]);
  return { ...outcome, retry: () => setAttempt(attempt + 1) };
}
