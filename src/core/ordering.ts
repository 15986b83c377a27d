const MIN_GAP = 1e-6;
/** An edited backup can hold indexes too large to have anything between them. */
const MAX_INDEX = 1e9;

/** The index between two neighbours (null at an end), or null when it is time to renumber. */
export function indexBetween(above: number | null, below: number | null): number | null {
  if (Math.max(Math.abs(above ?? 0), Math.abs(below ?? 0)) > MAX_INDEX) return null;
  if (above === null) return below === null ? 1 : below - 1;
  if (below === null) return above + 1;
  return below - above < MIN_GAP ? null : (above + below) / 2;
}

/** A move names the row that it lands under (null for the top), as positions go stale. */
export interface Move {
  id: string;
  afterId: string | null;
}

export function applyMove(ids: readonly string[], { id, afterId }: Move): string[] {
  if (id === afterId) return [...ids];
  const others = ids.filter((other) => other !== id);
  others.splice(afterId === null ? 0 : others.indexOf(afterId) + 1, 0, id);
  return others;
}

/** The move that takes the row at `from` to `to`, or null when that changes nothing. */
export function moveBetween(ids: readonly string[], from: number, to: number): Move | null {
  const id = ids[from];
  if (id === undefined || from === to || to < 0 || to >= ids.length) return null;
  return { id, afterId: ids[to > from ? to : to - 1] ?? null };
}
