import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Problem } from '@/core/problem';
import type { RecordCounts } from '@/core/types';
import { useDataActions, type ImportPlan } from '@/hooks/useSettings';
import { describeProblem } from '@/i18n/format';
import { AppText, Overline } from '@/ui/components/AppText';
import { Button } from '@/ui/components/Button';
import { Sheet, useSheet } from '@/ui/components/Sheet';
import { showToast } from '@/ui/toasts';

import { ConfirmDialog } from '../shared/ConfirmDialog';

function Counts({ title, counts }: { title: string; counts: RecordCounts }): ReactElement {
  const { t } = useTranslation();
  return (
    <View accessible>
      <Overline>{title}</Overline>
      <AppText size="detail" bold>
        {t('settings.counts', counts)}
      </AppText>
    </View>
  );
}

export function ImportConfirmation(props: {
  plan: ImportPlan;
  onClosed: () => void;
}): ReactElement {
  const { t, i18n } = useTranslation();
  const { importBackup } = useDataActions();
  const { backup, current, reconciledParts } = props.plan;
  const { parts, options, movements } = backup;
  return (
    <ConfirmDialog
      title={t('settings.importTitle')}
      message={t('settings.importMessage')}
      confirmLabel={t('settings.replace')}
      busyLabel={t('settings.importing')}
      onConfirm={() => importBackup(props.plan)}
      // The backup may have changed the language.
      onConfirmed={() => showToast(i18n.t('settings.imported'))}
      onClosed={props.onClosed}
    >
      <Counts title={t('settings.now')} counts={current} />
      <Counts
        title={t('settings.inFile')}
        counts={{ parts: parts.length, options: options.length, movements: movements.length }}
      />
      {reconciledParts > 0 ? (
        <AppText size="detail" tone="warning">
          {t('settings.reconciled', { count: reconciledParts })}
        </AppText>
      ) : null}
    </ConfirmDialog>
  );
}

/** Not a toast: the user needs time to read which record to mend. */
export function ImportRefusal(props: { problem: Problem; onClosed: () => void }): ReactElement {
  const { t } = useTranslation();
  const sheet = useSheet(props.onClosed);
  return (
    <Sheet
      control={sheet}
      title={t('settings.refusedTitle')}
      hasCloseButton={false}
      actions={
        <Button
          kind="secondary"
          label={t('common.close')}
          testID="dialog-cancel"
          onPress={() => sheet.close()}
        />
      }
    >
      <AppText testID="import-problem" role="alert">
        {describeProblem(t, props.problem)}
      </AppText>
      <AppText tone="secondary">{t('settings.unchanged')}</AppText>
    </Sheet>
  );
}
