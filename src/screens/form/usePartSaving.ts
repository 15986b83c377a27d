import { router } from 'expo-router';
import memoize from 'lodash/memoize';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Part, PartInput } from '@/core/types';
import { useInventory } from '@/hooks/useInventory';
import { useSubmit } from '@/hooks/useSubmit';
import { withUnit } from '@/i18n/format';
import { environment } from '@/services/device';
import { sheetGone } from '@/ui/sheetGone';
import { showToast } from '@/ui/toasts';

import { useStockToast } from '../stock/useStockToast';
import { useOwnedCheck, type Owned } from './useNamesakes';
import type { PartFormState } from './usePartDraft';

type Afterwards = 'leave' | 'next';

/** Save has met a part that is the same bag. */
export interface TwinQuestion {
  twin: Part;
  amount: number;
  hasNote: boolean;
  addToOwned(): void;
  saveSeparate(): void;
  close(): void;
}

export interface Saving {
  /** Which button's save is under way. */
  busyWith?: Afterwards | 'addToOwned';
  /** The id that the form's part has, or will have. */
  partId: string;
  /** Save & next has been used, and nothing has been entered since. */
  isBetweenBags: boolean;
  question?: TwinQuestion;
  /** Set once the form has nothing left to do. */
  leave?: () => void;
  save(afterwards: Afterwards): void;
  addToOwned(part: Part): void;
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
  const checkOwned = useOwnedCheck(form.draft, original);
  const { submit, isBusy, attemptId } = useSubmit();
  // Adding the bag to another part is another change, and no second try of this one.
  const [idFor] = useState(() =>
    memoize<(attempt: string) => string>(() => environment.makeUuid()),
  );
  const [task, setTask] = useState<Saving['busyWith']>();
  const [asked, setAsked] = useState<{ twin: Part; input: PartInput; afterwards: Afterwards }>();
  const [isInRun, setInRun] = useState(false);
  const [isFinished, setFinished] = useState(false);
  const isBetweenBags = isInRun && !form.isDirty;
  const partId = original?.id ?? attemptId;

  /** `write` gives nothing when it has a question instead, and then the form keeps its values. */
  function store(
    name: Saving['busyWith'],
    afterwards: Afterwards,
    write: (goesOn: boolean) => Promise<Part | undefined>,
  ): void {
    if (isFinished) return;
    submit(async () => {
      setTask(name);
      setAsked(undefined);
      const goesOn = afterwards === 'next' || form.hasNextWaiting;
      if (!goesOn) return setFinished((await write(false)) !== undefined);
      // The question takes the keyboard with it as it closes.
      if (asked) void sheetGone().then(() => form.focus('name'));
      if (await form.startNext(write(true))) setInRun(true);
    });
  }

  async function savePart(input: PartInput, { isNameTaken, twin }: Partial<Owned>): Promise<Part> {
    const { part } = await inventory.savePart(input, attemptId);
    showToast({
      message: t('form.saved', {
        name: stockToast.titleOf(part),
        quantity: withUnit(t, part.quantity, part.unit),
      }),
      footnote: twin ? t('form.twin') : isNameTaken ? t('form.duplicate') : undefined,
      tone: twin && 'warning',
    });
    return part;
  }

  function addToOwned(part: Part, { quantity, note }: PartInput, afterwards: Afterwards): void {
    store('addToOwned', afterwards, async (goesOn) => {
      if (!quantity) return part;
      const change = await inventory.addToOwned(
        part.id,
        quantity,
        note,
        idFor(attemptId + part.id),
      );
      stockToast.confirm(change, { isForNextScreen: !goesOn });
      return change.part;
    });
  }

  return {
    busyWith: isBusy ? task : undefined,
    partId,
    isBetweenBags,
    leave: isFinished ? (isCopy ? toList : goBack) : undefined,
    question: asked && {
      twin: asked.twin,
      amount: asked.input.quantity ?? 0,
      hasNote: Boolean(asked.input.note),
      addToOwned: () => addToOwned(asked.twin, asked.input, asked.afterwards),
      saveSeparate: () =>
        store(asked.afterwards, asked.afterwards, () =>
          savePart(asked.input, { isNameTaken: true }),
        ),
      close: () => setAsked(undefined),
    },
    save(afterwards) {
      if (isBetweenBags) return afterwards === 'leave' ? setFinished(true) : form.focus('name');
      const input = form.checkOrFocus();
      if (!input) return;
      store(afterwards, afterwards, async () => {
        const owned = await checkOwned(partId);
        if (original || !owned.twin) return savePart(input, owned);
        setAsked({ twin: owned.twin, input, afterwards });
      });
    },
    addToOwned(part) {
      // No part is created, so a label that is only typed is neither checked nor stored.
      const input = form.checkOrFocus({ ...form.draft, typed: {} });
      if (input) addToOwned(part, input, isInRun ? 'next' : 'leave');
    },
  };
}
