import { useSyncExternalStore } from 'react';
import { useServices } from '../contexts/ServicesContext';
import type { SessionState } from '../services/account/session';

export function useSession(): SessionState {
  const { session } = useServices();
  return useSyncExternalStore(session.subscribe, session.getState);
}
