import { cutMiddle, emsOf, twoLines } from '../fitText';

const LONG = 'チェコビーズ ファイヤーポリッシュ ラウンドカット クリスタル ラスター AB No.60020';

test('two lines hold the whole text, and the second always fits and keeps the end', () => {
  for (let ems = 6; ems < 40; ems++) {
    const [first, second] = twoLines(LONG, ems);
    expect(first + second).toBe(LONG);
    expect(emsOf(second)).toBeLessThanOrEqual(ems);
    expect(second).toMatch(/60020$/);
  }
});

test('two lines break at a space where they can', () => {
  expect(twoLines('Miyuki Delica Matte Opaque Glazed', 12)).toEqual([
    'Miyuki Delica Matte ',
    'Opaque Glazed',
  ]);
});

test('a cut takes the middle out, never half a character, and only when it must', () => {
  expect(cutMiddle('アンティークゴールド マット', 8)).toBe('アンテ…マット');
  expect(cutMiddle('𠮷'.repeat(9), 7)).toBe('𠮷𠮷…𠮷𠮷');
  expect(cutMiddle('Gold', 3)).toBe('Gold');
});
