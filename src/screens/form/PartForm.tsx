import { router } from 'expo-router';
import { Fragment, type ComponentProps, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  checkDraftQuantity,
  draftOf,
  EMPTY_PART_DRAFT,
  chosenUnit,
  withChosenUnit,
  type PartDraft,
} from '@/core/partDraft';
import { isBlank } from '@/core/fields';
import { OPTION_KINDS, type Part, type Unit } from '@/core/types';
import { useLatest } from '@/hooks/useLatest';
import { Button } from '@/ui/components/Button';
import { Field } from '@/ui/components/Field';
import { Page } from '@/ui/components/Page';
import { AS_TYPED } from '@/ui/keyboard';
import { sheetGone } from '@/ui/sheetGone';

import { AttributeSelect } from './AttributeSelect';
import { EditedStock } from './EditedStock';
import { useFormCancel } from './FormCancel';
import { LeaveGuard } from './LeaveGuard';
import { NameHelp } from './NameHelp';
import { NamesakeNotice } from './NamesakeNotice';
import { NewOptionEditor } from './NewOptionEditor';
import { OwnedParts } from './OwnedParts';
import { OwnedQuestion } from './OwnedQuestion';
import { UnitButton } from './UnitButton';
import { UnsavedSheet } from './UnsavedSheet';
import { useAttributes } from './useAttributes';
import { usePartDraft } from './usePartDraft';
import { usePartSaving } from './usePartSaving';

interface Props {
  /** The part to edit. */
  original?: Part;
  /** The part whose name and options a new one starts from. */
  copied?: Part;
  /** The name that a new part starts with. */
  name?: string;
}

function firstDraft({ original, copied, name = '' }: Props): PartDraft {
  if (original) return draftOf(original);
  return copied ? { ...draftOf(copied), quantity: '', note: '' } : { ...EMPTY_PART_DRAFT, name };
}

// A new part shows in the list, even when the form was opened from the part that it copies.
const toList = (): void => router.dismissTo('/');
const goBack = (): void => router.back();

/** One form for adding and for editing. */
export function PartForm(props: Props): ReactElement {
  const { original, copied } = props;
  const { t } = useTranslation();
  const form = usePartDraft(firstDraft(props), original);
  const { draft, editor, owned } = form;
  const attributes = useAttributes(form);
  const saving = usePartSaving(form, original);
  const { phase } = saving;
  const isBusy = phase.is === 'saving';
  const leave = phase.is === 'finished' ? (copied ? toList : goBack) : undefined;
  const quantity = checkDraftQuantity(draft.quantity, original).value;
  const unit = owned.unit.value;

  function chooseUnit(chosen: Unit | null): void {
    form.update((old) => withChosenUnit(old, chosen, original));
    if (isBlank(draft.quantity)) void sheetGone().then(() => form.focus('quantity'));
  }

  const finish = useLatest(() => saving.save('leave'));
  useFormCancel(isBusy, saving.isBetweenBags ? finish : undefined);

  const saveButton = (afterwards: 'leave' | 'next'): Partial<ComponentProps<typeof Button>> => ({
    isBusy: isBusy && phase.bag.afterwards === afterwards,
    disabled: isBusy,
    onPress: () => saving.save(afterwards),
  });

  return (
    <>
      <Page
        actions={
          <>
            {original ? null : (
              <Button
                kind="secondary"
                label={t('form.saveNext')}
                testID="form-save-next"
                {...saveButton('next')}
              />
            )}
            <Button
              label={t('common.save')}
              testID="form-save"
              {...saveButton('leave')}
              style={styles.save}
            />
          </>
        }
      >
        <Field
          {...form.bind('name')}
          testID="field-name"
          label={t('fields.name')}
          placeholder={t('form.nameExample')}
          remark={
            // The part that was just saved is no namesake of the form that is leaving.
            leave ? null : <NamesakeNotice owned={owned} isEdit={original !== undefined} />
          }
          isRequired
          wraps
          keepsRoom
          autoFocus={!original && !copied}
          {...AS_TYPED}
          enterKeyHint="next"
          onSubmitEditing={() => form.focus('quantity')}
        >
          <NameHelp
            name={draft.name}
            isUnchanged={draft.name === original?.name}
            onPick={form.bind('name').onChangeText}
          />
        </Field>
        {OPTION_KINDS.map((kind) => (
          <Fragment key={kind}>
            <AttributeSelect
              kind={kind}
              optionId={draft[`${kind}Id`]}
              typed={draft.typed[kind]}
              isKept={draft.kept.includes(kind)}
              onChoose={attributes.choose}
              onCreate={attributes.create}
              onAddNew={attributes.startTyping}
            />
            {editor?.kind === kind && draft.typed[kind] ? (
              <NewOptionEditor
                editor={editor}
                draft={draft.typed[kind]}
                isBusy={attributes.isCreating}
                onChange={(typed) => attributes.type(kind, typed)}
                onCreate={(input) => attributes.create(kind, input)}
                onRefused={() => form.setEditor({ kind, showsProblems: true })}
                onCancel={() => attributes.cancelTyping(kind)}
              />
            ) : null}
          </Fragment>
        ))}
        <Field
          {...form.bind('quantity')}
          testID="field-quantity"
          label={t('fields.quantity')}
          placeholder={original ? undefined : '0'}
          inputMode="numeric"
          autoComplete="off"
          selectTextOnFocus
          beside={<UnitButton unit={unit} lastUnit={draft.lastUnit} onChange={chooseUnit} />}
        >
          {original ? (
            <EditedStock before={original} quantity={quantity} unit={unit ?? null} />
          ) : null}
          {leave ? null : (
            <OwnedParts
              owned={owned}
              amount={original ? 0 : (quantity ?? 0)}
              unit={chosenUnit(draft)}
              isBusy={isBusy}
              onAdd={saving.addToShown}
            />
          )}
        </Field>
        <Field
          {...form.bind('note')}
          testID="field-note"
          label={t('common.optionalNote')}
          multiline
        />
      </Page>
      {phase.is === 'asking' ? (
        <OwnedQuestion bag={phase.bag} owned={phase.owned} saving={saving} />
      ) : null}
      {phase.is === 'unsaved' ? <UnsavedSheet bag={phase.bag} saving={saving} /> : null}
      <LeaveGuard isDirty={form.isDirty || isBusy} isBusy={isBusy} leave={leave} />
    </>
  );
}

const styles = StyleSheet.create({
  save: { flexGrow: 8, minWidth: '52%' },
});
