import { sameKey } from '../sameness';

test.each([
  ['丸かん', '丸ｶﾝ'],
  ['Jump Ring', 'ｊｕｍｐring'],
  ['Cat’s eye 2”', 'cat\'s eye 2"'],
  ['0.7 × 4 mm', '0.7X4mm'],
  ['No. 5', 'No.5'],
])('%s is the same name as %s', (a, b) => {
  expect(sameKey(a)).toBe(sameKey(b));
});

test.each([
  ['Nymo 0', 'Nymo 00'],
  ['Leather cord (5mm)', 'Leather cord (.5mm)'],
  ['Pin 1 1/2', 'Pin 11/2'],
  ['Pin 3-4', 'Pin 34'],
  ['Pin 5 .5', 'Pin 5.5'],
  ['Pin 10²', 'Pin 102'],
  ['Rose', 'Rosé'],
  ['Glass', 'Glasses'],
])('%s is not the same name as %s', (a, b) => {
  expect(sameKey(a)).not.toBe(sameKey(b));
});
