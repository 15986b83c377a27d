import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useSubmit } from '@/hooks/useSubmit';
import { AppText } from '@/ui/components/AppText';
import { Button } from '@/ui/components/Button';
import { Sheet } from '@/ui/components/Sheet';

interface Props {
  title: string;
  /** Stands over the message. */
  header?: ReactNode;
  message?: string;
  children?: ReactNode;
  /** The children scroll by themselves, and take the screen's height. */
  isList?: boolean;
  confirmLabel: string;
  cancelLabel?: string;
  /** Confirming loses nothing. */
  isHarmless?: boolean;
  canConfirm?: boolean;
  /** If this fails, the dialog stays open. */
  onConfirm?: () => Promise<void>;
  /** Runs after a confirmation, as the dialog closes. */
  onConfirmed?: () => void;
  onClose: () => void;
  onReady?: () => void;
}

export function ConfirmDialog({ canConfirm = true, ...props }: Props): ReactElement {
  const { t } = useTranslation();
  const { submit, isBusy } = useSubmit();
  const confirm = (): void =>
    submit(async () => {
      await props.onConfirm?.();
      props.onClose();
      props.onConfirmed?.();
    });

  return (
    <Sheet
      title={props.title}
      corner={null}
      header={props.header}
      isList={props.isList}
      height={props.isList ? 1 : undefined}
      isBusy={isBusy}
      hasTypedText={props.children !== undefined}
      onClose={props.onClose}
      onReady={props.onReady}
      actions={
        <>
          <Button
            kind="secondary"
            label={props.cancelLabel ?? t('common.cancel')}
            testID="dialog-cancel"
            disabled={isBusy}
            onPress={props.onClose}
          />
          <Button
            kind={props.isHarmless ? 'primary' : 'danger'}
            label={props.confirmLabel}
            testID="dialog-confirm"
            isBusy={isBusy}
            disabled={!canConfirm}
            onPress={confirm}
          />
        </>
      }
    >
      {props.message ? <AppText>{props.message}</AppText> : null}
      {props.children}
    </Sheet>
  );
}
