import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { EditPartScreen } from '@/screens/form/EditPartScreen';

export default function EditPartRoute(): ReactElement {
  return <EditPartScreen id={useLocalSearchParams<{ id: string }>().id} />;
}
