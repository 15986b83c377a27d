import { useMemo } from 'react';

import { labelKey } from '@/core/folding';
import type { Option, OptionKind } from '@/core/types';

import { useCatalog } from './useInventory';

export type OptionsById = ReadonlyMap<string, Option>;

// Shared by every screen, since there may be thousands.
const indexes = new WeakMap<Option[], OptionsById>();

export function useOptionsById(): OptionsById {
  const options = useCatalog('options');
  const byId = indexes.get(options) ?? new Map(options.map((one) => [one.id, one]));
  indexes.set(options, byId);
  return byId;
}

export function useOptions(kind: OptionKind): Option[] {
  const byId = useOptionsById();
  return useMemo(() => [...byId.values()].filter((option) => option.kind === kind), [byId, kind]);
}

/** By `labelKey`. */
export function useOptionsByLabel(kind: OptionKind): ReadonlyMap<string, Option> {
  const options = useOptions(kind);
  return useMemo(
    () => new Map(options.map((option) => [labelKey(option.label), option])),
    [options],
  );
}
