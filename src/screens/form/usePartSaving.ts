import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Part } from '@/core/types';
import { useInventory } from '@/hooks/useInventory';
import { useSubmit } from '@/hooks/useSubmit';
import { showToast } from '@/ui/toasts';

import { useStockToast } from '../stock/useStockToast';
import { nameToWarnOf } from './useNamesakes';
import type { PartFormState } from './usePartDraft';

type Afterwards = 'leave' | 'next';

export interface Saving {
  /** Which button's save is under way. */
  busyWith?: Afterwards | 'addToOwned';
  /** Save & next has been used, and nothing has been entered since. */
  isBetweenBags: boolean;
  /** Set once the form has nothing left to do. */
  leave?: () => void;
  save(afterwards: Afterwards): void;
  addToOwned(part: Part, amount: number): void;
}

// A new part shows in the list, even when the form was opened from the part that it copies.
const toList = (): void => router.dismissTo('/');
const goBack = (): void => router.back();

export function usePartSaving(
  form: PartFormState,
  original: Part | undefined,
  isCopy: boolean,
): Saving {
  const { t } = useTranslation();
  const inventory = useInventory();
  const stockToast = useStockToast();
  const { submit, isBusy, attemptId } = useSubmit();
  const [task, setTask] = useState<Saving['busyWith']>();
  const [isInRun, setInRun] = useState(false);
  const [isFinished, setFinished] = useState(false);
  const isBetweenBags = isInRun && !form.isDirty;

  function store(
    name: Saving['busyWith'],
    afterwards: Afterwards,
    write: () => Promise<Part>,
  ): void {
    if (isFinished) return;
    submit(async () => {
      setTask(name);
      // At once: the next name may be typed while a slow write is still under way.
      if (afterwards === 'next') form.focus('name');
      const part = await write();
      if (afterwards === 'leave') return setFinished(true);
      form.startNext(form.draft, part);
      setInRun(true);
    });
  }

  return {
    busyWith: isBusy ? task : undefined,
    isBetweenBags,
    leave: isFinished ? (isCopy ? toList : goBack) : undefined,
    save(afterwards) {
      if (isBetweenBags) return afterwards === 'leave' ? setFinished(true) : form.focus('name');
      const input = form.checkOrFocus();
      if (!input) return;
      store(afterwards, afterwards, async () => {
        // Asked first, so that a failed read can't make a stored part look unsaved.
        const name = nameToWarnOf(input.name, original);
        const { count } = await inventory.lookups.findNamesakes({
          ...input,
          name,
          exceptId: input.id ?? attemptId,
          limit: 0,
        });
        const { part } = await inventory.savePart(input, attemptId);
        const saved = t('form.saved', { name: part.name, quantity: part.quantity });
        showToast(
          count > 0
            ? { message: `${saved}\n${t('form.duplicate')}`, tone: 'warning' }
            : { message: saved },
        );
        return part;
      });
    },
    addToOwned({ id }, amount) {
      // No part is created, so a label that is only typed is neither checked nor stored.
      const input = form.checkOrFocus({ ...form.draft, typed: {} });
      if (!input) return;
      store('addToOwned', isInRun ? 'next' : 'leave', async () => {
        const change = await inventory.addToOwned(id, amount, input.note, attemptId);
        stockToast.confirm(change, { isForNextScreen: !isInRun });
        return change.part;
      });
    },
  };
}
