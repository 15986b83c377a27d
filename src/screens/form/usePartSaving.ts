import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { PartDraft } from '@/core/drafts';
import type { Part, PartInput } from '@/core/types';
import { useInventory } from '@/hooks/useInventory';
import { useSubmit } from '@/hooks/useSubmit';
import { withUnit } from '@/i18n/format';
import { sheetGone } from '@/ui/sheetGone';
import { showToast } from '@/ui/toasts';

import { useStockToast } from '../stock/useStockToast';
import { useOwnedCheck, type Owned } from './useNamesakes';
import type { PartFormState } from './usePartDraft';

type Afterwards = 'leave' | 'next';

/** What the form held when Save was tapped. */
export interface Bag {
  draft: PartDraft;
  input: PartInput;
  afterwards: Afterwards;
}

type Phase =
  | { is: 'typing' | 'finished' }
  | { is: 'saving'; bag: Bag }
  | { is: 'asking'; bag: Bag; twin: Part }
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
  saveSeparate(bag: Bag): void;
  saveUnlessOwned(bag: Bag): void;
  bringBack(bag: Bag): void;
  discard(): void;
}

export function usePartSaving(form: PartFormState, shown: Owned, original?: Part): Saving {
  const { t } = useTranslation();
  const inventory = useInventory();
  const stockToast = useStockToast();
  const checkOwned = useOwnedCheck(original);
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

  async function savePart(bag: Bag, { isNameTaken, twin }: Partial<Owned>): Promise<Phase> {
    const { part } = await inventory.savePart(bag.input);
    showToast({
      message: t('form.saved', {
        name: stockToast.titleOf(part),
        quantity: withUnit(t, part.quantity, part.unit),
      }),
      footnote: twin ? t('form.twin') : isNameTaken ? t('form.duplicate') : undefined,
      tone: twin && 'warning',
    });
    return storedIn(part, bag);
  }

  function saveUnlessOwned(bag: Bag): void {
    attempt(bag, async () => {
      // A quick Save comes before the form has its answer.
      const owned = await checkOwned(bag.draft);
      return owned.twin && !original
        ? { is: 'asking', bag, twin: owned.twin }
        : savePart(bag, owned);
    });
  }

  function addToOwned(bag: Bag, part: Part): void {
    const { quantity, note } = bag.input;
    attempt(bag, async () => {
      if (quantity) {
        const change = await inventory.addToOwned(part.id, quantity, note);
        stockToast.confirm(change, { isForNextScreen: bag.afterwards === 'leave' });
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
    saveSeparate: (bag) => attempt(bag, () => savePart(bag, { isNameTaken: true })),
    discard: () => setPhase({ is: 'typing' }),
    save(afterwards) {
      if (isBetweenBags)
        return afterwards === 'leave' ? setPhase({ is: 'finished' }) : form.focus('name');
      const input = form.checkOrFocus();
      if (!input) return;
      const bag = { draft: form.draft, input, afterwards };
      if (shown.twin && !original) setPhase({ is: 'asking', bag, twin: shown.twin });
      else saveUnlessOwned(bag);
    },
    addToShown(part) {
      // No part is created, so a label that is only typed is neither checked nor stored.
      const input = form.checkOrFocus({ ...form.draft, typed: {} });
      const afterwards = form.isInRun ? 'next' : 'leave';
      if (input) addToOwned({ draft: form.draft, input, afterwards }, part);
    },
  };
}
