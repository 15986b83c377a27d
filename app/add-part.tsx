import type { ReactElement } from 'react';

import { PartForm } from '@/screens/form/PartForm';

export default function AddPartRoute(): ReactElement {
  return <PartForm original={null} />;
}
