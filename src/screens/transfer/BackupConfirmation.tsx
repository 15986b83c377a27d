import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useCatalog, useInventory } from '@/hooks/useInventory';
import { formatMoment } from '@/i18n/format';
import type { BackupPreview } from '@/services/transfer';
import { AppText, Overline } from '@/ui/components/AppText';
import { showToast } from '@/ui/toasts';

import { ConfirmDialog } from '../messages/ConfirmDialog';

function Entry({ title, text }: { title: string; text: string }): ReactElement {
  return (
    <View accessible>
      <Overline>{title}</Overline>
      <AppText size="detail" bold>
        {text}
      </AppText>
    </View>
  );
}

export function BackupConfirmation({
  preview,
  onClose,
}: {
  preview: BackupPreview;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const inventory = useInventory();
  const { backup, current, reconciledParts, newestChange } = preview;
  const { language } = backup.settings;
  const spoken = useCatalog('preferences').language;
  const isEmpty = current.parts + current.options === 0;
  const inFile = {
    parts: backup.parts.length,
    options: backup.options.length,
    movements: backup.movements.length,
  };
  return (
    <ConfirmDialog
      title={t(isEmpty ? 'transfer.restoreTitle' : 'transfer.replaceTitle')}
      message={isEmpty ? undefined : t('transfer.replaceMessage')}
      confirmLabel={t(isEmpty ? 'transfer.import' : 'transfer.replace')}
      isHarmless={isEmpty}
      onConfirm={() => inventory.all.importBackup(backup)}
      onConfirmed={() => showToast({ message: t('transfer.imported', { lng: language }) })}
      onClose={onClose}
    >
      <Entry title={t('transfer.file')} text={preview.fileName} />
      {newestChange ? (
        <Entry title={t('transfer.newestChange')} text={formatMoment(t, newestChange)} />
      ) : null}
      {isEmpty ? null : <Entry title={t('transfer.now')} text={t('transfer.counts', current)} />}
      <Entry title={t('transfer.inFile')} text={t('transfer.counts', inFile)} />
      {language === spoken ? null : (
        <AppText size="detail" tone="warning">
          {t('transfer.changesLanguage', { language: t(`settings.languages.${language}`) })}
        </AppText>
      )}
      {reconciledParts > 0 ? (
        <AppText size="detail" tone="warning">
          {t('transfer.reconciled', { count: reconciledParts })}
        </AppText>
      ) : null}
    </ConfirmDialog>
  );
}
