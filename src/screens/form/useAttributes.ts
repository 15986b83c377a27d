import { isBlank } from '@/core/fields';
import { EMPTY_OPTION_DRAFT, withLabel, type OptionDraft } from '@/core/optionDraft';
import { typedKinds, withChosenOption } from '@/core/partDraft';
import { OPTION_KINDS, type OptionInput, type OptionKind } from '@/core/types';
import { useInventory } from '@/hooks/useInventory';
import { useLatest } from '@/hooks/useLatest';
import { useSubmit } from '@/hooks/useSubmit';
import { sheetGone } from '@/ui/sheetGone';

import type { PartFormState } from './usePartDraft';

export interface AttributeActions {
  isCreating: boolean;
  choose(kind: OptionKind, optionId: string | null): void;
  /** Stores the option, or finds the one with its label, and chooses it. */
  create(kind: OptionKind, input: OptionInput): void;
  startTyping(kind: OptionKind, label: string): void;
  type(kind: OptionKind, draft: OptionDraft): void;
  cancelTyping(kind: OptionKind): void;
}

/** Choosing a category, colour and size. A label that is only typed waits for the part. */
export function useAttributes(form: PartFormState): AttributeActions {
  const inventory = useInventory();
  const { submit, isBusy } = useSubmit();

  const type: AttributeActions['type'] = (kind, option) =>
    form.update((old) => ({ ...old, typed: { ...old.typed, [kind]: option } }));

  function cancelTyping(kind: OptionKind): void {
    form.update((old) => ({ ...old, typed: { ...old.typed, [kind]: undefined } }));
    if (form.editor?.kind === kind) form.setEditor(undefined);
  }

  /** Once the last drop-down has a value, the next thing to do is to type. */
  const moveOn = useLatest((kind: OptionKind) => {
    const { draft, editor } = form;
    const later = OPTION_KINDS.slice(OPTION_KINDS.indexOf(kind) + 1);
    const isChosen = (one: OptionKind): boolean =>
      draft[`${one}Id`] !== null || typedKinds(draft).includes(one);
    if (editor || form.isTyping() || isBlank(draft.name) || !later.every(isChosen)) return;
    if (isBlank(draft.quantity)) form.focus('quantity');
  });

  const choose = useLatest((kind: OptionKind, optionId: string | null) => {
    cancelTyping(kind);
    form.update((old) => withChosenOption(old, kind, optionId));
    void sheetGone().then(() => moveOn(kind));
  });

  return {
    isCreating: isBusy,
    choose,
    type,
    cancelTyping,
    create: useLatest((kind: OptionKind, input: OptionInput) => {
      // Typed meanwhile, so that a Save which overtakes the write, or follows its failure, has it.
      type(kind, { label: input.label, hex: input.hex ?? '' });
      submit(async () => choose(kind, (await inventory.options.ensure(kind, input)).id));
    }),
    startTyping: useLatest((kind: OptionKind, label: string) => {
      const typed = form.draft.typed[kind] ?? EMPTY_OPTION_DRAFT;
      type(kind, withLabel(typed, kind, label || typed.label));
      form.setEditor({ kind, showsProblems: false });
    }),
  };
}
