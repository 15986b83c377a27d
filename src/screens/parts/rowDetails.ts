// Lays the details of a row out in lines. The size and the date are never the ones to give way.
import type { Tone } from '@/ui/components/AppText';
import { cutMiddle, emsOf } from '@/ui/fitText';
import { TYPE } from '@/ui/theme';

export const DOT = ' · ';
/** Less than this says nothing about a label. */
const LEAST_EMS = 3;

export interface Piece {
  text: string;
  tone: Tone;
}

export interface Line {
  size: 'caption' | 'fine';
  pieces: Piece[];
}

type Details = Record<'color' | 'size' | 'category' | 'date', Piece> & { status?: Piece };

const widthOf = (pieces: Piece[]): number => emsOf(pieces.map(({ text }) => text).join(DOT));

/** Cuts the pieces in the order of `giving`, each only as far as is needed. */
function fitLine(size: Line['size'], width: number, pieces: Piece[], giving: Piece[]): Line {
  let excess = widthOf(pieces) - width / TYPE[size][0];
  const fitted = [...pieces];
  for (const piece of giving) {
    if (excess <= 0) break;
    const text = cutMiddle(piece.text, Math.max(LEAST_EMS, emsOf(piece.text) - excess));
    excess -= emsOf(piece.text) - emsOf(text);
    fitted[pieces.indexOf(piece)] = { ...piece, text };
  }
  return { size, pieces: fitted };
}

export function detailLines(details: Details, width: number, isNarrow: boolean): Line[] {
  const { color, size, category, date, status } = details;
  const fits = (...pieces: Piece[]): boolean => widthOf(pieces) <= width / TYPE.fine[0];
  const isBySize = isNarrow && (fits(size, category) || !fits(category, date));
  const last = isBySize ? [date] : [category, date];
  // The red 0 says the same, so these words are the first to go.
  if (status && fits(status, ...last)) last.unshift(status);
  const lastLine = fitLine('fine', width, last, isBySize ? [] : [category]);
  if (!isNarrow) return [fitLine('caption', width, [color, size], [color, size]), lastLine];
  const second = isBySize ? [size, category] : [size];
  return [
    fitLine('fine', width, [color], [color]),
    fitLine('fine', width, second, [...second].reverse()),
    lastLine,
  ];
}
