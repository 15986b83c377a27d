import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { corner, space, themedStyles } from '../theme';
import { AppText } from './AppText';
import { Swatch } from './Swatch';
import { Touchable, type TouchableProps } from './Touchable';

interface Props extends TouchableProps {
  label: string;
  checked: boolean;
  hex?: string | null;
  role?: 'checkbox' | 'radio';
}

export function Chip({ label, checked, hex, role = 'checkbox', ...rest }: Props): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      {...rest}
      role={role}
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
  filling: { flexGrow: 1 },
  label: { flexShrink: 1, fontWeight: '600' },
}));
