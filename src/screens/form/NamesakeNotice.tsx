import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useOptionsById } from '@/hooks/useOptions';
import { useNamesakes } from '@/hooks/usePart';
import { announce } from '@/ui/announce';
import { AppText } from '@/ui/components/AppText';
import { Swatch } from '@/ui/components/Swatch';
import { corner, space, themedStyles } from '@/ui/theme';

import { describeAttributes, optionOf } from '../shared/attributes';

interface Props {
  name: string;
  exceptId?: string;
}

/** Shows what the crafter already owns under this name. It never blocks a save. */
export function NamesakeNotice({ name, exceptId }: Props): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const options = useOptionsById();
  const { parts = [], count = 0 } = useNamesakes(name, exceptId) ?? {};
  const hasAny = count > 0;

  useEffect(() => {
    if (hasAny) announce(t('form.duplicate'));
  }, [hasAny, t]);

  if (!hasAny) return null;
  return (
    <View testID="duplicate-notice" accessible style={styles.notice}>
      <AppText size="detail" tone="warning" bold>
        {t('form.duplicate')}
      </AppText>
      {parts.map((part) => (
        <View key={part.id} style={styles.part}>
          <Swatch hex={optionOf(options, part, 'color')?.hex} size={16} />
          <AppText size="detail" style={styles.words}>
            {[
              describeAttributes(t, options, part),
              t('stock.inStock', { quantity: part.quantity }),
            ].join(' · ')}
          </AppText>
        </View>
      ))}
      {count > parts.length ? (
        <AppText size="detail">{t('form.moreDuplicates', { more: count - parts.length })}</AppText>
      ) : null}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  notice: {
    gap: space.xs,
    padding: space.md,
    borderRadius: corner.md,
    backgroundColor: palette.warningTint,
  },
  part: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  words: { flex: 1 },
}));
