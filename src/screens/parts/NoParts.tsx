import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Transfer } from '@/hooks/useTransfer';
import { Button } from '@/ui/components/Button';
import { EmptyView } from '@/ui/components/EmptyView';
import { space } from '@/ui/theme';

export function NoParts({
  transfer,
  onAdd,
}: {
  transfer: Transfer;
  onAdd: () => void;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyView glyph="🧵" title={t('parts.empty')} message={t('parts.emptyHint')}>
      <Button label={t('parts.addFirst')} testID="add-part" onPress={onAdd} />
      <Button
        kind="quiet"
        label={t('transfer.importCsv')}
        testID="empty-import-csv"
        onPress={transfer.importCsv}
        style={{ marginTop: space.xl }}
      />
      <Button
        kind="quiet"
        label={t('transfer.restore')}
        testID="empty-restore"
        onPress={transfer.importBackup}
      />
    </EmptyView>
  );
}
