import { useSuspenseQuery } from '@tanstack/react-query';
import { useServices } from '../contexts/ServicesContext';
import { createOnboardingQuery } from '../services/queries';

export function useIsOnboardingCompleted(): boolean {
  return useSuspenseQuery(createOnboardingQuery(useServices())).data;
}
