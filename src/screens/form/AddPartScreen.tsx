import type { ReactElement } from 'react';

import { useGeneration, useQuery } from '@/hooks/useInventory';

import { WithPart } from '../stock/WithPart';
import { PartForm } from './PartForm';

interface Props {
  copyId?: string;
  /** The search has matched nothing, so it is likely to be the new part's name. */
  isFromSearch: boolean;
}

export function AddPartScreen({ copyId, isFromSearch }: Props): ReactElement {
  const generation = useGeneration();
  const name = useQuery(({ typed }) => (isFromSearch ? typed.trim() : ''));
  if (!copyId) return <PartForm key={generation} name={name} />;
  return <WithPart id={copyId}>{(part) => <PartForm copied={part} />}</WithPart>;
}
