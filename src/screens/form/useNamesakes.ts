import { useCallback } from 'react';

import { checkName } from '@/core/fields';
import type { Part } from '@/core/types';
import { useLookup } from '@/hooks/useLookup';
import type { Lookups } from '@/repositories/repository';

/** The owned parts whose names read like the typed one. Undefined until they have been read. */
export function useNamesakes(typed: string): Part[] | undefined {
  const name = checkName(typed).value;
  const { value } = useLookup(
    useCallback(
      async (lookups: Lookups) => ({ name, parts: name ? await lookups.findNamesakes(name) : [] }),
      [name],
    ),
  );
  // The answer for the name before must not be offered for this one.
  return value?.name === name ? value?.parts : undefined;
}
