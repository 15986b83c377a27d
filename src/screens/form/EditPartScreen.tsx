import type { ReactElement } from 'react';

import { useLivePart } from '@/hooks/useInventory';

import { WithPart } from '../stock/WithPart';
import { PartForm } from './PartForm';

export function EditPartScreen({ id }: { id: string }): ReactElement {
  const live = useLivePart(id);
  return <WithPart id={id}>{(read) => <PartForm original={live ?? read} />}</WithPart>;
}
