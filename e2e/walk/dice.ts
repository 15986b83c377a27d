import { seededRandom } from '../../src/testing/sampleData';

/** All of a walk's chance. It never sees the screen, so a seed always gives the same steps. */
export function diceOf(seed) {
  const below = seededRandom(seed);
  // Neighbouring seeds give nearly the same first number.
  below(1);
  return {
    below,
    oneIn: (count) => below(count) === 0,
    pick: (items) => items[below(items.length)],
    pickOther(items, current) {
      return this.pick(items.filter((item) => item !== current));
    },
    shuffle(items) {
      const left = [...items];
      return items.map(() => left.splice(below(left.length), 1)[0]);
    },
  };
}
