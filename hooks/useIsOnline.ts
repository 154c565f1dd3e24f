import { useSyncExternalStore } from 'react';
import { useServices } from '../contexts/ServicesContext';

export function useIsOnline(): boolean {
  const { isOnline } = useServices();
  return useSyncExternalStore(isOnline.subscribe, isOnline.getState);
}
