import { useEffect, useRef, type ComponentProps, type ReactElement, type ReactNode } from 'react';
import { Platform, View, type ViewStyle } from 'react-native';

import { announce } from '../announce';
import { AppText } from './AppText';

interface Props extends Omit<ComponentProps<typeof AppText>, 'children' | 'style'> {
  text: string;
  /** Drawn in place of `text`, which is still what is spoken. */
  children?: ReactNode;
  style?: ViewStyle;
}

/** Text that a screen reader speaks when it changes. Only a View can be a live region. */
export function Live({ text, children = text, style, ...rest }: Props): ReactElement {
  const spoken = useRef(text);
  useEffect(() => {
    // iOS has no live regions at all.
    if (Platform.OS === 'ios' && text !== '' && text !== spoken.current) announce(text);
    spoken.current = text;
  }, [text]);
  return (
    <View aria-live="polite" style={style}>
      <AppText {...rest}>{children}</AppText>
    </View>
  );
}
