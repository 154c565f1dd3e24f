import { useCallback, useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useDevice } from '../../contexts/ServicesContext';
import type { Permission, PermissionStatus } from '../../platform/permissions';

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
    const subscription = AppState.addEventListener('change', state => {
      if (state === 'active') updateStatus(permissions.check(permission));
    });
    return () => subscription.remove();
  }, [permissions, permission, updateStatus]);

  return {
    status,
    openSettings: () =>
      updateStatus(permissions.openSettings().then(() => permissions.check(permission))),
  };
}
