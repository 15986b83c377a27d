import { memo, useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useLookup } from '@/hooks/useLookup';
import type { Lookups } from '@/repositories/repository';
import { AppText } from '@/ui/components/AppText';
import { Button } from '@/ui/components/Button';
import { Card } from '@/ui/components/Card';

import { CombineDialog } from './CombineDialog';

/** Shows while another part is the same, since neither row is then what is in the drawer. */
export const CombineOffer = memo(function CombineOffer({
  partId,
}: {
  partId: string;
}): ReactElement | null {
  const { t } = useTranslation();
  const [isAsking, setAsking] = useState(false);
  const { value: [own, twin, ...more] = [] } = useLookup(
    useCallback((lookups: Lookups) => lookups.findSameParts(partId), [partId]),
  );
  if (!own || !twin) return null;
  return (
    <Card>
      <AppText size="detail">{t('combine.offer', { count: more.length + 1 })}</AppText>
      <Button
        kind="secondary"
        testID="combine-part"
        label={t('combine.open')}
        onPress={() => setAsking(true)}
      />
      {isAsking ? (
        <CombineDialog own={own} twins={[twin, ...more]} onClose={() => setAsking(false)} />
      ) : null}
    </Card>
  );
});
