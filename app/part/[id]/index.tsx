import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { DetailScreen } from '@/screens/detail/DetailScreen';

export default function PartRoute(): ReactElement {
  return <DetailScreen id={useLocalSearchParams<{ id: string }>().id} />;
}
