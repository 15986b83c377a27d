import { useCallback, useState } from 'react';

import type { PartDraft } from '@/core/drafts';
import { checkLabel, checkName } from '@/core/fields';
import { labelKey } from '@/core/folding';
import { nameKey } from '@/core/search/spelling';
import type { Attributes, OptionKind, Part } from '@/core/types';
import { useLookup } from '@/hooks/useLookup';
import { useOptionsByLabel } from '@/hooks/useOptions';
import type { Lookups } from '@/repositories/repository';

const FIRST = 3;
const PAGE = 30;
/** Stands for a label that no stored part can have yet. */
const NEW_LABEL = '(new)';

export interface Namesakes {
  /** Those most like the draft first. */
  parts: Part[];
  count: number;
  isExact(part: Part): boolean;
  showMore(): void;
}

function useChosenId(draft: PartDraft, kind: OptionKind): string | null {
  const byLabel = useOptionsByLabel(kind);
  const label = checkLabel(draft.typed[kind]?.label ?? '').value;
  return label ? (byLabel.get(labelKey(label))?.id ?? NEW_LABEL) : draft[`${kind}Id`];
}

/** The name to look for. An edit that leaves its name alone has nothing to be warned of. */
export function nameToWarnOf(typed: string, original?: Part): string {
  const name = checkName(typed).value ?? '';
  return original && nameKey(name) === nameKey(original.name) ? '' : name;
}

/** What the crafter already owns under the draft's name. */
export function useNamesakes(draft: PartDraft, original?: Part): Namesakes {
  const name = nameToWarnOf(draft.name, original);
  const categoryId = useChosenId(draft, 'category');
  const colorId = useChosenId(draft, 'color');
  const sizeId = useChosenId(draft, 'size');
  const [opened, setOpened] = useState({ name, limit: FIRST });
  const limit = opened.name === name ? opened.limit : FIRST;
  const exceptId = original?.id;

  const { value } = useLookup(
    useCallback(
      (lookups: Lookups) =>
        lookups.findNamesakes({ name, exceptId, limit, categoryId, colorId, sizeId }),
      [name, exceptId, limit, categoryId, colorId, sizeId],
    ),
  );
  // The answer for the name before must not be offered for this one.
  const isCurrent =
    name !== '' && value?.parts[0] && nameKey(value.parts[0].name) === nameKey(name);
  return {
    ...(isCurrent ? value : { parts: [], count: 0 }),
    isExact: (part: Attributes) =>
      part.categoryId === categoryId && part.colorId === colorId && part.sizeId === sizeId,
    showMore: () => setOpened({ name, limit: limit + PAGE }),
  };
}
