import { nameKey } from './search/spelling';
import { OPTION_KINDS, type Attributes, type Part } from './types';

export type Identity = Attributes & Pick<Part, 'name' | 'unit'>;

export function hasSameName(a: Pick<Identity, 'name'>, b: Pick<Identity, 'name'>): boolean {
  return nameKey(a.name) === nameKey(b.name);
}

/** Nothing on their rows would tell the two apart. */
export function isSameBag(a: Identity, b: Identity): boolean {
  return (
    OPTION_KINDS.every((kind) => a[`${kind}Id`] === b[`${kind}Id`]) &&
    a.unit === b.unit &&
    hasSameName(a, b)
  );
}
