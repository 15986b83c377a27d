import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ENCODINGS } from '@/core/csv/columns';
import type { ChosenEncoding, Transfer } from '@/hooks/useTransfer';
import { describeProblem } from '@/i18n/format';
import { ActionRow } from '@/ui/components/ActionRow';
import { AppText } from '@/ui/components/AppText';
import { Button } from '@/ui/components/Button';

import { ConfirmDialog } from '../messages/ConfirmDialog';
import { BackupConfirmation } from './BackupConfirmation';
import { CsvConfirmation } from './CsvConfirmation';
import { ImportRefusal } from './ImportRefusal';

/** Puts a transfer's question to the user. */
export function TransferDialog({
  transfer: { question, dismiss },
}: {
  transfer: Transfer;
}): ReactElement | null {
  const { t } = useTranslation();
  const encodingRow = (encoding?: ChosenEncoding): ReactElement | undefined =>
    encoding && (
      <ActionRow
        testID="change-encoding"
        label={t('csv.encoding')}
        value={t(`csv.encodings.${encoding.name}`)}
        onPress={encoding.change}
      />
    );
  switch (question?.kind) {
    case undefined:
      return null;
    case 'backup':
      return <BackupConfirmation preview={question.preview} onClose={dismiss} />;
    case 'csv':
      return (
        <CsvConfirmation preview={question.preview} onClose={dismiss}>
          {encodingRow(question.encoding)}
        </CsvConfirmation>
      );
    case 'refused':
      return (
        <ImportRefusal
          title={t('transfer.refusedTitle')}
          cause={describeProblem(t, question.problem)}
          onClose={dismiss}
        >
          <AppText tone="secondary">{t('transfer.unchanged')}</AppText>
          {encodingRow(question.encoding)}
        </ImportRefusal>
      );
    case 'encoding':
      return (
        <ImportRefusal
          title={t('csv.encodingTitle')}
          cause={
            !question.failed
              ? t('problems.csvEncoding')
              : t('csv.wrongEncoding', { encoding: t(`csv.encodings.${question.failed}`) })
          }
          onClose={dismiss}
        >
          {ENCODINGS.map((encoding) => (
            <Button
              key={encoding}
              kind="tinted"
              testID={`encoding-${encoding}`}
              label={t(`csv.encodings.${encoding}`)}
              onPress={() => question.choose(encoding)}
            />
          ))}
        </ImportRefusal>
      );
    case 'folder':
      return (
        <ConfirmDialog
          isHarmless
          title={t('transfer.saveToFolder')}
          message={t('transfer.folderHint')}
          confirmLabel={t('transfer.chooseFolder')}
          onConfirmed={question.proceed}
          onClose={dismiss}
        />
      );
    case 'shortened':
      return (
        <ConfirmDialog
          isHarmless
          title={t('transfer.shortenedTitle')}
          message={t('transfer.shortenedMessage', { kept: question.keptPerPart })}
          confirmLabel={t('transfer.export')}
          onConfirmed={question.proceed}
          onClose={dismiss}
        />
      );
  }
}
