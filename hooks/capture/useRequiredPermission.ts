import { useCallback, useEffect, useState } from 'react';
import { useDevice } from '../../contexts/ServicesContext';
import type { Permission, PermissionStatus } from '../../platform/permissions';
import { useOnForeground } from '../useOnForeground';

/**
 * Requests `permission` on mount, and checks it again on return from the system's settings.
 * `status` is undefined until the user has answered.
 */
export function useRequiredPermission(permission: Permission) {
  const { permissions } = useDevice();
  const [status, setStatus] = useState<PermissionStatus>();

  const updateStatus = useCallback((pendingStatus: Promise<PermissionStatus>) => {
    pendingStatus.then(setStatus, () => setStatus('denied'));
  }, []);

  useEffect(() => {
    updateStatus(permissions.request(permission));
  }, [permissions, permission, updateStatus]);
  useOnForeground(() => updateStatus(permissions.check(permission)));

  return {
    status,
    openSettings: () =>
      updateStatus(permissions.openSettings().then(() => permissions.check(permission))),
  };
}
