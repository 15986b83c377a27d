import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Encoding } from '@/core/csv/columns';
import { codeOf, problemOf, type Problem } from '@/core/problem';
import type { PickedFile } from '@/core/types';
import { csvWords, describeProblem } from '@/i18n/format';
import { CAN_SAVE_TO_FOLDER } from '@/services/files';
import type { OutgoingFile } from '@/services/outgoingFile';
import * as transfer from '@/services/transfer';
import type { BackupPreview, CsvPreview } from '@/services/transfer';
import { holdScreen } from '@/ui/screenHold';
import { sheetGone } from '@/ui/sheetGone';
import { dismissToast, showToast, shownFailure } from '@/ui/toasts';

import { useInventory } from './useInventory';

type Destination = 'share' | 'folder';

/** The user's own choice, which may have been wrong. */
export interface ChosenEncoding {
  name: Exclude<Encoding, 'utf-8'>;
  change(): void;
}

/** What the user has to read or decide before a transfer goes on. */
export type Question =
  | { kind: 'backup'; preview: BackupPreview }
  | { kind: 'csv'; preview: CsvPreview; encoding?: ChosenEncoding }
  | { kind: 'encoding'; failed?: ChosenEncoding['name']; choose(encoding: Encoding): void }
  | { kind: 'folder'; proceed(): void }
  | { kind: 'shortened'; keptPerPart: number; proceed(): void }
  | { kind: 'refused'; problem: Problem; encoding?: ChosenEncoding };

export interface Transfer {
  question?: Question;
  dismiss(): void;
  exportBackup(destination: Destination): void;
  /** Exports a backup by the way whose outcome this device reports. */
  backUp(): void;
  exportCsv(): void;
  importBackup(): void;
  importCsv(): void;
}

/** Exports and imports. Each holds the screen until it ends or has a question. */
export function useTransfer(): Transfer {
  const { t } = useTranslation();
  const inventory = useInventory();
  const { lookups } = inventory;
  const [question, ask] = useState<Question>();

  function exportFailed(error: unknown): void {
    const cause = describeProblem(t, problemOf(error));
    showToast({ message: t('transfer.exportFailed', { cause }), tone: 'danger' });
  }

  function exporting(task: () => Promise<void>): void {
    dismissToast(shownFailure());
    holdScreen(t('transfer.exporting'), task).catch(exportFailed);
  }

  function checking(task: () => Promise<void>): void {
    holdScreen(t('transfer.checking'), task).catch((error: unknown) =>
      ask({ kind: 'refused', problem: problemOf(error) }),
    );
  }

  const afterAnswer = (run: typeof checking, task: () => Promise<void>): void => {
    ask(undefined);
    run(() => sheetGone().then(task));
  };

  async function share(file: OutgoingFile, onKept?: () => void): Promise<void> {
    const { isKept } = await transfer.share(file);
    isKept.then((kept) => kept && onKept?.(), exportFailed);
  }

  async function deliverBackup(file: OutgoingFile, destination: Destination): Promise<void> {
    // The backup is out, even if a full disk has no room for its date.
    const record = (): Promise<void> => inventory.all.recordExport().catch(() => undefined);
    if (destination === 'share') return share(file, record);
    const name = await transfer.save(file);
    if (name === null) return;
    showToast({ message: t('transfer.savedAs', { name }) });
    await record();
  }

  async function makeBackup(destination: Destination): Promise<void> {
    const { keptPerPart, ...file } = await transfer.backupFile(lookups);
    const deliver = (): Promise<void> => deliverBackup(file, destination);
    if (keptPerPart === undefined) return deliver();
    ask({ kind: 'shortened', keptPerPart, proceed: () => afterAnswer(exporting, deliver) });
  }

  async function previewCsv(file: PickedFile, name: Encoding): Promise<void> {
    const choose = (next: Encoding): void => afterAnswer(checking, () => previewCsv(file, next));
    const change = (): void => afterAnswer(checking, async () => ask({ kind: 'encoding', choose }));
    const encoding = name === 'utf-8' ? undefined : { name, change };
    try {
      ask({ kind: 'csv', preview: await transfer.previewCsv(file, name, lookups), encoding });
    } catch (error) {
      if (codeOf(error) === 'csvEncoding')
        ask({ kind: 'encoding', failed: encoding?.name, choose });
      else ask({ kind: 'refused', problem: problemOf(error), encoding });
    }
  }

  return {
    question,
    dismiss: () => ask(undefined),
    exportBackup: (destination) => exporting(() => makeBackup(destination)),
    backUp: () =>
      CAN_SAVE_TO_FOLDER
        ? ask({ kind: 'folder', proceed: () => afterAnswer(exporting, () => makeBackup('folder')) })
        : exporting(() => makeBackup('share')),
    exportCsv: () => exporting(async () => share(await transfer.csvFile(lookups, csvWords(t)))),
    importBackup: () =>
      checking(async () => {
        const file = await transfer.pick();
        if (file) ask({ kind: 'backup', preview: await transfer.previewBackup(file, lookups) });
      }),
    importCsv: () =>
      checking(async () => {
        const file = await transfer.pick();
        if (file) await previewCsv(file, 'utf-8');
      }),
  };
}
