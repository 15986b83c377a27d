// Sizes as crafters write them: 6mm, ０．７ミリ × ４ミリ, 3〜4mm, 1/2", 11/0.
// Stored keys are made from these. Changing one needs a schema step that rebuilds them.
import sumBy from 'lodash/sumBy';

import { rememberRecent } from '../rememberRecent';

const MM = 'mm|ミリ(?:メートル)?|みり';
const CM = 'cm|センチ(?:メートル)?|せんち';
const INCH = `(?:inch(?:es)?|(?<=\\d)in)(?![a-z])|インチ|["”“″]`;
const METRE = 'm(?![a-z])|メートル';
const SCALES = Object.entries({ [MM]: 1, [CM]: 10, [INCH]: 25.4, [METRE]: 1000 }).map(
  ([unit, scale]) => ({ unit: new RegExp(unit, 'i'), scale }),
);

const BROKEN_NUMBER = '\\d+[./]\\d+|(?<![a-z\\d])\\.\\d+';
const NUMBER = `(?:${BROKEN_NUMBER}|\\d+)`;
const METRIC = `(?: ?(?:${MM}|${CM}))`;
const UNIT = `(?: ?(?:${MM}|${CM}|${INCH}|${METRE}))`;
const SIDES = `${NUMBER}(?:${UNIT}? ?[x×✕✖*] ?${NUMBER})+${UNIT}?`;
/** In a code, as in TR-11-401M, these would be its numbers and letters. */
const OUTSIDE_CODES = `(?<![a-z\\d][-#]?)(?:\\d\\d?(?:\\.\\d+)?${UNIT}?[-〜~])?${NUMBER}${UNIT}`;

export const MEASUREMENT = `${SIDES}|${OUTSIDE_CODES}|${NUMBER}${METRIC}|${BROKEN_NUMBER}`;

const SIDE = new RegExp(`([\\d./]+)${UNIT}?`, 'gi');

export interface Side {
  /** As it is written, without a unit. */
  number: string;
  /** In millimetres, if it has a unit. */
  length: string;
}

/** A side without a unit has that of the next one. */
export const sidesOf = rememberRecent((measurement): readonly Side[] => {
  let scale: number | undefined;
  const lastFirst = [...measurement.matchAll(SIDE)].reverse().map(([side, written = '']) => {
    scale = SCALES.find(({ unit }) => unit.test(side))?.scale ?? scale;
    const [above = 0, below] = written.split('/').map(Number);
    const number = String(above);
    if (!scale || below === 0) return { number, length: below === undefined ? number : written };
    return { number, length: `${Number(((above / (below ?? 1)) * scale).toFixed(4))}mm` };
  });
  return lastFirst.reverse();
});

/** The one spelling of a measurement. No word holds a bracket, or a capital letter. */
export function spellMeasurement(measurement: string): string {
  const lengths = sidesOf(measurement).map(({ length }) => length);
  return `[${lengths.join(/[-〜~]/.test(measurement) ? '~' : '*')}]`.toUpperCase();
}

const lengthsIn = (spelled: string): string[] =>
  spelled.match(/(?<=[[*~])[\d./]+(?:MM)?(?=[\]*~])/g) ?? [];
const isMetric = (length: string): boolean => length.endsWith('MM');

/** How far the measurements in a spelled text are from the wanted one. Infinite if it has none. */
export function distanceFrom(wanted: string, spelled: string): number {
  const lengths = lengthsIn(spelled);
  return sumBy(lengthsIn(wanted), (side) =>
    Math.min(
      ...lengths
        .filter((length) => isMetric(length) === isMetric(side))
        .map((length) => Math.round(Math.abs(parseFloat(length) - parseFloat(side)) * 1000)),
    ),
  );
}
