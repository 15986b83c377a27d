import { useDispatch } from 'react-redux';

import type { CheckedBackup } from '@/core/backup/check';
import type { Option, Preferences, RecordCounts } from '@/core/types';
import { useStorage } from '@/providers/StorageProvider';
import { chooseBackup, exportBackup, readBackup } from '@/services/backup';
import { removeCachedBackups } from '@/services/backupFiles';
import { dataLoaded, preferencesChanged } from '@/store/catalogSlice';
import { useAppSelector } from '@/store/store';

import { useReportFailedWrite } from './useSubmit';

export function usePreferences(): [Preferences, (changes: Partial<Preferences>) => void] {
  const { repository } = useStorage();
  const dispatch = useDispatch();
  const reportFailedWrite = useReportFailedWrite();
  return [
    useAppSelector((state) => state.catalog.preferences),
    (changes) => {
      repository
        .saveSettings(changes)
        .then(() => dispatch(preferencesChanged(changes)), reportFailedWrite);
    },
  ];
}

export interface ImportPlan extends CheckedBackup {
  current: RecordCounts;
}

interface DataActions {
  exportBackup(): Promise<void>;
  /** Asks for a file and checks it. Null when the user cancels. */
  planImport(): Promise<ImportPlan | null>;
  importBackup(plan: ImportPlan): Promise<void>;
  deleteAll(): Promise<void>;
}

export function useDataActions(): DataActions {
  const { repository, parts } = useStorage();
  const dispatch = useDispatch();

  // Given what was written, not read back: a failed read must not leave the old data on screen.
  function replaceData(options: Option[], preferences: Preferences): void {
    parts.forget();
    dispatch(
      dataLoaded({ options: [...options].sort((a, b) => a.sortIndex - b.sortIndex), preferences }),
    );
  }

  return {
    exportBackup: () => exportBackup(repository),
    async planImport() {
      const file = await chooseBackup();
      return file && { ...(await readBackup(file)), current: await repository.countRecords() };
    },
    async importBackup(plan) {
      await repository.importAll(plan);
      replaceData(plan.backup.options, plan.backup.settings);
    },
    async deleteAll() {
      replaceData([], await repository.deleteAll());
      // Should this fail, the next start removes them.
      await removeCachedBackups().catch(() => undefined);
    },
  };
}
