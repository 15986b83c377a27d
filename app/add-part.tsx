import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { AddPartScreen } from '@/screens/form/AddPartScreen';

export default function AddPartRoute(): ReactElement {
  return <AddPartScreen copyId={useLocalSearchParams<{ copy?: string }>().copy} />;
}
