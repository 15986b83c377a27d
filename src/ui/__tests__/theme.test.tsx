import { contrast } from '../contrast';
import { PALETTES } from '../palettes';

test('contrast follows WCAG', () => {
  expect(contrast('#000000', '#FFFFFF')).toBeCloseTo(21);
  expect(contrast('#FFFFFF', '#767676')).toBeCloseTo(4.54);
});

test.each(Object.entries(PALETTES))('text is readable in the %s scheme', (_, palette) => {
  const pairs = [
    ...['text', 'secondary', 'link', 'gain', 'danger', 'warning'].flatMap((text) =>
      ['page', 'card', 'inset'].map((ground) => [text, ground]),
    ),
    ['onAction', 'action'],
    ['onAction', 'danger'],
    ['danger', 'dangerTint'],
    ['link', 'dangerTint'],
    ['link', 'actionTint'],
    ['onInverse', 'inverse'],
    ['linkOnInverse', 'inverse'],
    ['link', 'warningTint'],
    ['warning', 'warningTint'],
  ];
  expect(pairs.filter(([text, ground]) => contrast(palette[text], palette[ground]) < 4.5)).toEqual(
    [],
  );
});
