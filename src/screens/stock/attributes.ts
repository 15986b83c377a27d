import type { TFunction } from 'i18next';

import type { Attributes, Option, OptionKind } from '@/core/types';
import type { OptionsById } from '@/hooks/useOptions';

export function optionOf(
  options: OptionsById,
  part: Attributes,
  kind: OptionKind,
): Option | undefined {
  return options.get(part[`${kind}Id`] ?? '');
}

// Colour and size tell bags apart, so they come first.
const READING_ORDER = ['color', 'size', 'category'] as const;

/** "Red · 4mm · Beads", or one phrase for a part that has none of them. */
export function describeAttributes(t: TFunction, options: OptionsById, part: Attributes): string {
  const labels = READING_ORDER.map((kind) => optionOf(options, part, kind)?.label);
  if (!labels.some(Boolean)) return t('parts.allUnset');
  return labels.map((label) => label ?? t('common.unset')).join(' · ');
}
