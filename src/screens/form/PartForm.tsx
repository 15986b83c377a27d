import { router } from 'expo-router';
import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { checkDraftQuantity } from '@/core/drafts';
import { OPTION_KINDS, type Part } from '@/core/types';
import { useStoredPart } from '@/hooks/usePart';
import { signed } from '@/i18n/format';
import { AppText } from '@/ui/components/AppText';
import { Button, ButtonRow } from '@/ui/components/Button';
import { Card } from '@/ui/components/Card';
import { Spinner } from '@/ui/components/EmptyView';
import { Field } from '@/ui/components/Field';
import { Page } from '@/ui/components/Page';

import { OptionFields } from '../shared/OptionFields';
import { ReadFailure } from '../shared/ReadFailure';
import { AttributeSelect } from './AttributeSelect';
import { LeaveGuard } from './LeaveGuard';
import { NamesakeNotice } from './NamesakeNotice';
import type { NewOption } from './useNewOption';
import { usePartForm } from './usePartForm';

function InlineOptionEditor(props: { option: NewOption; onSave: () => void }): ReactElement | null {
  const { t } = useTranslation();
  const { editor, labelRef, hexRef, change, close } = props.option;
  if (!editor) return null;
  return (
    <Card>
      <OptionFields
        {...editor}
        title={t(`option.new.${editor.kind}`)}
        labelRef={labelRef}
        hexRef={hexRef}
        onChange={change}
        onSubmit={props.onSave}
      />
      <ButtonRow>
        <Button kind="plain" label={t('common.cancel')} testID="option-cancel" onPress={close} />
        <Button
          kind="secondary"
          label={t('option.add')}
          testID="option-save"
          onPress={props.onSave}
        />
      </ButtonRow>
    </Card>
  );
}

/** What an edit of the quantity will log. */
function CorrectionHint({
  typed,
  original,
}: {
  typed: string;
  original: Part;
}): ReactElement | null {
  const { t } = useTranslation();
  const { value = original.quantity } = checkDraftQuantity(typed, original);
  if (value === original.quantity) return null;
  return (
    <AppText size="detail" tone="link" bold aria-live="polite">
      {t('form.correction', { delta: signed(value - original.quantity) })}
    </AppText>
  );
}

/** One form for adding (`original` is null) and for editing. */
export function PartForm({ original }: { original: Part | null }): ReactElement {
  const { t } = useTranslation();
  const form = usePartForm(original);
  const { draft, newOption } = form;
  return (
    <>
      <Page
        actions={
          <>
            <Button
              kind="plain"
              label={t('common.cancel')}
              testID="form-cancel"
              onPress={() => router.back()}
            />
            {original ? null : (
              <Button
                kind="secondary"
                label={t('form.saveNext')}
                testID="form-save-next"
                onPress={() => form.save('next')}
              />
            )}
            <Button
              label={t('common.save')}
              testID="form-save"
              onPress={() => form.save('leave')}
            />
          </>
        }
      >
        <Field
          {...form.bind('name')}
          testID="field-name"
          label={t('form.name')}
          placeholder={t('form.nameExample')}
          autoFocus={!original}
          autoComplete="off"
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.focus('quantity')}
        >
          {form.isFinished ? null : <NamesakeNotice name={draft.name} exceptId={original?.id} />}
        </Field>
        {OPTION_KINDS.map((kind) => (
          <Fragment key={kind}>
            <AttributeSelect
              kind={kind}
              optionId={draft[`${kind}Id`]}
              onChoose={form.choose}
              onAddNew={form.startOption}
            />
            {newOption.editor?.kind === kind ? (
              <InlineOptionEditor option={newOption} onSave={form.saveOption} />
            ) : null}
          </Fragment>
        ))}
        <Field
          {...form.bind('quantity')}
          testID="field-quantity"
          label={t('common.quantity')}
          placeholder={original ? undefined : '0'}
          inputMode="numeric"
          autoComplete="off"
          selectTextOnFocus
        >
          {original ? <CorrectionHint typed={draft.quantity} original={original} /> : null}
        </Field>
        <Field
          {...form.bind('note')}
          testID="field-note"
          label={t('common.optionalNote')}
          multiline
        />
      </Page>
      <LeaveGuard isDirty={form.isDirty} isFinished={form.isFinished} />
    </>
  );
}

export function EditPartScreen({ id }: { id: string }): ReactElement {
  const { t } = useTranslation();
  const { value: part, problem, retry } = useStoredPart(id);
  if (problem) return <ReadFailure problem={problem} onRetry={retry} />;
  return part ? (
    <PartForm key={part.id} original={part} />
  ) : (
    <Spinner label={t('common.loading')} />
  );
}
