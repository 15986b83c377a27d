import type { ReactElement } from 'react';

import { WithPart } from '../stock/WithPart';
import { PartForm } from './PartForm';

export function EditPartScreen({ id }: { id: string }): ReactElement {
  return <WithPart id={id}>{(part) => <PartForm original={part} />}</WithPart>;
}
