// Reads and scrolls any list of rows: parts, options, or a drop-down's choices.
import { expect } from '../support/app';

/** More than the margin between two rows, and less than any row. */
const GAP = 24;

/** Tries more often than Playwright does, since a walk waits some thousand times. */
export const eventually = (check) => expect(check).toPass({ intervals: [20, 50], timeout: 10_000 });

export function scrollerOf(rows) {
  return rows.first().evaluateHandle((element) => {
    while (!/auto|scroll/.test(getComputedStyle(element).overflowY))
      element = element.parentElement;
    return element;
  });
}

/** The rows in view, from the top, and whether the view has room above or below them. */
function inView(rows) {
  return rows.evaluateAll((all, gap) => {
    if (all.length === 0) return { rows: [], isFirst: true, isLast: true };
    let list = all[0];
    while (!/auto|scroll/.test(getComputedStyle(list).overflowY)) list = list.parentElement;
    const frame = list.getBoundingClientRect();
    const seen = all
      .map((row) => ({ row, box: row.getBoundingClientRect() }))
      .filter(({ box }) => box.bottom > frame.top && box.top < frame.bottom)
      .sort((a, b) => a.box.top - b.box.top);
    return {
      rows: seen.map(({ row }) => ({
        lines: row.innerText.split('\n'),
        spoken: row.querySelector('[aria-label]')?.ariaLabel,
        quantity: row.querySelector('[data-testid=quantity]')?.textContent,
        unit: row.querySelector('[data-testid=unit]')?.textContent,
        hasHandle: row.querySelector('[data-testid=drag-handle]') !== null,
        isChecked: row.ariaChecked === 'true',
      })),
      isFirst: list.scrollTop === 0 || !(seen[0]?.box.top < frame.top + gap),
      isLast: !(seen.at(-1)?.box.bottom > frame.bottom - gap),
    };
  }, GAP);
}

/** The view shows a run of `expected`, with no blank space where a row belongs. */
export async function expectRows(rows, read, expected) {
  const view = await inView(rows);
  const seen = view.rows.map(read);
  const at = expected.findIndex(({ title }) => title === seen[0]?.title);
  const from = view.isFirst ? 0 : Math.max(0, at);
  expect(seen).toEqual(expected.slice(from, view.isLast ? undefined : from + seen.length));
}

/** Scrolls so that this row of `count` is about in the middle. */
export async function scrollTo(rows, index, count) {
  const scroller = await scrollerOf(rows);
  await scroller.evaluate(
    async (list, share) => {
      list.scrollTop = share * list.scrollHeight - list.clientHeight / 2;
      // The list hears of it in the next frame, and draws in the one after.
      for (let frame = 0; frame < 2; frame++) await new Promise(requestAnimationFrame);
    },
    (index + 0.5) / count,
  );
}
