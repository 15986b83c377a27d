import { memo, type ReactElement } from 'react';
import { View, type ViewStyle } from 'react-native';

import { contrast } from '../contrast';
import { usePalette } from '../theme';

const FAINT = 1.6;

interface Props {
  hex?: string | null;
  size: number;
  style?: ViewStyle;
  testID?: string;
}

/** A user's colour, outlined when it would vanish into the card. With none, an empty bead. */
export const Swatch = memo(function Swatch({ hex, size, style, testID }: Props): ReactElement {
  const palette = usePalette();
  const look: ViewStyle = hex
    ? {
        borderRadius: size * 0.3,
        borderWidth: 1,
        borderColor: contrast(hex, palette.card) < FAINT ? palette.secondary : hex,
        backgroundColor: hex,
      }
    : { borderRadius: size / 2, borderWidth: size / 3, borderColor: palette.border };
  return <View testID={testID} style={[style, { width: size, height: size, ...look }]} />;
});
