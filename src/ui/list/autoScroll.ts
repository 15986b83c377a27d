/** How far the finger must travel toward an edge before the list follows it. */
const INTENT = 16;
/** In px per second. */
const FIRST_SPEED = 90;
const TOP_SPEED = 2400;
const SECONDS_TO_TOP_SPEED = 3;

export interface DragFrame {
  /** Where the row's top was in the list's window when it was lifted. */
  startTop: number;
  rowHeight: number;
  windowHeight: number;
}

/** Where the lifted row's top is in the list's window. Part of it always stays in view. */
export function rowTop({ startTop, rowHeight, windowHeight }: DragFrame, travel: number): number {
  'worklet';
  const highest = Math.min(startTop, -rowHeight / 3);
  const lowest = Math.max(startTop, windowHeight - (rowHeight * 2) / 3);
  return Math.min(lowest, Math.max(highest, startTop + travel));
}

/** Gives a function from the finger's travel, and the seconds since the last call, to a scroll. */
export function autoScroller(frame: DragFrame): (travel: number, seconds: number) => number {
  const { startTop, rowHeight, windowHeight } = frame;
  const edge = rowHeight / 4;
  let [highest, lowest, secondsAtEdge] = [0, 0, 0];

  return (travel, seconds) => {
    highest = Math.min(highest, travel);
    lowest = Math.max(lowest, travel);
    const top = startTop + travel;
    // A row that was lifted at an edge, or is on its way out of one, asks for nothing.
    const isGoingUp = top < edge && travel < lowest - INTENT;
    const isGoingDown = top + rowHeight > windowHeight - edge && travel > highest + INTENT;
    if (!isGoingUp && !isGoingDown) return (secondsAtEdge = 0);
    secondsAtEdge += seconds;
    const ramp = Math.min(1, secondsAtEdge / SECONDS_TO_TOP_SPEED) ** 2;
    return (isGoingUp ? -1 : 1) * (FIRST_SPEED + (TOP_SPEED - FIRST_SPEED) * ramp) * seconds;
  };
}
