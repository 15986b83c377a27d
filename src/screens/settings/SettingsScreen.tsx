import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LANGUAGES, SORTS, type Preferences, type RecordCounts } from '@/core/types';
import { useCatalog, useInventory } from '@/hooks/useInventory';
import { useLookup } from '@/hooks/useLookup';
import { useReport } from '@/hooks/useSubmit';
import { useTransfer } from '@/hooks/useTransfer';
import { formatMoment, withCommas } from '@/i18n/format';
import type { Lookups } from '@/repositories/repository';
import { installedVersion } from '@/services/device';
import { CAN_SAVE_TO_FOLDER } from '@/services/files';
import { ActionRow } from '@/ui/components/ActionRow';
import { AppText } from '@/ui/components/AppText';
import { Card } from '@/ui/components/Card';
import { ChipChoice } from '@/ui/components/Chip';
import { Fact } from '@/ui/components/Fact';
import { FieldScroller } from '@/ui/components/FieldScroller';
import { ToastHost } from '@/ui/components/ToastHost';

import { TransferDialog } from '../transfer/TransferDialog';
import { DeleteAllDialog } from './DeleteAllDialog';

const COUNTED = ['parts', 'options', 'movements'] as const;
const countRecords = (lookups: Lookups): Promise<RecordCounts> => lookups.countRecords();

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const inventory = useInventory();
  const report = useReport();
  const transfer = useTransfer();
  const preferences = useCatalog('preferences');
  const lastExportAt = useCatalog('lastExportAt');
  const { value: counts } = useLookup(countRecords);
  const [isDeleting, setDeleting] = useState(false);
  const save = (changes: Partial<Preferences>): void =>
    void report(() => inventory.savePreferences(changes));

  return (
    <>
      <FieldScroller>
        <Card title={t('settings.defaultSort')}>
          <ChipChoice
            testID="default-sort"
            label={t('settings.defaultSort')}
            values={SORTS}
            value={preferences.defaultSort}
            labelOf={(sort) => t(`sorts.${sort}`)}
            onChange={(defaultSort) => save({ defaultSort })}
          />
        </Card>
        <Card title={t('settings.language')}>
          <ChipChoice
            testID="language"
            label={t('settings.language')}
            values={LANGUAGES}
            value={preferences.language}
            labelOf={(language) => t(`settings.languages.${language}`)}
            onChange={(language) => save({ language })}
          />
        </Card>
        <Card title={t('settings.backup')}>
          <AppText size="detail" tone="secondary">
            {t('settings.backupHint')}
          </AppText>
          <Fact
            label={t('settings.lastExport')}
            value={lastExportAt ? formatMoment(t, lastExportAt) : t('settings.never')}
          />
          <ActionRow
            testID="export-backup"
            label={t('transfer.exportBackup')}
            hint={CAN_SAVE_TO_FOLDER ? t('transfer.shareHint') : undefined}
            onPress={() => transfer.exportBackup('share')}
          />
          {CAN_SAVE_TO_FOLDER ? (
            <ActionRow
              testID="save-backup"
              label={t('transfer.saveToFolder')}
              hint={t('transfer.folderHint')}
              onPress={() => transfer.exportBackup('folder')}
            />
          ) : null}
          <ActionRow
            testID="import-backup"
            label={t('transfer.importBackup')}
            onPress={transfer.importBackup}
          />
        </Card>
        <Card title={t('settings.spreadsheets')}>
          <ActionRow
            testID="import-csv"
            label={t('transfer.importCsv')}
            onPress={transfer.importCsv}
          />
          <ActionRow
            testID="export-csv"
            label={t('transfer.exportCsv')}
            onPress={transfer.exportCsv}
          />
        </Card>
        <Card title={t('settings.data')}>
          {COUNTED.map((records) => (
            <Fact
              key={records}
              label={t(`records.${records}`)}
              value={counts ? withCommas(counts[records]) : '–'}
            />
          ))}
          <ActionRow
            testID="delete-all"
            tone="danger"
            label={t('settings.deleteAll')}
            onPress={() => setDeleting(true)}
          />
        </Card>
        <Card>
          <Fact label={t('settings.version')} value={installedVersion()} />
        </Card>
      </FieldScroller>
      <ToastHost />
      <TransferDialog transfer={transfer} />
      {isDeleting ? <DeleteAllDialog onClose={() => setDeleting(false)} /> : null}
    </>
  );
}
