import { useCallback, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { directionOf, type Step } from '@/core/ledger';
import type { Part, PartInput } from '@/core/types';
import { useStorage } from '@/providers/StorageProvider';
import { arrivalChanged } from '@/store/listSlice';
import { announce } from '@/ui/announce';
import { tick } from '@/ui/haptics';

import { useReportFailedWrite } from './useSubmit';

export type TapHandler = (id: string, step: Step) => void;

export function useTap(): TapHandler {
  const { t } = useTranslation();
  const { parts } = useStorage();
  const reportFailedWrite = useReportFailedWrite();
  return useCallback(
    (id, step) => {
      const written = parts.tap(id, step)?.catch(reportFailedWrite);
      const live = parts.get(id);
      if (!written || !live) return;
      tick();
      announce(t('stock.changed', { quantity: live.quantity, name: live.stored.name }));
    },
    [parts, reportFailedWrite, t],
  );
}

interface PartActions {
  save(input: PartInput): Promise<{ part: Part; isDuplicate: boolean }>;
  adjust(id: string, delta: number, note: string | null): Promise<Part>;
  remove(id: string): Promise<void>;
}

export function usePartActions(): PartActions {
  const { repository, parts } = useStorage();
  const dispatch = useDispatch();
  return useMemo(
    () => ({
      async save(input) {
        // Asked first, so that a failed read can't make a stored part look unsaved.
        const isDuplicate = (await repository.findNamesakes(input.name, input.id)).count > 0;
        const part = await repository.savePart(input);
        parts.putSaved(part);
        if (!input.id) dispatch(arrivalChanged({ id: part.id, name: part.name, isDuplicate }));
        return { part, isDuplicate };
      },
      async adjust(id, delta, note) {
        const part = await repository.adjustQuantity(id, delta, directionOf(delta), note);
        parts.putSaved(part);
        return part;
      },
      async remove(id) {
        await repository.deletePart(id);
        dispatch(arrivalChanged(null));
      },
    }),
    [repository, parts, dispatch],
  );
}
