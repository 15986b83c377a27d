import type { TFunction } from 'i18next';
import uniq from 'lodash/uniq';

import type { Attributes, Option, OptionKind } from '@/core/types';
import type { OptionsById } from '@/hooks/useOptions';

export function optionOf(
  options: OptionsById,
  part: Attributes,
  kind: OptionKind,
): Option | undefined {
  return options.get(part[`${kind}Id`] ?? '');
}

/** "Red · 4mm", which tells bags apart, and then "Beads". Unset is said once, however many are. */
export function describeAttributes(t: TFunction, options: OptionsById, part: Attributes): string[] {
  const [color, size, category] = (['color', 'size', 'category'] as const).map((kind) =>
    optionOf(options, part, kind),
  );
  const labelOf = (option?: Option): string => option?.label ?? t('common.unset');
  const first = uniq([color, size]).map(labelOf).join(' · ');
  return category || (color && size) ? [first, labelOf(category)] : [first];
}
