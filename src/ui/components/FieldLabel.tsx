import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from '../theme';
import { Overline } from './AppText';

/** The line over a field: its label, and at the far end a remark on its value. */
export function FieldLabel({ text, remark }: { text: string; remark?: ReactNode }): ReactElement {
  return (
    <View style={styles.line}>
      <Overline aria-hidden>{text}</Overline>
      {remark}
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: space.sm,
  },
});
