import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { useShowToast } from '../../contexts/ToastContext';
import { deleteAccountAndData, wipeLocalData } from '../../services/account/deleteData';
import type { SessionState } from '../../services/account/session';
import { queryKeys } from '../../services/queryKeys';
import { useAction } from '../useAction';
import { useSession } from '../useSession';

type SessionStatus = SessionState['status'];

/** Deletes the account too if the user is signed in, and returns to onboarding. */
export function useDeleteData() {
  const queryClient = useQueryClient();
  const showToast = useShowToast();
  const currentStatus = useSession().status;
  const [startingStatus, setStartingStatus] = useState(currentStatus);

  const { run, isPending, error } = useAction(
    (services, status: SessionStatus) =>
      status === 'signed_in' ? deleteAccountAndData(services) : wipeLocalData(services),
    {
      isExclusive: true,
      onSuccess: (_result, status) => {
        queryClient.removeQueries({ type: 'inactive' });
        queryClient.setQueryData(queryKeys.onboarding, false);
        showToast({
          message:
            status === 'signed_in'
              ? 'Your account and data are deleted.'
              : 'Your data is deleted from this phone.',
          replacesAll: true,
        });
      },
      // The dialog shows the failure.
      onError: () => undefined,
    },
  );

  return {
    isPending,
    error,
    /** Keeps its starting value during the wipe, which ends the session. */
    sessionStatus: isPending ? startingStatus : currentStatus,
    run: () => {
      setStartingStatus(currentStatus);
      run(currentStatus);
    },
  };
}
