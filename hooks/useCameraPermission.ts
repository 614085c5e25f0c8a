import { useEffect, useState } from 'react';

import { useServices } from '@/context/ServicesContext';

import { usePermission } from './usePermission';

/** Returns the camera permission, and shows the system prompt once if it can. */
export function useCameraPermission(): 'pending' | 'granted' | 'denied' {
  const { camera, crashReporter } = useServices();
  const [permission, refreshPermission] = usePermission(camera);
  const [hasPrompted, setHasPrompted] = useState(false);
  const needsPrompt =
    permission !== null && !permission.granted && permission.canAskAgain && !hasPrompted;

  useEffect(() => {
    if (!needsPrompt) return;
    void camera
      .requestPermission()
      .then(refreshPermission, crashReporter.record)
      .then(() => setHasPrompted(true));
  }, [needsPrompt, camera, crashReporter, refreshPermission]);

  if (permission === null || needsPrompt) return 'pending';
  return permission.granted ? 'granted' : 'denied';
}
