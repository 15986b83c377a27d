import type { ReactElement } from 'react';

import type { Owned } from '@/core/owned';
import { ShowMore } from '@/ui/components/ShowMore';

import { OwnedPart, type Offer } from './OwnedPart';

const FIRST = 3;

export function OwnedParts({
  owned,
  ...offer
}: Offer & { owned: Owned; isAnswer?: boolean }): ReactElement {
  return (
    <ShowMore key={owned.mayBe[0]?.id} items={owned.mayBe} first={FIRST}>
      {(parts) =>
        parts.map((part) => (
          <OwnedPart key={part.id} part={part} isSame={owned.same.includes(part)} {...offer} />
        ))
      }
    </ShowMore>
  );
}
