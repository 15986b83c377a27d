import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { problemOf, type Problem } from '@/core/problem';
import { useDataActions, type ImportPlan } from '@/hooks/useSettings';
import { useSubmit } from '@/hooks/useSubmit';
import { describeProblem } from '@/i18n/format';
import { AppText } from '@/ui/components/AppText';
import { Button } from '@/ui/components/Button';
import { Card } from '@/ui/components/Card';
import { showToast } from '@/ui/toasts';

import { ImportConfirmation, ImportRefusal } from './ImportDialogs';

type Work = 'export' | 'import';

export function BackupCard(): ReactElement {
  const { t } = useTranslation();
  const { exportBackup, planImport } = useDataActions();
  // One lock for both: a second share sheet or picker throws while one is open.
  const { submit, isBusy } = useSubmit();
  const [work, setWork] = useState<Work>();
  const [plan, setPlan] = useState<ImportPlan | null>(null);
  const [refusal, setRefusal] = useState<Problem>();

  const tasks: Record<Work, () => Promise<void>> = {
    // No "saved" message: the share sheet doesn't say whether the user cancelled.
    export: () =>
      exportBackup().catch((error: unknown) => {
        const cause = describeProblem(t, problemOf(error));
        showToast(t('settings.exportFailed', { cause }), 'danger');
      }),
    import: () => planImport().then(setPlan, (error: unknown) => setRefusal(problemOf(error))),
  };

  const button = (name: Work, busyLabel: string): ReactElement => (
    <Button
      kind="secondary"
      testID={`${name}-backup`}
      label={isBusy && work === name ? busyLabel : t(`settings.${name}`)}
      aria-busy={isBusy && work === name}
      disabled={isBusy}
      onPress={() =>
        submit(async () => {
          setWork(name);
          await tasks[name]();
          return 'stay';
        })
      }
    />
  );

  return (
    <>
      <Card title={t('settings.backup')}>
        <AppText size="detail" tone="secondary">
          {t('settings.backupHint')}
        </AppText>
        {button('export', t('settings.exporting'))}
        {button('import', t('settings.checking'))}
      </Card>
      {plan ? <ImportConfirmation plan={plan} onClosed={() => setPlan(null)} /> : null}
      {refusal ? <ImportRefusal problem={refusal} onClosed={() => setRefusal(undefined)} /> : null}
    </>
  );
}
