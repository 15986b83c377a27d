import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Part } from '@/core/types';
import { useOptionsById } from '@/hooks/useOptions';
import { AppText } from '@/ui/components/AppText';
import { Swatch } from '@/ui/components/Swatch';
import { space } from '@/ui/theme';

import { describeAttributes, optionOf } from './attributes';

/** Says which bag a name stands for: crafters own twenty parts called 丸カン. */
export function PartLabels({ part }: { part: Part }): ReactElement {
  const { t } = useTranslation();
  const options = useOptionsById();
  return (
    <>
      <View testID="bag" style={styles.bag}>
        <Swatch hex={optionOf(options, part, 'color')?.hex} size={20} />
        <AppText size="detail" style={styles.words}>
          {describeAttributes(t, options, part).join(' · ')}
        </AppText>
      </View>
      {part.note ? (
        <AppText testID="bag-note" size="detail" tone="secondary" numberOfLines={2}>
          {part.note}
        </AppText>
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({
  bag: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  words: { flex: 1 },
});
