import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { space } from '../theme';
import { AppText, Glyph, type Tone } from './AppText';
import { Touchable, type TouchableProps } from './Touchable';

interface Props extends TouchableProps {
  label: string;
  hint?: string;
  /** What is chosen now, for a row that changes it. */
  value?: string;
  tone?: Tone;
}

/** A line of a card that leads somewhere. */
export function ActionRow({ label, hint, value, tone = 'text', ...rest }: Props): ReactElement {
  return (
    <Touchable {...rest} style={styles.row}>
      <AppText tone={tone} style={styles.label}>
        {label}
        {hint ? <AppText size="caption" tone="secondary">{`\n${hint}`}</AppText> : null}
      </AppText>
      {value ? (
        <AppText tone="link" bold style={styles.value}>
          {value}
        </AppText>
      ) : null}
      <Glyph size="heading" tone="secondary">
        ›
      </Glyph>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // Its target supplies the space that the card's gap would.
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm, marginVertical: -space.md / 2 },
  label: { flexGrow: 1, flexShrink: 1, paddingVertical: space.sm },
  value: { flexShrink: 1, maxWidth: '60%' },
});
