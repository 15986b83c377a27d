// Labels that many crafters use, offered for one tap. The swatches are model-made.
import once from 'lodash/once';

import { checkLabel } from './fields';
import { sameKey } from './sameness';
import type { Language, OptionInput, OptionKind } from './types';

type Entry = readonly [ja: string, en: string, hex?: string];

const COLORS: Entry[] = [
  ['ゴールド', 'Gold', '#D4AF37'],
  ['シルバー', 'Silver', '#C0C0C0'],
  ['ロジウム', 'Rhodium', '#B8BCC2'],
  ['ピンクゴールド', 'Rose gold', '#D9A08B'],
  ['金古美', 'Antique gold', '#8C7040'],
  ['銀古美', 'Antique silver', '#8A8C88'],
  ['クリア', 'Clear', '#F4F8FA'],
  ['ホワイト', 'White', '#FFFFFF'],
  ['アイボリー', 'Ivory', '#F6EEDC'],
  ['ブラック', 'Black', '#111111'],
  ['レッド', 'Red', '#C62828'],
  ['ピンク', 'Pink', '#E87A9F'],
  ['オレンジ', 'Orange', '#EF8A2B'],
  ['イエロー', 'Yellow', '#F5D93F'],
  ['グリーン', 'Green', '#2E8B57'],
  ['ブルー', 'Blue', '#2F5FBF'],
  ['パープル', 'Purple', '#7A4B9E'],
  ['ブラウン', 'Brown', '#7B5133'],
  ['パステルピンク', 'Pastel pink', '#F8CFDC'],
  ['パステルブルー', 'Pastel blue', '#BFDDF5'],
  ['ミント', 'Mint', '#BDEBD6'],
  ['ラベンダー', 'Lavender', '#CDBDEB'],
];

const ENTRIES: Record<OptionKind, Entry[]> = {
  category: [
    ['ビーズ', 'Beads'],
    ['シードビーズ', 'Seed beads'],
    ['パール', 'Pearls'],
    ['天然石', 'Gemstones'],
    ['基礎金具', 'Findings'],
    ['留め具', 'Clasps'],
    ['ピアス金具', 'Earring findings'],
    ['イヤリング金具', 'Clip-on findings'],
    ['チェーン', 'Chain'],
    ['チャーム', 'Charms'],
    ['テグス・ワイヤー', 'Thread & wire'],
  ],
  color: COLORS,
  size: [
    ...[2, 3, 4, 5, 6, 8, 10, 12].map((mm): Entry => [`${mm}mm`, `${mm}mm`]),
    ['特小', '15/0'],
    ['丸小', '11/0'],
    ['丸大', '8/0'],
  ],
};

export function commonOptions(kind: OptionKind, language: Language): OptionInput[] {
  return ENTRIES[kind].map(([ja, en, hex = null]) => ({ label: { ja, en }[language], hex }));
}

const swatchesByName = once(
  () => new Map(COLORS.flatMap(([ja, en, hex]) => [ja, en].map((name) => [sameKey(name), hex]))),
);

/** The swatch of a common colour, named in either language. */
export function commonSwatchOf(label: string): string | null {
  return swatchesByName().get(sameKey(checkLabel(label).value ?? '')) ?? null;
}
