import { useEffect, useState } from 'react';
import { useDevice } from '../../contexts/ServicesContext';
import { useShowToast } from '../../contexts/ToastContext';
import { catalogueSetting } from '../../database/recipes';
import { ApiError } from '../../services/api/apiError';
import { isRefreshDue, refreshCatalogue } from '../../services/catalogue/refreshCatalogue';
import { useAction } from '../useAction';
import { useIsOnline } from '../useIsOnline';
import { useSession } from '../useSession';
import { useSetting } from '../useSetting';

export type RefreshProblem = 'signed_out' | 'expired' | 'offline' | 'server' | 'storage';

/** Refreshes on request, and once a day unasked. Only a requested refresh reports its problem. */
export function useCatalogueRefresh() {
  const { status } = useSession();
  const isOnline = useIsOnline();
  const showToast = useShowToast();
  const isDue = isRefreshDue(useSetting(catalogueSetting), useDevice().clock.now());
  const [problem, setProblem] = useState<RefreshProblem | null>(null);

  const { run: refreshSilently } = useAction(refreshCatalogue, {
    isExclusive: true,
    onError: () => undefined,
  });
  useEffect(() => {
    if (isDue && isOnline && status === 'signed_in') refreshSilently();
  }, [isDue, isOnline, status, refreshSilently]);

  const { run, isPending } = useAction(refreshCatalogue, {
    isExclusive: true,
    onSuccess: isNewer =>
      showToast({
        message: isNewer ? 'New recipes have arrived.' : 'Your recipes are up to date.',
      }),
    onError: error => setProblem(getProblem(error)),
  });

  function requestRefresh() {
    if (status !== 'signed_in') setProblem(status);
    else if (!isOnline) setProblem('offline');
    else {
      setProblem(null);
      run();
    }
  }

  return {
    requestRefresh,
    isRefreshing: isPending,
    problem,
    dismissProblem: () => setProblem(null),
  };
}

function getProblem(error: Error): RefreshProblem {
  if (!(error instanceof ApiError)) return 'storage';
  return error.kind === 'unauthorized' ? 'expired' : 'server';
}
