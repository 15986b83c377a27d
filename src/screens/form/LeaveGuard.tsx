import { router, useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Alert, Platform } from 'react-native';

import { interceptBrowserBack } from '@/ui/browserBack';

import { ConfirmDialog } from '../messages/ConfirmDialog';

interface Props {
  isDirty: boolean;
  /** A save is under way, and it is too late to discard. */
  isBusy: boolean;
  /** Once given, it is called to leave the screen, without asking. */
  leave?: () => void;
}

/** Asks before Cancel, a back button or the iOS swipe throws typed text away. */
export function LeaveGuard({ isDirty, isBusy, leave }: Props): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blocked, setBlocked] = useState<NavigationAction>();
  const isGuarded = isDirty && !leave;

  usePreventRemove(isGuarded, ({ data }) => {
    if (isBusy) return;
    if (Platform.OS !== 'ios') return setBlocked(data.action);
    // iOS is still undoing the Back or the swipe, and would never show a sheet. An alert has a
    // window of its own.
    Alert.alert(t('form.discardTitle'), t('form.discardMessage'), [
      { text: t('form.keepEditing'), style: 'cancel' },
      {
        text: t('form.discard'),
        style: 'destructive',
        onPress: () => navigation.dispatch(data.action),
      },
    ]);
  });

  useEffect(() => (isGuarded ? interceptBrowserBack(router.back) : undefined), [isGuarded]);

  // In an effect, so that the guard is down before the screen leaves.
  useEffect(() => leave?.(), [leave]);

  if (!blocked) return null;
  return (
    <ConfirmDialog
      title={t('form.discardTitle')}
      message={t('form.discardMessage')}
      confirmLabel={t('form.discard')}
      cancelLabel={t('form.keepEditing')}
      onConfirmed={() => navigation.dispatch(blocked)}
      onClose={() => setBlocked(undefined)}
    />
  );
}
