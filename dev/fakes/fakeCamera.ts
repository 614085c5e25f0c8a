import type { Camera, ViewfinderProps } from '@/types/Services';
import { useEffect } from 'react';

import type { FakeDevice } from './fakeDevice';
import { createFakePermission } from './fakePermission';

/** The view draws nothing. Call `device.viewfinder.onScan` to put a code in front of it. */
export function createFakeCamera(device: FakeDevice): Camera {
  function Viewfinder(props: ViewfinderProps): null {
    useEffect(() => {
      device.viewfinder = props;
      return () => void (device.viewfinder = null);
    }, [props]);
    return null;
  }
  return { ...createFakePermission(device, 'camera'), Viewfinder };
}
