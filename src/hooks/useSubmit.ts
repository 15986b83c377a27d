import { useCallback, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { isStorageFailure, problemOf } from '@/core/problem';
import { describeProblem } from '@/i18n/format';
import { dismissToast, showToast, shownFailure, withdrawNews } from '@/ui/toasts';

/** A write that fails shows a toast, and one that succeeds takes an earlier failure away. */
export function useReport(): (write: () => Promise<unknown>) => Promise<void> {
  const { t } = useTranslation();
  return useCallback(
    async (write) => {
      withdrawNews();
      // One that appears while this write is under way is about another, and stays.
      const earlier = shownFailure();
      try {
        await write();
        dismissToast(earlier);
      } catch (error) {
        const cause = describeProblem(t, problemOf(error));
        const message = isStorageFailure(error) ? t('common.notSaved', { cause }) : cause;
        showToast({ message, tone: 'danger' });
      }
    },
    [t],
  );
}

interface Submitter {
  submit(task: () => Promise<unknown>): void;
  isBusy: boolean;
}

/** Runs one write at a time, and reports it. */
export function useSubmit(): Submitter {
  const report = useReport();
  // State alone is too late: a key that repeats can arrive before the next render.
  const isLocked = useRef(false);
  const [isBusy, setBusy] = useState(false);

  const submit = useCallback(
    async (task: () => Promise<unknown>) => {
      if (isLocked.current) return;
      isLocked.current = true;
      setBusy(true);
      await report(task);
      isLocked.current = false;
      setBusy(false);
    },
    [report],
  );
  return { submit, isBusy };
}
