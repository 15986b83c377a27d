import isEqual from 'lodash/isEqual';
import { useEffectEvent, useLayoutEffect, useRef, useState, type RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { compareWithOwned, type Owned } from '@/core/owned';
import {
  checkPartDraft,
  draftForNextPart,
  typedKinds,
  afterStoring,
  type PartDraft,
  type TypedInput,
} from '@/core/partDraft';
import type { Part } from '@/core/types';
import { useLatest } from '@/hooks/useLatest';
import { useOptionsById } from '@/hooks/useOptions';
import { describeProblem } from '@/i18n/format';
import type { FieldHandle } from '@/ui/components/Field';

import type { OpenEditor } from './NewOptionEditor';
import { useNamesakes } from './useNamesakes';

const TEXT_FIELDS = ['name', 'quantity', 'note'] as const;
type TypedField = (typeof TEXT_FIELDS)[number];

export interface PartFormState {
  draft: PartDraft;
  /** What is owned under its name, as far as that has been read. */
  owned: Owned;
  isDirty: boolean;
  /** A bag has been stored with Save & next. */
  isInRun: boolean;
  editor?: OpenEditor;
  update(change: (draft: PartDraft) => PartDraft): void;
  setEditor(editor: OpenEditor | undefined): void;
  /** The props that tie an input to its field. */
  bind(field: TypedField): {
    ref: RefObject<FieldHandle | null>;
    value: string;
    onChangeText(text: string): void;
    onFocus(): void;
    error?: string;
  };
  focus(field: TypedField): void;
  isTyping(): boolean;
  /** The draft as input, or null after showing its problems and moving the focus to the first. */
  checkOrFocus(draft?: PartDraft): TypedInput | null;
  /** Clears a bag away before it is written, since the next may be typed meanwhile. */
  makeWay(bag: PartDraft): void;
  /** The bag that made way is now in this part. */
  goOnFrom(bag: PartDraft, part: Part): void;
  /** Shows a bag again. False if the next one has been begun, which then stays. */
  bringBack(bag: PartDraft): boolean;
}

/** Choosing a value again is no change. */
const valuesOf = (draft: PartDraft): PartDraft => ({
  ...draft,
  unit: draft.unit ?? null,
  typed: {},
  kept: [],
});

/** What is typed into the part form. `original` is the part that is being edited. */
export function usePartDraft(first: PartDraft, original?: Part): PartFormState {
  const { t } = useTranslation();
  const [baseline, setBaseline] = useState(first);
  const [draft, setDraft] = useState(first);
  const [editor, setEditor] = useState<OpenEditor>();
  const [hasTriedSave, setTriedSave] = useState(false);
  // The stock can change under an open form. A field that wasn't typed in follows it.
  if (original && first.quantity !== baseline.quantity) {
    const { quantity } = first;
    setBaseline({ ...baseline, quantity });
    if (draft.quantity === baseline.quantity) setDraft({ ...draft, quantity });
  }
  const refs = {
    name: useRef<FieldHandle>(null),
    quantity: useRef<FieldHandle>(null),
    note: useRef<FieldHandle>(null),
  };
  const namesakes = useNamesakes(draft.name);
  const owned = compareWithOwned(draft, namesakes ?? [], useOptionsById(), original);
  const { problems } = checkPartDraft(draft, original, namesakes);
  const focus = (field: TypedField): void => refs[field].current?.focus();

  // iOS sends Note's pending autocorrection as it loses the focus, which would undo the clearing.
  const isNoteLeft = useRef(false);
  const [bagsCleared, setBagsCleared] = useState(0);
  const focusName = useEffectEvent(() => focus('name'));
  useLayoutEffect(() => {
    if (bagsCleared > 0) focusName();
  }, [bagsCleared]);

  return {
    draft,
    owned,
    editor,
    setEditor,
    focus,
    isDirty: typedKinds(draft).length > 0 || !isEqual(valuesOf(draft), valuesOf(baseline)),
    isInRun: baseline.kept.length > 0,
    update: setDraft,
    isTyping: () => TEXT_FIELDS.some((field) => refs[field].current?.isFocused()),
    bind(field) {
      const problem = problems[field];
      // A blank field or half of "1,200" is no mistake until Save. Too much text already is.
      const isShown = hasTriedSave || problem?.code === 'textTooLong';
      return {
        ref: refs[field],
        value: draft[field],
        onChangeText(text) {
          if (field === 'note' && isNoteLeft.current) return;
          isNoteLeft.current = false;
          setDraft((old) => ({ ...old, [field]: text }));
        },
        onFocus() {
          if (field === 'note') isNoteLeft.current = false;
        },
        error: isShown ? describeProblem(t, problem) : undefined,
      };
    },
    checkOrFocus(checked = draft) {
      const { input, faultyKind, problems: found } = checkPartDraft(checked, original, namesakes);
      if (input) return input;
      setTriedSave(true);
      const field = TEXT_FIELDS.find((name) => found[name]);
      if (field) focus(field);
      else if (faultyKind) setEditor({ kind: faultyKind, showsProblems: true });
      return null;
    },
    makeWay(bag) {
      if (draft !== bag) return;
      setDraft(draftForNextPart(bag));
      setTriedSave(false);
      setEditor(undefined);
      setBagsCleared(bagsCleared + 1);
      isNoteLeft.current = true;
    },
    goOnFrom(bag, part) {
      setBaseline(afterStoring(draftForNextPart(bag), bag, part));
      setDraft((now) => afterStoring(now, bag, part));
    },
    bringBack: useLatest((bag: PartDraft) => {
      // Keys that are meant for the next bag would land in the name that comes back.
      Keyboard.dismiss();
      const isFree = draft === bag || isEqual(draft, draftForNextPart(bag));
      if (isFree) setDraft(bag);
      return isFree;
    }),
  };
}
