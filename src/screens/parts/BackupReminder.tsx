import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useInventory, useWatched } from '@/hooks/useInventory';
import { useReport } from '@/hooks/useSubmit';
import { AppText } from '@/ui/components/AppText';
import { GlyphButton } from '@/ui/components/Button';
import { Touchable } from '@/ui/components/Touchable';
import { cardStyle, corner, FLOATING_SHADOW, space, themedStyles } from '@/ui/theme';

export function BackupReminder({ onExport }: { onExport: () => void }): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const inventory = useInventory();
  const report = useReport();
  if (!useWatched(inventory.watch.isBackupDue)) return null;
  return (
    <View testID="backup-reminder" style={styles.line}>
      <Touchable testID="reminder-export" onPress={onExport} style={styles.offer}>
        <AppText size="caption" tone="secondary">
          {t('transfer.reminder')}{' '}
          <AppText size="caption" tone="link" bold>
            {t('transfer.export')}
          </AppText>
        </AppText>
      </Touchable>
      <GlyphButton
        glyph="✕"
        label={t('transfer.postpone')}
        testID="reminder-dismiss"
        onPress={() => void report(() => inventory.all.postponeBackup())}
      />
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  line: {
    ...cardStyle(palette, corner.md),
    flexDirection: 'row',
    boxShadow: FLOATING_SHADOW,
    pointerEvents: 'auto',
  },
  offer: { flex: 1, paddingLeft: space.sm, paddingVertical: space.xs },
}));
