export async function centreOf(locator) {
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

/** One pointer, as a mouse or as a real touch. */
export async function pointerOf(page, kind) {
  const session = await page.context().newCDPSession(page);
  const touch = (type, ...touchPoints) =>
    session.send('Input.dispatchTouchEvent', { type, touchPoints });
  const isTouch = kind === 'touch';
  let at;
  return {
    async down(point) {
      at = point;
      if (isTouch) return touch('touchStart', at);
      await page.mouse.move(at.x, at.y);
      await page.mouse.down();
    },
    async moveTo(y) {
      const from = at.y;
      for (let step = 1; step <= 12; step++) {
        at = { x: at.x, y: from + ((y - from) * step) / 12 };
        await (isTouch ? touch('touchMove', at) : page.mouse.move(at.x, at.y));
        await page.waitForTimeout(16);
      }
    },
    /** As when a call comes in. */
    cancel: () => touch('touchCancel'),
    up: () => (isTouch ? touch('touchEnd') : page.mouse.up()),
  };
}

/** Long-presses a row, and gives the pointer that holds it. */
export async function lift(page, kind, row) {
  await page.getByTestId('tap-shield').waitFor({ state: 'detached' });
  const pointer = await pointerOf(page, kind);
  const { x, y } = await row.boundingBox();
  await pointer.down({ x: x + 100, y: y + 30 });
  await page.getByTestId('lifted-row').waitFor();
  return pointer;
}

export async function drop(page, pointer) {
  await pointer.up();
  await page.getByTestId('lifted-row').waitFor({ state: 'detached' });
}

/** Drags a row to where another one is. */
export async function drag(page, kind, row, target) {
  const { y } = await target.boundingBox();
  const pointer = await lift(page, kind, row);
  await pointer.moveTo(y + 30);
  await page.waitForTimeout(200);
  await drop(page, pointer);
}

/** Gives a function that says how many times the screen has been touched since. */
export async function countTaps(page) {
  await page.evaluate(() => {
    window.taps = 0;
    window.addEventListener('pointerdown', () => window.taps++, true);
  });
  return () => page.evaluate(() => window.taps);
}
