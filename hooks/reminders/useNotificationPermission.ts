import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useDevice } from '../../contexts/ServicesContext';
import { queryKeys } from '../../services/queryKeys';
import { useAction } from '../useAction';
import { useOnForeground } from '../useOnForeground';

/** Checks again on return to the foreground, since the user may have been to the system settings. */
export function useNotificationPermission() {
  const { permissions } = useDevice();
  const queryClient = useQueryClient();
  const {
    data: status,
    dataUpdatedAt: checkedAt,
    refetch,
  } = useQuery({
    queryKey: queryKeys.notificationPermission,
    queryFn: () => permissions.check('notifications'),
    staleTime: 0,
    throwOnError: false,
  });

  useOnForeground(() => void refetch());

  const { run: requestPermission, isPending: isRequesting } = useAction(
    async (_services, { onDenial }: { onDenial: 'open_settings' | 'stay' }) => {
      const newStatus = await permissions.request('notifications');
      queryClient.setQueryData(queryKeys.notificationPermission, newStatus);
      if (newStatus === 'denied' && onDenial === 'open_settings') await permissions.openSettings();
    },
  );

  return { isDenied: status === 'denied' && !isRequesting, checkedAt, requestPermission };
}
