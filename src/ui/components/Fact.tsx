import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from '../theme';
import { AppText } from './AppText';

/** A label and its value, on one line while they fit. */
export function Fact({ label, value }: { label: string; value: string }): ReactElement {
  return (
    <View accessible style={styles.fact}>
      <AppText tone="secondary">{label}</AppText>
      <AppText style={styles.value}>{value}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  fact: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: space.lg,
  },
  value: { maxWidth: '100%' },
});
