import type { TFunction } from 'i18next';

import { OPTION_KINDS, type Attributes, type Option, type OptionKind } from '@/core/types';

type Options = ReadonlyMap<string, Option>;

export function optionOf(options: Options, part: Attributes, kind: OptionKind): Option | undefined {
  return options.get(part[`${kind}Id`] ?? '');
}

/** A part's category, colour and size in words, or one phrase when it has none of them. */
export function attributeLabels(t: TFunction, options: Options, part: Attributes): string[] {
  const labels = OPTION_KINDS.map((kind) => optionOf(options, part, kind)?.label);
  return labels.some(Boolean)
    ? labels.map((label) => label ?? t('common.unset'))
    : [t('parts.allUnset')];
}
