import { useEffect, useState, type RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';

import type { OptionDraft } from '@/core/drafts';
import { isBlank } from '@/core/fields';
import type { Attributes, OptionKind } from '@/core/types';
import { useOptionActions } from '@/hooks/useOptions';
import { nextPaint } from '@/ui/nextPaint';
import { showToast } from '@/ui/toasts';

import { useOptionInputs } from '../shared/useOptionInputs';

interface Editor {
  kind: OptionKind;
  draft: OptionDraft;
  showsProblems: boolean;
}

export interface NewOption {
  editor?: Editor;
  /** Whether closing the editor would lose something. */
  hasText: boolean;
  labelRef: RefObject<TextInput | null>;
  hexRef: RefObject<TextInput | null>;
  open(kind: OptionKind, label: string): void;
  change(draft: OptionDraft): void;
  close(): void;
  /** Creates or finds the option, and selects it. Null when the editor has a problem to show. */
  commit(): Promise<Partial<Attributes> | null>;
}

/** The one option that is being added in place. */
export function useNewOption(select: (chosen: Partial<Attributes>) => void): NewOption {
  const { t } = useTranslation();
  const { findOrCreate } = useOptionActions();
  const [editor, setEditor] = useState<Editor>();
  const { labelRef, hexRef, checkOrFocus } = useOptionInputs();

  const openKind = editor?.kind;
  useEffect(() => {
    // Not autoFocus: the closing drop-down would take the focus back.
    if (openKind) void nextPaint().then(() => labelRef.current?.focus());
  }, [openKind, labelRef]);

  return {
    editor,
    hasText: editor !== undefined && !isBlank(editor.draft.label + editor.draft.hex),
    labelRef,
    hexRef,
    open: (kind, label) => setEditor({ kind, draft: { label, hex: '' }, showsProblems: false }),
    change: (draft) => setEditor((old) => old && { ...old, draft }),
    close: () => setEditor(undefined),
    async commit() {
      if (!editor) return {};
      const input = checkOrFocus(editor.draft, editor.kind);
      if (!input) {
        setEditor({ ...editor, showsProblems: true });
        return null;
      }
      const { option, existed } = await findOrCreate(editor.kind, input);
      if (existed) showToast(t('form.optionExists', { label: option.label }));
      const chosen = { [`${editor.kind}Id`]: option.id };
      select(chosen);
      setEditor(undefined);
      return chosen;
    },
  };
}
