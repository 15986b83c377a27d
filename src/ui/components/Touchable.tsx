import type { ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import type { PressableProps, StyleProp, ViewStyle } from 'react-native';

import { KEEP_FOCUS } from '../keepFocus';
import { admitPress, type TapEffect } from '../tapGuard';
import { TARGET } from '../theme';

export interface TouchableProps extends Omit<PressableProps, 'style'>, TapEffect {
  style?: StyleProp<ViewStyle>;
  /** It isn't faded while it is disabled. */
  staysReadable?: boolean;
}

/** Anything that can be tapped: large enough for a thumb, and dimmed while pressed. */
export function Touchable({
  style,
  staysReadable,
  staysPut,
  group,
  onPress,
  ...rest
}: TouchableProps): ReactElement {
  return (
    <Pressable
      role="button"
      {...KEEP_FOCUS}
      {...rest}
      onPress={(event) => admitPress(event, { staysPut, group }) && onPress?.(event)}
      style={({ pressed }) => [
        styles.target,
        style,
        rest.disabled ? !staysReadable && styles.disabled : pressed && styles.pressed,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: TARGET, minHeight: TARGET, justifyContent: 'center', userSelect: 'none' },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.35 },
});
