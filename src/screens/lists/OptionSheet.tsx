import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { problemOf, type Problem } from '@/core/problem';
import type { Option, OptionKind } from '@/core/types';
import { useOptionActions } from '@/hooks/useOptions';
import { useSubmit, type Outcome } from '@/hooks/useSubmit';
import { Button } from '@/ui/components/Button';
import { Sheet, useSheet } from '@/ui/components/Sheet';

import { OptionFields } from '../shared/OptionFields';
import { useOptionInputs } from '../shared/useOptionInputs';

interface Props {
  kind: OptionKind;
  /** The option to rename. Without one, the sheet adds an option. */
  option?: Option;
  onClosed: () => void;
}

export function OptionSheet({ kind, option, onClosed }: Props): ReactElement {
  const { t } = useTranslation();
  const sheet = useSheet(onClosed);
  const { submit } = useSubmit();
  const { create, update } = useOptionActions();
  const [initial] = useState({ label: option?.label ?? '', hex: option?.hex ?? '' });
  const [draft, setDraft] = useState(initial);
  const [hasTriedSave, setTriedSave] = useState(false);
  const [taken, setTaken] = useState<Problem>();
  const { labelRef, hexRef, checkOrFocus } = useOptionInputs();

  async function save(): Promise<Outcome> {
    setTriedSave(true);
    const input = checkOrFocus(draft, kind);
    if (!input) return 'stay';
    try {
      await (option ? update(option.id, input) : create(kind, input));
    } catch (error) {
      if (problemOf(error).code !== 'labelTaken') throw error;
      setTaken(problemOf(error));
      labelRef.current?.focus();
      return 'stay';
    }
    sheet.close();
    return 'done';
  }

  return (
    <Sheet
      control={sheet}
      title={option ? t('lists.renameTitle') : t(`option.new.${kind}`)}
      hasCloseButton={false}
      hasTypedText={draft !== initial}
      onShow={() => labelRef.current?.focus()}
      actions={
        <>
          <Button
            kind="secondary"
            label={t('common.cancel')}
            testID="dialog-cancel"
            onPress={() => sheet.close()}
          />
          <Button label={t('common.save')} testID="option-save" onPress={() => submit(save)} />
        </>
      }
    >
      <OptionFields
        kind={kind}
        title={t('option.label')}
        draft={draft}
        showsProblems={hasTriedSave}
        labelProblem={taken}
        labelRef={labelRef}
        hexRef={hexRef}
        onChange={(next) => {
          setDraft(next);
          setTaken(undefined);
        }}
        onSubmit={() => submit(save)}
      />
    </Sheet>
  );
}
