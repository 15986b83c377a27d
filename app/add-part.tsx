import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { AddPartScreen } from '@/screens/form/AddPartScreen';

export default function AddPartRoute(): ReactElement {
  const { copy, from } = useLocalSearchParams<{ copy?: string; from?: 'search' }>();
  return <AddPartScreen copyId={copy} isFromSearch={from === 'search'} />;
}
