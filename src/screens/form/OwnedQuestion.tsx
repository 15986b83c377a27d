import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Owned } from '@/core/owned';
import { chosenUnit } from '@/core/partDraft';
import { AppText } from '@/ui/components/AppText';
import { Button } from '@/ui/components/Button';
import { Sheet } from '@/ui/components/Sheet';

import { OwnedParts } from './OwnedParts';
import type { Bag, Saving } from './usePartSaving';

interface Props {
  bag: Bag;
  owned: Owned;
  saving: Saving;
}

/** Two rows for one bag would each hold only some of its stock. */
export function OwnedQuestion({ bag, owned, saving }: Props): ReactElement {
  const { t } = useTranslation();
  const { quantity: amount = 0, note } = bag.input;
  return (
    <Sheet
      title={t(owned.same.length > 0 ? 'form.twinTitle' : 'form.mayBeTitle')}
      onClose={() => saving.bringBack(bag)}
      actions={
        <Button
          kind="secondary"
          testID="save-separate"
          label={t('form.saveSeparate')}
          onPress={() => saving.saveSeparate(bag, owned)}
        />
      }
    >
      <OwnedParts
        isAnswer
        owned={owned}
        amount={amount}
        unit={chosenUnit(bag.draft)}
        onAdd={(part) => saving.addToOwned(bag, part)}
      />
      {note && amount === 0 ? <AppText size="detail">{t('form.noteNotKept')}</AppText> : null}
    </Sheet>
  );
}
