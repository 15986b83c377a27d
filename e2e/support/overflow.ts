/** The visible elements whose boxes leave the screen's width, by test id or text. */
export function overflowing(page) {
  return page.evaluate(() => {
    const isInSidewaysStrip = (element) =>
      element.parentElement !== null &&
      (/auto|scroll/.test(getComputedStyle(element.parentElement).overflowX) ||
        isInSidewaysStrip(element.parentElement));
    return [...document.querySelectorAll('[data-testid], [role], [dir], input, textarea')]
      .filter((element) => element.checkVisibility({ visibilityProperty: true }))
      .filter((element) => {
        // The spot of a tap near the edge, and text that ends in an ellipsis, are cut on purpose.
        if (element.dataset.testid === 'tap-shield' || element.tagName === 'SPAN') return false;
        const { left, right } = element.getBoundingClientRect();
        return (left < -0.5 || right > innerWidth + 0.5) && !isInSidewaysStrip(element);
      })
      .map((element) => element.dataset.testid ?? element.textContent);
  });
}

/** The texts in these elements that don't show whole, or that end in an ellipsis of their own. */
export function cutTexts(elements) {
  return elements
    .locator('[dir]')
    .evaluateAll((all) =>
      all
        .filter(
          (text) =>
            text.scrollWidth > text.clientWidth + 1 ||
            (getComputedStyle(text).overflow !== 'visible' &&
              text.scrollHeight > text.clientHeight + 2) ||
            text.textContent.includes('…'),
        )
        .map((text) => text.textContent),
    );
}
