import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { createContext, useContext } from 'react';
import type { ReactElement, RefObject } from 'react';
import { Platform, View, type ViewProps, type ViewStyle } from 'react-native';

import type { Lift } from './drag';
import { LIST_PROPS } from './listProps';
import { DRAW_DISTANCE, SmoothScroller } from './SmoothScroller';

const SLIDE = Platform.OS === 'web' ? ({ transition: 'top 120ms' } as ViewStyle) : null;
const VACATED = { opacity: 0 };

/** While a row is lifted, those between `from` and `to` make room for it. */
export const LiftContext = createContext<Lift | null>(null);

export interface Scrolling {
  ref: RefObject<FlashListRef<string> | null>;
  onScroll?: (topRow: number) => void;
  /** Its first rows have been measured. */
  onLoad(): void;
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
  const { ref, onScroll, onLoad, typeOf, footerHeight } = useContext(ScrollingContext) as Scrolling;
  return (
    <FlashList
      {...LIST_PROPS}
      ref={ref}
      data={data}
      keyExtractor={keyOf}
      getItemType={typeOf}
      renderItem={renderItem}
      CellRendererComponent={Cell}
      renderScrollComponent={SmoothScroller}
      drawDistance={DRAW_DISTANCE}
      scrollEnabled={scrollEnabled}
      contentContainerStyle={{ paddingBottom: footerHeight }}
      onScroll={() => onScroll?.(ref.current?.getFirstVisibleIndex() ?? 0)}
      onLoad={onLoad}
    />
  );
}
