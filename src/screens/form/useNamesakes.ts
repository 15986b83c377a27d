import { useCallback, useState } from 'react';

import { unitOf, type PartDraft } from '@/core/drafts';
import { checkLabel, checkName } from '@/core/fields';
import { labelKey } from '@/core/folding';
import { hasSameName, isSameBag, type Identity } from '@/core/sameness';
import type { Option, OptionKind, Part } from '@/core/types';
import { useCatalog, useInventory } from '@/hooks/useInventory';
import { useLookup } from '@/hooks/useLookup';
import type { Lookups, NamesakeQuery, Namesakes } from '@/repositories/repository';

const FIRST = 3;
const PAGE = 30;
/** Stands for a label that no stored part can have yet. */
const NEW_LABEL = '(new)';

/** What the form has to say about the parts that are already owned. */
export interface Owned extends Pick<Namesakes, 'alike' | 'alikeCount'> {
  isNameTaken: boolean;
  /** An owned part that nothing would tell from this one. */
  twin?: Part;
}

export const NOTHING_OWNED: Owned = { isNameTaken: false, alike: [], alikeCount: 0 };

function identityOf(draft: PartDraft, options: Option[]): Identity {
  function idOf(kind: OptionKind): string | null {
    const label = checkLabel(draft.typed[kind]?.label ?? '').value;
    if (!label) return draft[`${kind}Id`];
    const key = labelKey(label);
    return options.find((one) => one.kind === kind && labelKey(one.label) === key)?.id ?? NEW_LABEL;
  }
  const name = checkName(draft.name).value ?? '';
  return {
    name,
    unit: unitOf(draft),
    categoryId: idOf('category'),
    colorId: idOf('color'),
    sizeId: idOf('size'),
  };
}

async function findOwned(lookups: Lookups, query: NamesakeQuery, original?: Part): Promise<Owned> {
  // An edit is told only of what it changes.
  if (query.name === '' || (original && isSameBag(query, original))) return NOTHING_OWNED;
  const { count, alike, alikeCount } = await lookups.findNamesakes(query);
  const twin = alike.find((part) => isSameBag(part, query));
  if (!original) return { isNameTaken: count > 0, twin, alike, alikeCount };
  const isNameTaken = twin !== undefined || (count > 0 && !hasSameName(query, original));
  return { isNameTaken, twin, alike: twin ? [twin] : [], alikeCount: twin ? 1 : 0 };
}

/** Gives a function that asks afresh, for a Save that comes before the form's own answer. */
export function useOwnedCheck(original?: Part): (draft: PartDraft) => Promise<Owned> {
  const { lookups } = useInventory();
  const options = useCatalog('options');
  return (draft) =>
    findOwned(
      lookups,
      { ...identityOf(draft, options), exceptId: original?.id, limit: 1 },
      original,
    );
}

/** What the crafter already owns under the draft's name. */
export function useNamesakes(draft: PartDraft, original?: Part): Owned & { showMore(): void } {
  const { name, unit, categoryId, colorId, sizeId } = identityOf(draft, useCatalog('options'));
  const [opened, setOpened] = useState({ name, limit: FIRST });
  const limit = opened.name === name ? opened.limit : FIRST;
  const asked = [name, unit, categoryId, colorId, sizeId].join('\n');

  const { value } = useLookup(
    useCallback(
      async (lookups: Lookups) => {
        const query = { name, unit, exceptId: original?.id, limit, categoryId, colorId, sizeId };
        return { ...(await findOwned(lookups, query, original)), asked };
      },
      [name, unit, limit, categoryId, colorId, sizeId, original, asked],
    ),
  );
  // The answer for the colour before must not be offered for this one.
  const owned = value?.asked === asked ? value : NOTHING_OWNED;
  return { ...owned, showMore: () => setOpened({ name, limit: limit + PAGE }) };
}
