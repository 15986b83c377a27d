import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';

import { plainCode } from '@/core/fields';
import { useDeleteAll } from '@/hooks/useDeleteAll';
import { Field } from '@/ui/components/Field';
import { showToast } from '@/ui/toasts';

import { ConfirmDialog } from '../messages/ConfirmDialog';

export function DeleteAllDialog({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const deleteAll = useDeleteAll();
  const [typed, setTyped] = useState('');
  const field = useRef<TextInput>(null);
  return (
    <ConfirmDialog
      title={t('settings.deleteAllTitle')}
      message={t('settings.deleteAllMessage')}
      confirmLabel={t('common.delete')}
      canConfirm={plainCode(typed) === 'DELETE'}
      onConfirm={deleteAll}
      onConfirmed={() => showToast({ message: t('settings.deletedAll') })}
      onClose={onClose}
      onReady={() => field.current?.focus()}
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
