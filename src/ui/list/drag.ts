import type { FlashListRef } from '@shopify/flash-list';
import { State } from 'react-native-gesture-handler';
import type { SharedValue } from 'react-native-reanimated';

import { tick } from '../haptics';
import { signal } from '../signal';
import { autoScroller, rowTop, type DragFrame } from './autoScroll';

/** A stalled frame must not turn into a leap. */
const LONGEST_FRAME_MS = 100;

/** What is read of draggable-flatlist's gesture. Nothing of it is written. */
export interface Pan {
  panGestureState: SharedValue<State>;
  touchTranslate: SharedValue<number>;
}

export interface Rows {
  ids: string[];
  footerHeight: number;
  /** Without it, rows can't be lifted. */
  onMove?: (id: string, to: number) => void;
}

export interface Lift {
  id: string;
  from: number;
  /** The place that the row would take if it were dropped now. */
  to: number;
  frame: DragFrame;
  travel: SharedValue<number>;
}

/** The one owner of a list's drag. Whatever ends one comes to `cancel`, which leaves nothing behind. */
export class Drag {
  readonly lifted = signal<Lift | null>(null);
  private list: FlashListRef<string> | null = null;
  private pan: Pan | undefined;
  private rows: Rows = { ids: [], footerHeight: 0 };
  /** The list's scroll. Its own record lags behind an auto-scroll. */
  private offset = 0;
  private request = 0;

  readonly setPan = (pan: Pan): void => void (this.pan = pan);

  setRows(list: FlashListRef<string> | null, rows: Rows): void {
    if (rows.ids !== this.rows.ids || !rows.onMove) this.cancel();
    this.list = list;
    this.rows = rows;
  }

  readonly lift = (id: string): void => {
    const { list, pan, rows } = this;
    const from = rows.ids.indexOf(id);
    const layout = list?.getLayout(from);
    if (!list || !pan || !layout || !rows.onMove || this.lifted.get()) return;
    // A long press can be reported after its touch has gone, and then nothing would end the drag.
    const touch = pan.panGestureState.get();
    if (touch !== State.BEGAN && touch !== State.ACTIVE) return;

    this.offset = list.getAbsoluteLastScrollOffset();
    const frame = {
      startTop: layout.y - this.offset,
      rowHeight: layout.height,
      windowHeight: list.getWindowSize().height,
    };
    this.lifted.set({ id, from, to: from, frame, travel: pan.touchTranslate });
    tick();
    this.follow(autoScroller(frame), performance.now());
  };

  /** The touch is over. Only one that was finished, and not taken away, changes the order. */
  readonly end = (isFinished: boolean, travel: number): void => {
    const lift = this.lifted.get();
    this.cancel();
    if (!lift || !isFinished) return;
    const to = this.placeOf(lift, travel);
    if (to !== lift.from) this.rows.onMove?.(lift.id, to);
  };

  readonly cancel = (): void => {
    cancelAnimationFrame(this.request);
    this.lifted.set(null);
  };

  private follow(scrollFor: ReturnType<typeof autoScroller>, before: number): void {
    this.request = requestAnimationFrame(() => {
      const lift = this.lifted.get();
      if (!lift) return;
      const now = performance.now();
      const travel = lift.travel.get();
      this.scrollBy(scrollFor(travel, Math.min(now - before, LONGEST_FRAME_MS) / 1000));
      const to = this.placeOf(lift, travel);
      if (to !== lift.to) this.lifted.set({ ...lift, to });
      this.follow(scrollFor, now);
    });
  }

  private scrollBy(distance: number): void {
    const { list, rows } = this;
    if (!list || distance === 0) return;
    const height = list.getChildContainerDimensions().height + rows.footerHeight;
    const end = height - list.getWindowSize().height;
    this.offset = Math.max(0, Math.min(end, this.offset + distance));
    list.scrollToOffset({ offset: this.offset, animated: false });
  }

  /** The row passes another when its leading edge crosses that one's middle. */
  private placeOf({ from, to: last, frame }: Lift, travel: number): number {
    const top = this.offset + rowTop(frame, travel);
    const middleOf = (index: number): number => {
      const layout = index < this.rows.ids.length ? this.list?.getLayout(index) : undefined;
      return layout ? layout.y + layout.height / 2 : NaN;
    };
    // Where the row's top must get to, to go from `place` to the next one down.
    const threshold = (place: number): number =>
      place < from ? middleOf(place) : middleOf(place + 1) - frame.rowHeight;
    let to = last;
    while (top > threshold(to)) to++;
    while (top < threshold(to - 1)) to--;
    return to;
  }
}
