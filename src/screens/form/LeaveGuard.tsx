import { router, useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { interceptBrowserBack } from '@/ui/browserQuirks';

import { ConfirmDialog } from '../shared/ConfirmDialog';

interface Props {
  isDirty: boolean;
  /** Leaves the screen, without asking. */
  isFinished: boolean;
}

/** Asks before Cancel, a back button or the iOS swipe throws typed text away. */
export function LeaveGuard({ isDirty, isFinished }: Props): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blocked, setBlocked] = useState<NavigationAction>();
  const isGuarded = isDirty && !isFinished;

  usePreventRemove(isGuarded, ({ data }) => {
    Keyboard.dismiss();
    setBlocked(data.action);
  });

  useEffect(() => (isGuarded ? interceptBrowserBack(router.back) : undefined), [isGuarded]);

  // In an effect, so that the guard is down before the screen leaves.
  useEffect(() => {
    if (isFinished) router.back();
  }, [isFinished]);

  if (!blocked) return null;
  return (
    <ConfirmDialog
      title={t('form.discardTitle')}
      message={t('form.discardMessage')}
      confirmLabel={t('form.discard')}
      cancelLabel={t('form.keepEditing')}
      onConfirmed={() => navigation.dispatch(blocked)}
      onClosed={() => setBlocked(undefined)}
    />
  );
}
