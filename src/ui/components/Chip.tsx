import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { corner, space, themedStyles } from '../theme';
import { AppText } from './AppText';
import { Swatch } from './Swatch';
import { Touchable, type TouchableProps } from './Touchable';

interface Props extends TouchableProps {
  label: string;
  /** Absent for a chip that acts and has no state. */
  checked?: boolean;
  hex?: string | null;
}

export function Chip({ label, checked, hex, ...rest }: Props): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      role={checked === undefined ? 'button' : 'checkbox'}
      staysPut={checked !== undefined}
      {...rest}
      aria-checked={checked}
      style={[styles.chip, checked && styles.checked, rest.style]}
    >
      {hex ? <Swatch hex={hex} size={20} /> : null}
      <AppText size="detail" tone={checked ? 'onAction' : 'text'} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

/** A light chip for a suggestion or an active filter. Its target is taller than its pill. */
export function SlimChip({
  label,
  numberOfLines,
  style,
  ...rest
}: TouchableProps & { label: string; numberOfLines?: number }): ReactElement {
  const styles = useStyles();
  return (
    <Touchable {...rest} style={[styles.narrow, style]}>
      <AppText size="detail" tone="link" bold numberOfLines={numberOfLines} style={styles.slim}>
        {label}
      </AppText>
    </Touchable>
  );
}

/** One line of chips that scrolls sideways. */
export function ChipStrip({ children }: { children: ReactNode }): ReactElement {
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={useStyles().strip}
    >
      {children}
    </ScrollView>
  );
}

export function ChipGroup({ children }: { children: ReactNode }): ReactElement {
  return <View style={useStyles().group}>{children}</View>;
}

interface ChoiceProps<Value> {
  label: string;
  values: readonly Value[];
  value: Value;
  labelOf: (value: Value) => string;
  onChange: (value: Value) => void;
  /** Each chip's test id is this, a hyphen and its value. */
  testID: string;
}

/** One of a few values, as a row of chips. */
export function ChipChoice<Value extends string>(props: ChoiceProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={props.label} style={styles.group}>
      {props.values.map((value) => (
        <Chip
          key={value}
          role="radio"
          testID={`${props.testID}-${value}`}
          label={props.labelOf(value)}
          checked={value === props.value}
          onPress={() => props.onChange(value)}
          style={styles.filling}
        />
      ))}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    maxWidth: '100%',
    paddingHorizontal: space.lg,
    borderRadius: corner.pill,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.inset,
  },
  checked: { borderColor: palette.action, backgroundColor: palette.action },
  narrow: { maxWidth: '100%' },
  slim: {
    paddingHorizontal: space.md,
    paddingVertical: 6,
    borderRadius: corner.lg,
    overflow: 'hidden',
    textAlign: 'center',
    backgroundColor: palette.actionTint,
  },
  strip: { alignItems: 'center', gap: space.sm },
  filling: { flexGrow: 1, paddingHorizontal: space.sm },
  label: { flexShrink: 1, fontWeight: '600' },
}));
