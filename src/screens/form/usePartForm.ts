import isEqual from 'lodash/isEqual';
import { useCallback, useRef, useState, type RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';

import { checkPartDraft, draftForNextPart, draftOf, EMPTY_PART_DRAFT } from '@/core/drafts';
import type { PartDraft } from '@/core/drafts';
import type { OptionKind, Part } from '@/core/types';
import { useLatest } from '@/hooks/useLatest';
import { usePartActions } from '@/hooks/usePartActions';
import { useSubmit, type Outcome } from '@/hooks/useSubmit';
import { describeProblem } from '@/i18n/format';
import { showToast } from '@/ui/toasts';

import { useNewOption, type NewOption } from './useNewOption';

const TEXT_FIELDS = ['name', 'quantity', 'note'] as const;
type TextField = (typeof TEXT_FIELDS)[number];

const DOUBLE_TAP_MS = 600;

interface PartFormState {
  draft: PartDraft;
  /** The props that tie an input to its field. */
  bind(field: TextField): {
    ref: RefObject<TextInput | null>;
    value: string;
    onChangeText(text: string): void;
    error?: string;
  };
  focus(field: TextField): void;
  newOption: NewOption;
  choose(kind: OptionKind, optionId: string | null): void;
  startOption(kind: OptionKind, label: string): void;
  saveOption(): void;
  save(then: 'leave' | 'next'): void;
  isDirty: boolean;
  isFinished: boolean;
}

/** `original` is the part to edit, or null to add one. */
export function usePartForm(original: Part | null): PartFormState {
  const { t } = useTranslation();
  const actions = usePartActions();
  const { submit } = useSubmit();
  const [baseline, setBaseline] = useState(original ? draftOf(original) : EMPTY_PART_DRAFT);
  const [draft, setDraft] = useState(baseline);
  const [hasTriedSave, setTriedSave] = useState(false);
  const [isFinished, setFinished] = useState(false);
  const lastSavedAt = useRef(-Infinity);
  const refs = {
    name: useRef<TextInput>(null),
    quantity: useRef<TextInput>(null),
    note: useRef<TextInput>(null),
  };

  const change = useCallback(
    (fields: Partial<PartDraft>) => setDraft((old) => ({ ...old, ...fields })),
    [],
  );
  const newOption = useNewOption(change);
  const { problems, input } = checkPartDraft(draft, original);
  const isDirty = newOption.hasText || !isEqual(draft, baseline);
  const focus = (field: TextField): void => refs[field].current?.focus();

  async function store(then: 'leave' | 'next'): Promise<Outcome> {
    // The second half of a double tap lands on the cleared form.
    if (!isDirty && performance.now() - lastSavedAt.current < DOUBLE_TAP_MS) {
      focus('name');
      return 'stay';
    }
    if (!input) {
      setTriedSave(true);
      focus(TEXT_FIELDS.find((field) => problems[field]) ?? 'name');
      return 'stay';
    }
    const chosen = newOption.hasText ? await newOption.commit() : {};
    if (!chosen) return 'stay';
    const { part, isDuplicate } = await actions.save({ ...input, ...chosen });
    if (isDuplicate) showToast(t('form.savedDuplicate'), 'warning');
    else showToast(t('form.saved', { name: part.name, quantity: part.quantity }));
    if (then === 'leave') {
      setFinished(true);
      return 'done';
    }
    const next = draftForNextPart({ ...draft, ...chosen });
    setBaseline(next);
    setDraft(next);
    setTriedSave(false);
    newOption.close();
    lastSavedAt.current = performance.now();
    focus('name');
    return 'stay';
  }

  return {
    draft,
    focus,
    newOption,
    isDirty,
    isFinished,
    bind(field) {
      const problem = problems[field];
      // A blank field or half of "1,200" is no mistake until Save. Too much text already is.
      const isShown = hasTriedSave || problem?.code === 'textTooLong';
      return {
        ref: refs[field],
        value: draft[field],
        onChangeText: (text) => change({ [field]: text }),
        error: isShown ? describeProblem(t, problem) : undefined,
      };
    },
    choose: useLatest((kind: OptionKind, optionId: string | null) => {
      if (newOption.editor?.kind === kind) newOption.close();
      change({ [`${kind}Id`]: optionId });
    }),
    startOption: useLatest((kind: OptionKind, label: string) =>
      submit(async () => {
        // A label left typed in the open editor is kept, not dropped.
        if (!newOption.hasText || (await newOption.commit())) newOption.open(kind, label);
        return 'stay';
      }),
    ),
    saveOption: () => submit(() => newOption.commit().then(() => 'stay')),
    save: (then) => submit(() => store(then)),
  };
}
