// Drags and swipes, as real touches. A `list` is { rows, titles, rowOf }.
import { expect } from '../support/app';
import { centreOf } from '../support/gestures';
import { setVisibility } from './routines';
import { eventually, scrollerOf, scrollTo } from './rows';

/** Both ends of a drag stay clear of the edges, where the list would scroll. */
const FURTHEST = 3;
/** Over a row's name, clear of the Add button. */
const X = 130;
const SWIPE = 150;

const touch = ({ session }, type, y) =>
  session.send('Input.dispatchTouchEvent', { type, touchPoints: y ? [{ x: X, y }] : [] });

async function slide(walk, from, to) {
  for (let step = 1; step <= 8; step++)
    await touch(walk, 'touchMove', from + ((to - from) * step) / 8);
}

/** Lifts a row, and carries it to another's place. The finger stays down. */
async function carry(walk, { rows, titles, rowOf }) {
  const { app, dice, say } = walk;
  const from = dice.below(titles.length);
  const near = [...titles.keys()].filter((index) => Math.abs(index - from) <= FURTHEST);
  const to = dice.pickOther(near, from);
  say(`${titles[from]} to the place of ${titles[to]}`);
  await scrollTo(rows, (from + to) / 2, titles.length);
  await app.calm();
  const start = await centreOf(rowOf(titles[from]));
  const end = await centreOf(rowOf(titles[to]));
  await touch(walk, 'touchStart', start.y);
  await expect(app.id('lifted-row'), 'a long press lifts the row').toBeVisible();
  await slide(walk, start.y, end.y);
  await eventually(async () => {
    const { y } = await centreOf(app.id('lifted-row'));
    expect(Math.abs(y - end.y), 'the lifted row follows the finger').toBeLessThanOrEqual(4);
  });
  return { from, to };
}

const expectLanded = ({ app }) => expect(app.id('lifted-row'), 'the drag ends').toHaveCount(0);

export async function dragRow(walk, list) {
  const moved = await carry(walk, list);
  await touch(walk, 'touchEnd');
  await expectLanded(walk);
  return moved;
}

/** Swipes toward the side that has more to show. */
export async function swipe(walk, { rows }) {
  const scroller = await scrollerOf(rows);
  const [top, most] = await scroller.evaluate((list) => [
    list.scrollTop,
    list.scrollHeight - list.clientHeight,
  ]);
  const [start, travel] = [380, top < most / 2 ? -SWIPE : SWIPE];
  await walk.app.calm();
  // Sent together, so that a busy machine can't make a long press of it.
  await Promise.all([
    touch(walk, 'touchStart', start),
    touch(walk, 'touchMove', start + travel / 4),
  ]);
  await slide(walk, start + travel / 4, start + travel);
  await touch(walk, 'touchEnd');
  // A tap during the fling would only stop it.
  const rest = await scroller.evaluate(async (list) => {
    for (let still = 0; still < 6;) {
      const before = list.scrollTop;
      await new Promise(requestAnimationFrame);
      still = list.scrollTop === before ? still + 1 : 0;
    }
    return list.scrollTop;
  });
  if (most > 1) expect(rest, 'a swipe scrolls the list').not.toBe(top);
}

/** The system takes the touch away. Neither that nor the next swipe may reorder anything. */
export async function abandonDrag(walk, list) {
  await carry(walk, list);
  if (walk.dice.oneIn(3)) {
    walk.say('until the app goes to the background');
    await setVisibility(walk.page, 'hidden');
    await touch(walk, 'touchEnd');
    await setVisibility(walk.page, 'visible');
  } else {
    walk.say('until the touch is cancelled');
    await touch(walk, 'touchCancel');
  }
  await expectLanded(walk);
  await swipe(walk, list);
}
