import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useSubmit } from '@/hooks/useSubmit';
import { AppText } from '@/ui/components/AppText';
import { Button } from '@/ui/components/Button';
import { Sheet, useSheet } from '@/ui/components/Sheet';

interface Props {
  title: string;
  message: string;
  children?: ReactNode;
  confirmLabel: string;
  /** Replaces the label while `onConfirm` runs. */
  busyLabel?: string;
  cancelLabel?: string;
  canConfirm?: boolean;
  /** If this fails, the dialog stays open. */
  onConfirm?: () => Promise<void>;
  /** Runs after a confirmation, once the dialog has gone. */
  onConfirmed?: () => void;
  onClosed: () => void;
  onShow?: () => void;
}

/** Asks before something that can't be undone. */
export function ConfirmDialog({ canConfirm = true, ...props }: Props): ReactElement {
  const { t } = useTranslation();
  const sheet = useSheet(props.onClosed);
  const { submit, isBusy } = useSubmit();
  const confirm = (): void =>
    submit(async () => {
      await props.onConfirm?.();
      sheet.close(props.onConfirmed);
      return 'done';
    });
  // Once cancelled, a second tap on the way out must not confirm.
  const isSettled = isBusy || !sheet.isOpen;

  return (
    <Sheet
      control={sheet}
      title={props.title}
      hasCloseButton={false}
      isBusy={isBusy}
      onShow={props.onShow}
      actions={
        <>
          <Button
            kind="secondary"
            label={props.cancelLabel ?? t('common.cancel')}
            testID="dialog-cancel"
            disabled={isSettled}
            onPress={() => sheet.close()}
          />
          <Button
            kind="danger"
            label={(isBusy && props.busyLabel) || props.confirmLabel}
            testID="dialog-confirm"
            aria-busy={isBusy}
            disabled={isSettled || !canConfirm}
            onPress={confirm}
          />
        </>
      }
    >
      <AppText>{props.message}</AppText>
      {props.children}
    </Sheet>
  );
}
