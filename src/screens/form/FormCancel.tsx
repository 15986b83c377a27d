// Cancel stands in the header, which leaves the bar over the keyboard to Save. The navigator draws
// it, since setting the header from the form would render every screen again as the form opens.
import { router } from 'expo-router';
import { useLayoutEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/ui/components/Button';
import { signal } from '@/ui/signal';
import { space } from '@/ui/theme';

const isDisabled = signal(false);
/** While it is set, the button reads Done and calls this. */
const finish = signal<(() => void) | undefined>(undefined);

export function useFormCancel(isBusy: boolean, onDone: (() => void) | undefined): void {
  useLayoutEffect(() => {
    isDisabled.set(isBusy);
    finish.set(onDone);
    return () => {
      isDisabled.set(false);
      finish.set(undefined);
    };
  }, [isBusy, onDone]);
}

export function FormCancel(): ReactElement {
  const { t } = useTranslation();
  const onDone = finish.useValue();
  return (
    <Button
      kind="plain"
      testID="form-cancel"
      label={t(onDone ? 'form.done' : 'common.cancel')}
      disabled={isDisabled.useValue()}
      onPress={onDone ?? (() => router.back())}
      style={styles.cancel}
    />
  );
}

const styles = StyleSheet.create({ cancel: { flexGrow: 0, paddingHorizontal: space.lg } });
