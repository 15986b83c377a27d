import { useCallback, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { problemOf } from '@/core/problem';
import { describeProblem } from '@/i18n/format';
import { swallowRepeatTap } from '@/ui/browserQuirks';
import { showToast } from '@/ui/toasts';

export function useReportFailedWrite(): (error: unknown) => void {
  const { t } = useTranslation();
  return useCallback(
    (error) =>
      showToast(t('common.notSaved', { cause: describeProblem(t, problemOf(error)) }), 'danger'),
    [t],
  );
}

/** 'done' when the screen is on its way out, so that nothing more may be submitted from it. */
export type Outcome = 'done' | 'stay';

/** Runs one task at a time, so a double tap saves once. A failure shows a toast. */
export function useSubmit(): {
  submit(task: () => Promise<Outcome>): void;
  isBusy: boolean;
} {
  const reportFailedWrite = useReportFailedWrite();
  // State alone is too late: both taps can arrive before the next render.
  const isLocked = useRef(false);
  const [isBusy, setBusy] = useState(false);

  const submit = useCallback(
    async (task: () => Promise<Outcome>) => {
      if (isLocked.current) return;
      isLocked.current = true;
      setBusy(true);
      swallowRepeatTap();
      if ((await task().catch(reportFailedWrite)) === 'done') return;
      isLocked.current = false;
      setBusy(false);
    },
    [reportFailedWrite],
  );
  return { submit, isBusy };
}
