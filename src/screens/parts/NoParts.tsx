import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Transfer } from '@/hooks/useTransfer';
import { Button } from '@/ui/components/Button';
import { EmptyView } from '@/ui/components/EmptyView';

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
        kind="plain"
        label={t('parts.setUpLists')}
        onPress={() => router.navigate('/lists')}
      />
      <Button
        kind="plain"
        label={t('transfer.importCsv')}
        testID="empty-import-csv"
        onPress={transfer.importCsv}
      />
      <Button
        kind="plain"
        label={t('transfer.restore')}
        testID="empty-restore"
        onPress={transfer.importBackup}
      />
    </EmptyView>
  );
}
