import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { checkCombination, type PartWithHistory } from '@/core/combining';
import type { Part } from '@/core/types';
import { useInventory } from '@/hooks/useInventory';
import { describeProblem, excerpt, inStock, withUnit } from '@/i18n/format';
import { AppText } from '@/ui/components/AppText';
import { ChipChoice } from '@/ui/components/Chip';
import { Fact } from '@/ui/components/Fact';

import { ConfirmDialog } from '../messages/ConfirmDialog';
import { useStockToast } from '../stock/useStockToast';

interface Props {
  own: PartWithHistory;
  twins: [PartWithHistory, ...PartWithHistory[]];
  onClose: () => void;
}

export function CombineDialog({ own, twins, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const inventory = useInventory();
  const stockToast = useStockToast();
  const twinOf = (id: string): PartWithHistory =>
    twins.find(({ part }) => part.id === id) ?? twins[0];
  const [otherId, setOtherId] = useState(twins[0].part.id);
  const other = twinOf(otherId);
  const { value, problem } = checkCombination(own, other);
  const amount = (count: number): string => withUnit(t, count, own.part.unit);
  const describe = (part: Part): string =>
    [inStock(t, part), excerpt(part.note ?? '')].filter(Boolean).join(' · ');
  const [first, second] = [own.part.quantity, other.part.quantity];

  async function combine(): Promise<void> {
    const { part } = await inventory.combineParts(own.part.id, otherId);
    router.setParams({ id: part.id });
    stockToast.tell(part, 'combine.done');
  }

  return (
    <ConfirmDialog
      title={t('combine.title')}
      confirmLabel={t('combine.confirm')}
      canConfirm={!problem}
      onConfirm={combine}
      onClose={onClose}
    >
      <Fact label={t('combine.own')} value={describe(own.part)} />
      <Fact label={t('combine.other')} value={twins.length > 1 ? '' : describe(other.part)} />
      {twins.length > 1 ? (
        <ChipChoice
          testID="combine-with"
          label={t('combine.other')}
          values={twins.map(({ part }) => part.id)}
          value={otherId}
          labelOf={(id) => describe(twinOf(id).part)}
          onChange={setOtherId}
        />
      ) : null}
      <AppText size="heading" bold>
        {`${amount(first)} + ${amount(second)} = ${amount(first + second)}`}
      </AppText>
      <AppText tone={problem ? 'danger' : 'text'}>
        {problem
          ? describeProblem(t, problem)
          : t(value.kept === own.part ? 'combine.keepsOwn' : 'combine.keepsOther')}
      </AppText>
    </ConfirmDialog>
  );
}
