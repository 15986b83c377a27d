import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/ui/components/AppText';
import { Button } from '@/ui/components/Button';
import { Sheet } from '@/ui/components/Sheet';

interface Props {
  title: string;
  cause: string;
  children: ReactNode;
  onClose: () => void;
}

/** Not a toast: the user needs time to read what to mend. */
export function ImportRefusal({ title, cause, children, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet
      title={title}
      corner={null}
      onClose={onClose}
      actions={
        <Button
          kind="secondary"
          label={t('common.close')}
          testID="dialog-cancel"
          onPress={onClose}
        />
      }
    >
      <AppText testID="import-problem" role="alert">
        {cause}
      </AppText>
      {children}
    </Sheet>
  );
}
