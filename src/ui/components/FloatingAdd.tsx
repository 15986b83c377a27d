import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { corner, FLOATING_SHADOW, space } from '../theme';
import { Button } from './Button';
import type { TouchableProps } from './Touchable';

/** The bottom left corner, because every row has its buttons on the right. */
export function FloatingAdd(props: TouchableProps): ReactElement {
  const { t } = useTranslation();
  return <Button {...props} label={`＋ ${t('parts.add')}`} style={styles.floating} />;
}

const styles = StyleSheet.create({
  floating: {
    alignSelf: 'flex-start',
    marginHorizontal: space.md,
    marginVertical: space.sm,
    paddingHorizontal: space.lg,
    borderRadius: corner.pill,
    boxShadow: FLOATING_SHADOW,
  },
});
