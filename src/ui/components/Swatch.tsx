import type { ReactElement } from 'react';
import { View } from 'react-native';

import { contrast } from '../contrast';
import { usePalette } from '../theme';

const FAINT = 1.6;

/** A user's colour, outlined when it would vanish into the card. With none, an empty bead. */
export function Swatch({ hex, size }: { hex?: string | null; size: number }): ReactElement {
  const palette = usePalette();
  const shape = { width: size, height: size };
  if (!hex) {
    const ring = { borderRadius: size / 2, borderWidth: size / 3, borderColor: palette.border };
    return <View style={[shape, ring]} />;
  }
  const borderColor = contrast(hex, palette.card) < FAINT ? palette.secondary : hex;
  const tile = { borderRadius: size * 0.3, borderWidth: 1, borderColor, backgroundColor: hex };
  return <View style={[shape, tile]} />;
}
