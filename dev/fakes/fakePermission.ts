import type { Permission, PermissionService } from '@/types/Services';

import type { FakeDevice, PermissionName } from './fakeDevice';

export function createFakePermission(device: FakeDevice, name: PermissionName): PermissionService {
  async function getPermission(): Promise<Permission> {
    const state = device.permissions[name];
    return { granted: state === 'granted', canAskAgain: state !== 'denied' };
  }
  return {
    getPermission,
    requestPermission() {
      if (device.permissions[name] === 'undetermined') device.permissions[name] = 'granted';
      return getPermission();
    },
  };
}
