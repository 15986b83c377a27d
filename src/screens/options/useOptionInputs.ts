import { useRef, type RefObject } from 'react';

import { checkOptionDraft, type OptionDraft } from '@/core/optionDraft';
import type { OptionInput, OptionKind } from '@/core/types';
import type { FieldHandle } from '@/ui/components/Field';

interface OptionInputs {
  labelRef: RefObject<FieldHandle | null>;
  hexRef: RefObject<FieldHandle | null>;
  /** Gives the draft as input, or null after moving the focus to its first problem. */
  checkOrFocus(draft: OptionDraft, kind: OptionKind): OptionInput | null;
}

/** What the owner of an `OptionFields` needs in order to save it. */
export function useOptionInputs(): OptionInputs {
  const labelRef = useRef<FieldHandle>(null);
  const hexRef = useRef<FieldHandle>(null);
  return {
    labelRef,
    hexRef,
    checkOrFocus(draft, kind) {
      const { problems, input } = checkOptionDraft(draft, kind);
      if (!input) (problems.label ? labelRef : hexRef).current?.focus();
      return input;
    },
  };
}
