import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { usePalette } from '../theme';

export function Spinner({ label }: { label: string }): ReactElement {
  return <ActivityIndicator aria-label={label} color={usePalette().action} style={styles.fill} />;
}

const styles = StyleSheet.create({ fill: { flexGrow: 1 } });
