import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { cardStyle, space, themedStyles } from '../theme';
import { Overline } from './AppText';

export function Card({ title, children }: { title?: string; children: ReactNode }): ReactElement {
  return (
    <View style={useStyles().card}>
      {title ? <Overline role="heading">{title}</Overline> : null}
      {children}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  card: { ...cardStyle(palette), padding: space.md, gap: space.md },
}));
