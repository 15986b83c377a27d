import type { ReactElement } from 'react';
import { View } from 'react-native';

import { emsOf, twoLines } from '../fitText';
import { TYPE } from '../theme';
import { AppText } from './AppText';

interface Props {
  text: string;
  /** The room for it, in px at the normal text size. */
  width: number;
  testID?: string;
}

/** A bold title on one line, or smaller on two. What doesn't fit comes out of its middle. */
export function FittedTitle({ text, width, testID }: Props): ReactElement {
  const isShort = emsOf(text) * TYPE.body[0] <= width;
  const [first, second] = isShort ? [text] : twoLines(text, width / TYPE.tight[0]);
  return (
    <View testID={testID}>
      <AppText size={isShort ? 'body' : 'tight'} bold numberOfLines={1}>
        {first}
      </AppText>
      {second ? (
        <AppText size="tight" bold numberOfLines={1} ellipsizeMode="head">
          {second}
        </AppText>
      ) : null}
    </View>
  );
}
