import { useNavigationContainerRef } from 'expo-router';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useInventory } from './useInventory';

const ROUTES_WITH_ADJUST = ['index', 'part/[id]/index'];

/** Someone who has done something else no longer expects their last choice in Adjust. */
export function useAdjustRunEnd(): void {
  const inventory = useInventory();
  const navigation = useNavigationContainerRef();
  useEffect(() => {
    const leaves = AppState.addEventListener('change', (state) => {
      if (state === 'background') inventory.endAdjustRun();
    });
    const stopFollowing = navigation.addListener('state', () => {
      const route = navigation.getCurrentRoute() as { name: string } | undefined;
      if (!ROUTES_WITH_ADJUST.includes(route?.name ?? '')) inventory.endAdjustRun();
    });
    return () => {
      leaves.remove();
      stopFollowing();
    };
  }, [inventory, navigation]);
}
