import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { createContext, useContext, useMemo, useState } from 'react';
import type { ReactElement, RefObject } from 'react';
import { Platform, View, type ViewProps, type ViewStyle } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';

import type { Lift } from './drag';
import { FIRST_DRAWN, LIST_PROPS } from './listProps';

// A phone's own scroll view would not let go of the finger for a drag.
const SCROLLER = Platform.OS === 'web' ? undefined : ScrollView;
const SLIDE = Platform.OS === 'web' ? ({ transition: 'top 120ms' } as ViewStyle) : null;
const VACATED = { opacity: 0 };

/** While a row is lifted, those between `from` and `to` make room for it. */
export const LiftContext = createContext<Lift | null>(null);

export interface Scrolling {
  ref: RefObject<FlashListRef<string> | null>;
  onScroll?: (topRow: number) => void;
  /** All rows are in, and it can be scrolled to any of them. */
  onReady(): void;
  typeOf?: (id: string) => string;
  footerHeight: number;
}

export const ScrollingContext = createContext<Scrolling | null>(null);

interface CellProps extends ViewProps {
  index: number;
  style: ViewStyle & { top: number };
}

function Cell({ index, style, ...rest }: CellProps): ReactElement {
  const lift = useContext(LiftContext);
  if (!lift) return <View {...rest} style={style} />;
  const { from, to, frame } = lift;
  if (index === from) return <View {...rest} style={[style, VACATED]} />;
  const rows = Number(to <= index && index < from) - Number(from < index && index <= to);
  const top = style.top + rows * frame.rowHeight;
  // Only those that the row passes: a recycled cell must not slide in from its last place.
  return <View {...rest} style={[style, Math.abs(index - to) <= 1 && SLIDE, { top }]} />;
}

interface Props {
  data: string[];
  renderItem: (info: { item: string; index: number }) => ReactElement;
  scrollEnabled: boolean;
}

const keyOf = (id: string): string => id;

/** What draggable-flatlist draws in place of its FlatList, which mounts every row anew. */
export function RecyclingList({ data, renderItem, scrollEnabled }: Props): ReactElement {
  const { ref, onScroll, onReady, typeOf, footerHeight } = useContext(
    ScrollingContext,
  ) as Scrolling;
  // FlashList guesses the height of every row it is given before it has measured one.
  const [isMeasured, setMeasured] = useState(false);
  const rows = useMemo(() => (isMeasured ? data : data.slice(0, FIRST_DRAWN)), [data, isMeasured]);
  return (
    <FlashList
      {...LIST_PROPS}
      ref={ref}
      data={rows}
      keyExtractor={keyOf}
      getItemType={typeOf}
      renderItem={renderItem}
      CellRendererComponent={Cell}
      renderScrollComponent={SCROLLER}
      scrollEnabled={scrollEnabled}
      contentContainerStyle={{ paddingBottom: footerHeight }}
      onScroll={() => onScroll?.(ref.current?.getFirstVisibleIndex() ?? 0)}
      onLoad={() => {
        setMeasured(true);
        onReady();
      }}
    />
  );
}
