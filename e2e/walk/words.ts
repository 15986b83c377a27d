// No word here is inside another, so a search for one finds only the parts that hold it whole.
import { en } from '../../src/i18n/en';
import { ja } from '../../src/i18n/ja';

const split = (words) => words.split(' ');

const MATERIALS = split('Agate Brass Copper Garnet Nylon Quartz アクリル コットン チタン メノウ');
const SHAPES = split('bead clasp hoop tassel フック リング');

/** In the order of the Name sort, as both lists above are. */
export const NAMES = MATERIALS.flatMap((material) => SHAPES.map((shape) => `${material} ${shape}`));

/** Sizes have no digits, so a new one always goes last. */
export const LABELS = {
  category: split('Charms Chain Wire Thread Buttons Tools Ribbon Felt 金具 天然石 留め具 革紐'),
  color: split('Gold Silver Ivory Black Pink Green Blue Mint 朱色 水色 紫 若草'),
  size: split('Tiny Small Medium Large Jumbo Short Long Wide 特小 丸大 極細 太め'),
};

export const NOTES = ['fair', 'birthday', '予備', '取り寄せ'];
export const NONSENSE = 'zzyzx';

export const MESSAGES = { en, ja };

export const UNITS = split('g cm m pair pack strand');

export function unitWord({ language }, { unit, quantity }) {
  const { units } = MESSAGES[language];
  return (
    units[unit] ?? (quantity === 1 ? units[`${unit}_one`] : undefined) ?? units[`${unit}_other`]
  );
}
