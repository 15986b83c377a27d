import type { TFunction } from 'i18next';

import type { Attributes, Option, OptionKind } from '@/core/types';

type Options = ReadonlyMap<string, Option>;

export function optionOf(options: Options, part: Attributes, kind: OptionKind): Option | undefined {
  return options.get(part[`${kind}Id`] ?? '');
}

// Colour and size tell bags apart, so the category is what a short line cuts off.
const READING_ORDER = ['color', 'size', 'category'] as const;

/** "Red · 4mm · Beads", or one phrase for a part that has none of them. */
export function describeAttributes(t: TFunction, options: Options, part: Attributes): string {
  const labels = READING_ORDER.map((kind) => optionOf(options, part, kind)?.label);
  if (!labels.some(Boolean)) return t('parts.allUnset');
  return labels.map((label) => label ?? t('common.unset')).join(' · ');
}
