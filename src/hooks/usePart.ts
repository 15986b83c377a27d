import { useCallback, useSyncExternalStore } from 'react';

import { isBlank } from '@/core/fields';
import { ProblemError } from '@/core/problem';
import type { Movement, Part } from '@/core/types';
import { useStorage } from '@/providers/StorageProvider';
import type { Namesakes } from '@/repositories/repository';
import type { LivePart } from '@/store/partCache';

import { useRead, type Reading } from './useRead';

/** A part that has been read, following every change to it. */
export function useLivePart(id: string): LivePart | undefined {
  const { parts } = useStorage();
  const subscribe = useCallback(
    (listener: () => void) => parts.subscribe(id, listener),
    [parts, id],
  );
  return useSyncExternalStore(subscribe, () => parts.get(id));
}

/** Reads a part once, after any taps that are still being written. */
export function useStoredPart(id: string): Reading<Part> {
  const { repository, parts } = useStorage();
  return useRead(
    useCallback(async () => {
      const [part] = await repository.getParts([id]);
      if (!part) throw new ProblemError({ code: 'partGone' });
      parts.put([part]);
      return part;
    }, [repository, parts, id]),
  );
}

/** Read again each time that `stored` changes. */
export function useMovements(stored: Part): Reading<Movement[]> {
  const { repository } = useStorage();
  return useRead(useCallback(() => repository.listMovements(stored.id), [repository, stored]));
}

export function useNamesakes(name: string, exceptId?: string): Namesakes | undefined {
  const { repository } = useStorage();
  const read = useCallback(
    async () => (isBlank(name) ? undefined : repository.findNamesakes(name, exceptId)),
    [repository, name, exceptId],
  );
  return useRead(read).value;
}
