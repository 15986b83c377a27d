import type { ReactElement } from 'react';

import { useGeneration } from '@/hooks/useInventory';

import { WithPart } from '../stock/WithPart';
import { PartForm } from './PartForm';

export function AddPartScreen({ copyId }: { copyId?: string }): ReactElement {
  const generation = useGeneration();
  if (!copyId) return <PartForm key={generation} />;
  return <WithPart id={copyId}>{(part) => <PartForm copied={part} />}</WithPart>;
}
