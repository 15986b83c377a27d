import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Owned } from '@/core/owned';
import { Live } from '@/ui/components/Live';

/** A shared name is ordinary. Only an edit that makes two parts the same is a warning. */
export function NamesakeNotice({
  owned,
  isEdit,
}: {
  owned: Owned;
  isEdit: boolean;
}): ReactElement | null {
  const { t } = useTranslation();
  const isWarning = isEdit && owned.same.length > 0;
  const text = isWarning ? t('form.twin') : owned.name && t(`form.namesake.${owned.name}`);
  if (!text) return null;
  return (
    <Live
      testID="duplicate-notice"
      size="caption"
      tone={isWarning ? 'warning' : 'secondary'}
      bold={isWarning}
      text={text}
      style={styles.notice}
    />
  );
}

const styles = StyleSheet.create({ notice: { maxWidth: '100%' } });
