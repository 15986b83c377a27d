import cases from '@/testing/fixtures/text.json';

import { checkHex, checkLabel, checkName, checkNote, checkTypedCount } from '../fields';
import { fold, labelKey } from '../folding';

describe('labels', () => {
  test.each([...cases.sameLabel, ['4㎜', '4mm'], ['a\u00a0b', 'a b'], ['Straße', 'STRASSE']])(
    '%s is %s',
    (a, b) => {
      expect(labelKey(a)).toBe(labelKey(b));
    },
  );

  test.each([...cases.differentLabel, ['10²', '102']])('%s is not %s', (a, b) => {
    expect(labelKey(a)).not.toBe(labelKey(b));
  });
});

test.each([
  ['ヒ゛ース゛', 'びーず'],
  ['2″ pin', '2" pin'],
  ['ΟΔΟΣ', 'οδοσ'],
  ['a\0b', 'a b'],
])('search reads %s as %s', (a, b) => {
  expect(fold(a)).toBe(fold(b));
});

describe('quantities', () => {
  test.each(Object.entries(cases.quantity.accepted))('%s is %d', (typed, value) => {
    expect(checkTypedCount(typed, 0)).toEqual({ value });
  });

  test.each([...cases.quantity.refused, '', '0,120', '①', '+5'])('%s is refused', (typed) => {
    expect(checkTypedCount(typed, 0).problem.code).toBe(
      typed.includes('.') ? 'fraction' : 'wholeNumber',
    );
  });

  test('an amount starts at 1', () => {
    expect(checkTypedCount('0', 1).problem).toEqual({ code: 'wholeNumber', values: { min: 1 } });
  });
});

describe('text fields', () => {
  test('lengths count code points, after composing and trimming', () => {
    expect(checkName(`　${'𠮷'.repeat(60)} `).value).toBe('𠮷'.repeat(60));
    expect(checkName('か\u3099'.repeat(60)).value).toBe('が'.repeat(60));
    expect(checkName('a'.repeat(61)).problem.values).toEqual({ max: 60, length: 61 });
    expect(checkLabel('a'.repeat(31)).problem.values).toEqual({ max: 30, length: 31 });
    expect(checkNote('a'.repeat(501)).problem.values).toEqual({ max: 500, length: 501 });
  });

  test('a name is one line, and a note keeps its lines', () => {
    expect(checkName('a\r\nb\tc\n').value).toBe('a b c');
    expect(checkNote('a\nb').value).toBe('a\nb');
  });

  test('blank is an error for a name and nothing for a note', () => {
    expect(checkName(' 　\n').problem.code).toBe('nameBlank');
    expect(checkNote(' 　\n')).toEqual({ value: null });
  });

  test.each(['\u200b', '\u2060 \ufeff', '\u3164', '\u200d\ufe0f'])('%j is blank', (typed) => {
    expect(checkName(typed).problem.code).toBe('nameBlank');
    expect(checkLabel(typed).problem.code).toBe('labelBlank');
    expect(checkNote(typed)).toEqual({ value: null });
  });

  test.each(['Unset', ' ＵＮＳＥＴ', '未設定'])('%s is no label', (typed) => {
    expect(checkLabel(typed).problem.code).toBe('labelReserved');
  });

  test('text far over its limit is refused before it is composed', () => {
    const normalize = jest.spyOn(String.prototype, 'normalize');
    const { problem } = checkName(`a${'\u0301\u0316'.repeat(80_000)}`);
    expect(normalize).not.toHaveBeenCalled();
    normalize.mockRestore();
    expect(problem).toEqual({ code: 'textTooLong', values: { max: 60, length: 160_001 } });
  });

  test.each(['a\0b', 'a\ud83d', '\ude00a'])('%j cannot be stored', (typed) => {
    expect(checkName(typed).problem.code).toBe('textUnstorable');
    expect(checkNote(typed).problem.code).toBe('textUnstorable');
  });

  test('a swatch is #RRGGBB, and only for colours', () => {
    expect(checkHex(' ＃Ｃ６２８２８', 'color').value).toBe('#C62828');
    expect(checkHex('', 'size').value).toBeNull();
    expect(checkHex('#C62828', 'size').problem.code).toBe('hexNotColor');
    for (const typed of ['C62828', '#C62', '#GGGGGG', 'red']) {
      expect(checkHex(typed, 'color').problem.code).toBe('hexFormat');
    }
  });
});
