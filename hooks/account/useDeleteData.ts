import { useQueryClient } from '@tanstack/react-query';
import { useShowToast } from '../../contexts/ToastContext';
import { deleteAccountAndData, wipeLocalData } from '../../services/account/deleteData';
import { queryKeys } from '../../services/queryKeys';
import { useAction } from '../useAction';

export type DeletionScope = 'account_and_phone' | 'phone';

/** Returns to onboarding on success. The dialog shows `error` inline. */
export function useDeleteData() {
  const queryClient = useQueryClient();
  const showToast = useShowToast();
  return useAction(
    (services, scope: DeletionScope) =>
      scope === 'phone' ? wipeLocalData(services) : deleteAccountAndData(services),
    {
      isExclusive: true,
      onSuccess: (_result, scope) => {
        queryClient.removeQueries({ type: 'inactive' });
        queryClient.setQueryData(queryKeys.onboarding, false);
        showToast({
          message:
            scope === 'phone'
              ? 'Your data is deleted from this phone.'
              : 'Your account and data are deleted.',
        });
      },
      onError: () => undefined,
    },
  );
}
