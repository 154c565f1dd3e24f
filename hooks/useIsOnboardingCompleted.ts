import { useSuspenseQuery } from '@tanstack/react-query';
import { useDevice } from '../contexts/ServicesContext';
import { isOnboardingCompleted } from '../services/onboarding';
import { queryKeys } from '../services/queryKeys';

export function useIsOnboardingCompleted(): boolean {
  const { flags } = useDevice();
  return useSuspenseQuery({
    queryKey: queryKeys.onboarding,
    queryFn: () => isOnboardingCompleted(flags),
  }).data;
}
