import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/ui/components/AppText';
import { Button } from '@/ui/components/Button';
import { Sheet } from '@/ui/components/Sheet';

import type { Bag, Saving } from './usePartSaving';

/** A bag that can't go back into the form. Only an answer closes this, or the bag would be lost. */
export function UnsavedSheet({ bag, saving }: { bag: Bag; saving: Saving }): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet
      title={t('form.unsavedTitle', { name: bag.input.name })}
      corner={null}
      onClose={() => undefined}
      actions={
        <>
          <Button
            kind="plainDanger"
            testID="dialog-cancel"
            label={t('form.discard')}
            onPress={saving.discard}
          />
          <Button
            testID="dialog-confirm"
            label={t('common.save')}
            onPress={() => saving.saveUnlessOwned(bag)}
          />
        </>
      }
    >
      <AppText>{t('form.unsavedMessage')}</AppText>
    </Sheet>
  );
}
