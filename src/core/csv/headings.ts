// What the words of a header cell say about its column.
import { fold } from '../folding';
import { checkUnitWord } from '../units';
import type { Role } from './columns';

const LONGEST_HEADING = 40;
const BRACKETS = /[([【〈<](.*)[)\]】〉>]/;

/** Without case, width, spaces or punctuation. */
const keyOf = (text: string): string =>
  fold(text)
    .replace(/#|№/g, 'no')
    .replace(/[ _.:*'・/&?※-]/g, '');

/** The words are spelled as `keyOf` does. A list's order says which of two columns is meant. */
const listOf = (words: string): string[] => words.split(' ').map(keyOf);
const anyOf = (words: string): string => `(?:${listOf(words).join('|')})`;

const THING = anyOf(
  'item part product bead material finding component article supply パーツ 商品 部品 材料 資材 素材 ビーズ アイテム 製品 品',
);
const COLOR = anyOf('color colour 色 カラー');
const CODE = anyOf('code number num no id ref コード 番号 ナンバー 番');

const HEADINGS: Record<Exclude<Role, 'quantity' | 'code'>, string[]> = {
  name: listOf(
    'name 名 名前 名称 なまえ title item part product bead material パーツ 商品 部品 材料 アイテム 品目 description desc',
  ),
  category: listOf('category categories カテゴリー 分類 種類 種別 ジャンル 区分 type kind group'),
  color: listOf('color colour 色 カラー colorway colourway'),
  size: listOf('size サイズ 寸法 大きさ dimension'),
  unit: listOf('unit 単位 uom unitofmeasure'),
  note: listOf(
    'note memo メモ 備考 comment remark コメント description 説明 location storage storagelocation ' +
      'stocklocation drawer box bin shelf where 場所 保管場所 収納場所 在庫場所 保管先 置き場所 収納 引き出し 棚 ケース',
  ),
};
const IS_CODE = new RegExp(
  `^(?:${THING}|${COLOR}|${anyOf('stock catalog catalogue model maker manufacturer メーカー')})+${CODE}$|^${anyOf('sku code コード 型番')}$`,
);
const HAS_COLOR = new RegExp(COLOR);
const SUBJECT = new RegExp(`^${THING}s?の?(?=.)`);
const SUFFIX = new RegExp(`(?<=.)${anyOf('name s 名 名称 欄')}$`);

const COUNT = anyOf('quantity quantities qty qnty count pcs pieces 数量 個数 本数 枚数 数');
const HELD = anyOf(
  'stock inventory onhand inhand remaining remain left balance owned available 在庫 残り 残量 残 所持 手持ち 保有',
);
const FILLER = anyOf(
  'current currently total in of no number amount units level 現在 現 実 総 の 量',
);
/** Says what is held now, and nothing else. */
const IS_STOCK = new RegExp(
  `^(?:${THING}s?|${FILLER})*(?:${COUNT}|${HELD})(?:${COUNT}|${HELD}|${FILLER}|s)*$`,
);
const MAY_BE_STOCK = new RegExp(
  `${COUNT}|${HELD}|${anyOf('amount units weight length have 量 重さ 長さ')}`,
);
const IS_MONEY = new RegExp(
  anyOf('price cost value discount paid usd jpy yen eur gbp 金額 価 値 円 額 税 ¥ £ €'),
);

/** Numbers that are plainly no stock. */
const IS_OTHER_NUMBER = new RegExp(
  `^${CODE}$|${anyOf('date page lot jan barcode width height diameter dia gauge hole mm 日付 購入日 径 幅 厚 番 ページ ミリ')}`,
);
/** The first words of `HEADINGS.name`, which no part is called. */
const PLAIN_NAMES = 5;

export interface Heading {
  /** Each role that it could have, with its rank among that role's words. */
  ranks: Partial<Record<Role, number>>;
  /** It is plainly the heading of one role. */
  isKnown: boolean;
  /** It counts something, which may or may not be the stock. */
  mayBeQuantity: boolean;
}

export const isPlainName = ({ ranks }: Heading): boolean => (ranks.name ?? Infinity) < PLAIN_NAMES;

/** Whether numbers under this heading are known to be something other than the stock. */
export function explainsNumbers(cell: string): boolean {
  const key = keyOf(cell.slice(0, LONGEST_HEADING));
  return (
    Object.keys(headingOf(cell).ranks).length > 0 || IS_MONEY.test(key) || IS_OTHER_NUMBER.test(key)
  );
}

/** "Item no." may only number the rows, where a colour's number is always its own. */
export function mayNumberRows(cell: string): boolean {
  return headingOf(cell).ranks.code === 0 && !HAS_COLOR.test(keyOf(cell));
}

/** As in "Size (mm)". */
export function lengthUnitOf(cell: string): string {
  return /\b[cm]m\b/.exec(fold(cell.slice(0, LONGEST_HEADING)))?.[0] ?? '';
}

/** Ranks below every whole match, for a heading that only holds a word, as "Size / length" does. */
const LOOSE = 100;
const LOOSE_ROLES = ['color', 'size', 'category', 'note'] as const;
const LOOSE_WORDS = 4;

export function headingOf(cell: string): Heading {
  if (cell === '' || cell.length > LONGEST_HEADING)
    return { ranks: {}, isKnown: false, mayBeQuantity: false };
  const text = fold(cell);
  const remark = BRACKETS.exec(text)?.[1] ?? '';
  // A heading that is all in brackets has no remark.
  const key = keyOf(text.replace(BRACKETS, '')) || keyOf(remark);
  const { value: unit } = checkUnitWord(remark || text);
  if (IS_CODE.test(key)) return { ranks: { code: 0 }, isKnown: true, mayBeQuantity: false };

  const ranks: Heading['ranks'] = {};
  const bare = key.replace(SUBJECT, '');
  const spellings = [key, bare, key.replace(SUFFIX, ''), bare.replace(SUFFIX, '')];
  for (const [role, words] of Object.entries(HEADINGS) as [Role, string[]][]) {
    const rank = words.findIndex((word) => spellings.includes(word));
    if (rank >= 0) ranks[role] = rank;
  }
  const isPlain = unit !== undefined || IS_STOCK.test(key + keyOf(remark));
  if (IS_STOCK.test(key) && isPlain)
    return { ranks: { quantity: 0 }, isKnown: true, mayBeQuantity: true };

  const isKnown = Object.keys(ranks).length > 0;
  const isCounting = MAY_BE_STOCK.test(key) || (unit !== undefined && !remark);
  const mayBeQuantity = isCounting && !IS_MONEY.test(key + remark) && (!isKnown || 'unit' in ranks);
  const loose = LOOSE_ROLES.find((role) =>
    HEADINGS[role].slice(0, LOOSE_WORDS).some((word) => key.includes(word)),
  );
  if (!isKnown && loose) ranks[loose] = LOOSE;
  return { ranks, isKnown, mayBeQuantity: mayBeQuantity && !loose };
}
