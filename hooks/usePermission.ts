import { useCallback, useEffect, useState } from 'react';

import { useServices } from '@/context/ServicesContext';
import type { Permission, PermissionService } from '@/types/Services';

import { useIsScreenActive } from './useIsActive';

/**
 * Returns `service`'s permission, or null until it is known. It is read again whenever the screen
 * becomes active, because the user can change it in the system settings.
 */
export function usePermission(
  service: PermissionService,
): [permission: Permission | null, refreshPermission: () => Promise<void>] {
  const { crashReporter } = useServices();
  const isActive = useIsScreenActive();
  const [permission, setPermission] = useState<Permission | null>(null);

  const refreshPermission = useCallback(() => {
    return service.getPermission().then(setPermission, crashReporter.record);
  }, [service, crashReporter]);

  useEffect(() => {
    if (isActive) void refreshPermission();
  }, [isActive, refreshPermission]);

  return [permission, refreshPermission];
}
