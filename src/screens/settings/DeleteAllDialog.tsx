import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';

import { foldWidth } from '@/core/folding';
import { useDataActions } from '@/hooks/useSettings';
import { Field } from '@/ui/components/Field';
import { showToast } from '@/ui/toasts';

import { ConfirmDialog } from '../shared/ConfirmDialog';

export function DeleteAllDialog({ onClosed }: { onClosed: () => void }): ReactElement {
  const { t } = useTranslation();
  const { deleteAll } = useDataActions();
  const [typed, setTyped] = useState('');
  const field = useRef<TextInput>(null);
  return (
    <ConfirmDialog
      title={t('settings.deleteAllTitle')}
      message={t('settings.deleteAllMessage')}
      confirmLabel={t('common.delete')}
      busyLabel={t('settings.deleting')}
      canConfirm={foldWidth(typed).trim() === 'DELETE'}
      onConfirm={deleteAll}
      onConfirmed={() => showToast(t('settings.deletedAll'))}
      onClosed={onClosed}
      onShow={() => field.current?.focus()}
    >
      <Field
        ref={field}
        testID="delete-all-text"
        label={t('settings.typeDelete')}
        autoCapitalize="characters"
        autoCorrect={false}
        value={typed}
        onChangeText={setTyped}
      />
    </ConfirmDialog>
  );
}
