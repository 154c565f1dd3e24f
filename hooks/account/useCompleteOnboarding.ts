import { useQueryClient } from '@tanstack/react-query';
import { completeOnboarding } from '../../services/onboarding';
import { queryKeys } from '../../services/queryKeys';
import { useAction } from '../useAction';

export function useCompleteOnboarding() {
  const queryClient = useQueryClient();
  return useAction(({ device }) => completeOnboarding(device.flags), {
    isExclusive: true,
    onSuccess: () => queryClient.setQueryData(queryKeys.onboarding, true),
  });
}
