import type { ReactElement } from 'react';
import type { TextStyle } from 'react-native';

import { signed } from '@/i18n/format';
import { AppText } from '@/ui/components/AppText';

/** The net of the taps that are merging, so that a stray one gets noticed. */
export function TapNet({ net, style }: { net: number; style?: TextStyle }): ReactElement | null {
  if (net === 0) return null;
  return (
    <AppText testID="tap-net" tone={net > 0 ? 'gain' : 'danger'} bold style={style}>
      {signed(net)}
    </AppText>
  );
}
