import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { corner, FLOATING_SHADOW, space } from '../theme';
import { Button } from './Button';
import type { TouchableProps } from './Touchable';

/** The room that a list leaves under its last row. */
export const FLOATING_ADD_ROOM = 68;

/** The bottom left corner, because every row has its buttons on the right. */
export function FloatingAdd(props: TouchableProps): ReactElement {
  const { t } = useTranslation();
  return <Button {...props} label={`＋ ${t('parts.add')}`} style={styles.floating} />;
}

const styles = StyleSheet.create({
  floating: {
    position: 'absolute',
    left: space.md,
    bottom: space.md,
    paddingHorizontal: space.lg,
    borderRadius: corner.pill,
    boxShadow: FLOATING_SHADOW,
  },
});
