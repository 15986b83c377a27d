import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { plainCode } from '@/core/fields';
import { useInventory } from '@/hooks/useInventory';
import { removeCachedFiles } from '@/services/files';
import { AppText } from '@/ui/components/AppText';
import { Field, type FieldHandle } from '@/ui/components/Field';
import { showToast } from '@/ui/toasts';

import { ConfirmDialog } from '../messages/ConfirmDialog';

export function DeleteAllDialog({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const inventory = useInventory();
  const [typed, setTyped] = useState('');
  const field = useRef<FieldHandle>(null);

  async function deleteAll(): Promise<void> {
    await removeCachedFiles();
    await inventory.all.deleteAll();
    const { needsWipe } = inventory.watch.catalog.get();
    showToast(
      needsWipe
        ? { title: t('settings.deletedAll'), message: t('settings.wipeLater'), tone: 'warning' }
        : { message: t('settings.deletedAll') },
    );
  }

  return (
    <ConfirmDialog
      title={t('settings.deleteAllTitle')}
      message={t('settings.deleteAllMessage')}
      confirmLabel={t('common.delete')}
      canConfirm={plainCode(typed) === 'DELETE'}
      onConfirm={deleteAll}
      onClose={onClose}
      onReady={() => field.current?.focus()}
    >
      <AppText bold>{t('settings.typeDelete')}</AppText>
      <Field
        ref={field}
        testID="delete-all-text"
        label={t('settings.confirmation')}
        accessibilityHint={t('settings.typeDelete')}
        autoCapitalize="characters"
        autoCorrect={false}
        value={typed}
        onChangeText={setTyped}
      />
    </ConfirmDialog>
  );
}
