import { autoScroller } from '../list/autoScroll';

const FRAME = 1 / 60;
const liftedAt = (startTop) => autoScroller({ startTop, rowHeight: 90, windowHeight: 600 });
const scrolled = (step, travels) => travels.reduce((sum, travel) => sum + step(travel, FRAME), 0);
const held = (travel, seconds) => Array(seconds * 60).fill(travel);

test.each([
  ['bottom', 540, -1],
  ['top', -20, 1],
])(
  'a row lifted at the %s edge scrolls nothing while it rests, trembles or leaves',
  (_, top, inward) => {
    const travels = [...held(0, 1), 4, -4, 3, 0, 20 * inward, 40 * inward, ...held(90 * inward, 1)];
    expect(scrolled(liftedAt(top), travels)).toBe(0);
  },
);

test.each([
  ['bottom', 300],
  ['top', -260],
])('a row dragged to the %s edge scrolls that way, slowly at first', (_, travel) => {
  const step = liftedAt(250);
  const [first, , , fourth] = [0.5, 1.5, 1, 0.5].map((seconds) =>
    scrolled(step, held(travel, seconds)),
  );
  expect(Math.sign(first)).toBe(Math.sign(travel));
  expect(Math.abs(first)).toBeLessThan(90);
  expect(Math.abs(fourth)).toBeGreaterThan(1000);
});
