import type { TFunction } from 'i18next';
import memoize from 'lodash/memoize';

import { withCommas } from '@/i18n/format';

/** No name can hold a NUL. */
const SLOTS = { name: '\0name\0', quantity: '\0quantity\0' };

type Phrase = (part: { name: string; quantity: number }) => string;

export type StockWords = Record<'minus' | 'plus' | 'adjust', Phrase> &
  Record<'unset' | 'outOfStock' | 'updated', string>;

function phrase(text: string): Phrase {
  const pieces = text.split('\0');
  return ({ name, quantity }) =>
    pieces
      .map((piece, index) =>
        index % 2 === 0 ? piece : piece === 'name' ? name : withCommas(quantity),
      )
      .join('');
}

/** What every row says, translated once for each language and not once for each row. */
export const stockWords = memoize((t: TFunction): StockWords => ({
  minus: phrase(t('stock.minus', SLOTS)),
  plus: phrase(t('stock.plus', SLOTS)),
  adjust: phrase(t('stock.adjust', SLOTS)),
  unset: t('common.unset'),
  outOfStock: t('common.outOfStock'),
  updated: t('parts.updated'),
}));
