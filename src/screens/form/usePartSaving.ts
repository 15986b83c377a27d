import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { compareWithOwned, type Owned } from '@/core/owned';
import type { PartDraft, TypedInput } from '@/core/partDraft';
import { valueOrThrow } from '@/core/problem';
import type { Part } from '@/core/types';
import { useInventory } from '@/hooks/useInventory';
import { useOptionsById } from '@/hooks/useOptions';
import { useSubmit } from '@/hooks/useSubmit';
import { sheetGone } from '@/ui/sheetGone';

import { useStockToast } from '../stock/useStockToast';
import type { PartFormState } from './usePartDraft';

type Afterwards = 'leave' | 'next';

/** What the form held when Save was tapped. */
export interface Bag {
  draft: PartDraft;
  input: TypedInput;
  afterwards: Afterwards;
}

type Phase =
  | { is: 'typing' | 'finished' }
  | { is: 'saving'; bag: Bag }
  | { is: 'asking'; bag: Bag; owned: Owned }
  /** The bag isn't stored, and the form already holds the next. */
  | { is: 'unsaved'; bag: Bag };

export interface Saving {
  phase: Phase;
  /** Save & next has been used, and nothing has been entered since. */
  isBetweenBags: boolean;
  save(afterwards: Afterwards): void;
  /** Adds what the form holds to a part that it shows. */
  addToShown(part: Part): void;
  addToOwned(bag: Bag, part: Part): void;
  saveSeparate(bag: Bag, owned: Owned): void;
  saveUnlessOwned(bag: Bag): void;
  bringBack(bag: Bag): void;
  discard(): void;
}

export function usePartSaving(form: PartFormState, original?: Part): Saving {
  const { t } = useTranslation();
  const inventory = useInventory();
  const stockToast = useStockToast();
  const options = useOptionsById();
  const { submit } = useSubmit();
  const [phase, setPhase] = useState<Phase>({ is: 'typing' });
  const isBetweenBags = form.isInRun && !form.isDirty;

  function bringBack(bag: Bag): void {
    const isBack = bag.afterwards === 'leave' || form.bringBack(bag.draft);
    setPhase(isBack ? { is: 'typing' } : { is: 'unsaved', bag });
  }

  function attempt(bag: Bag, write: () => Promise<Phase>): void {
    if (phase.is === 'finished') return;
    submit(async () => {
      setPhase({ is: 'saving', bag });
      if (bag.afterwards === 'next') {
        form.makeWay(bag.draft);
        // A sheet takes the keyboard with it as it closes.
        if (phase.is !== 'typing') void sheetGone().then(() => form.focus('name'));
      }
      try {
        setPhase(await write());
      } catch (error) {
        bringBack(bag);
        throw error;
      }
    });
  }

  function storedIn(part: Part, { draft, afterwards }: Bag): Phase {
    if (afterwards === 'leave') return { is: 'finished' };
    form.goOnFrom(draft, part);
    return { is: 'typing' };
  }

  async function savePart(bag: Bag, owned: Owned): Promise<Phase> {
    const { part } = await inventory.savePart({ ...bag.input, unit: valueOrThrow(owned.unit) });
    const isTwin = original && owned.same.length > 0;
    const namesake = owned.mayBe.length > 0 ? owned.name : undefined;
    stockToast.tell(part, 'form.saved', {
      footnote: isTwin ? t('form.twin') : namesake && t(`form.namesake.${namesake}`),
      tone: isTwin ? 'warning' : undefined,
    });
    return storedIn(part, bag);
  }

  function questionOn(bag: Bag, owned: Owned): Phase | undefined {
    return !original && owned.mayBe.length > 0 ? { is: 'asking', bag, owned } : undefined;
  }

  function saveUnlessOwned(bag: Bag): void {
    attempt(bag, async () => {
      // A quick Save comes before the form has its answer.
      const namesakes = await inventory.lookups.findNamesakes(bag.input.name);
      const owned = compareWithOwned(bag.draft, namesakes, options, original);
      return questionOn(bag, owned) ?? savePart(bag, owned);
    });
  }

  function addToOwned(bag: Bag, part: Part): void {
    const { quantity, note } = bag.input;
    attempt(bag, async () => {
      if (quantity) {
        const change = await inventory.addToOwned(part.id, quantity, note);
        stockToast.confirm(change, { isForNextScreen: bag.afterwards === 'leave' });
      } else {
        stockToast.tell(part, 'form.keptOwned');
      }
      return storedIn(part, bag);
    });
  }

  return {
    phase,
    isBetweenBags,
    addToOwned,
    saveUnlessOwned,
    bringBack,
    saveSeparate: (bag, owned) => attempt(bag, () => savePart(bag, owned)),
    discard: () => setPhase({ is: 'typing' }),
    save(afterwards) {
      if (isBetweenBags)
        return afterwards === 'leave' ? setPhase({ is: 'finished' }) : form.focus('name');
      const input = form.checkOrFocus();
      if (!input) return;
      const bag = { draft: form.draft, input, afterwards };
      const question = questionOn(bag, form.owned);
      if (question) setPhase(question);
      else saveUnlessOwned(bag);
    },
    addToShown(part) {
      // No part is created, so it needs no unit, and a label that is only typed isn't stored.
      const input = form.checkOrFocus({ ...form.draft, typed: {}, unit: part.unit });
      const afterwards = form.isInRun ? 'next' : 'leave';
      if (input) addToOwned({ draft: form.draft, input, afterwards }, part);
    },
  };
}
