// When two parts are the same. Unlike a search, this overlooks nothing that could tell bags apart.
import { foldShapes, labelKey } from './folding';
import { rememberRecent } from './rememberRecent';
import { OPTION_KINDS, type Attributes, type OptionKind, type Part } from './types';

export type Identity = Attributes & Pick<Part, 'name' | 'unit'>;

/** A gap that parts two numbers, as in 1 1/2, or else any other. */
const GAP = /(\d\.?)\s+(?=\.?\d)|\s+/g;

/** Stored with each part. Changing it needs a schema step that rebuilds the keys. */
export const sameKey = rememberRecent((name) =>
  foldShapes(labelKey(name)).replace(GAP, (_, digit?: string) => (digit ? `${digit} ` : '')),
);

/** Equal for the same parts. `optionOf` gives equal text for equal options. */
export function identityKey(
  { name, unit }: Pick<Part, 'name' | 'unit'>,
  optionOf: (kind: OptionKind) => string | null,
): string {
  return [sameKey(name), unit, ...OPTION_KINDS.map(optionOf)].join('\n');
}

export function isSameBag(a: Identity, b: Identity): boolean {
  const keyOf = (bag: Identity): string => identityKey(bag, (kind) => bag[`${kind}Id`]);
  // Most namesakes differ in colour, which is quick to see.
  return a.colorId === b.colorId && keyOf(a) === keyOf(b);
}
