import withoutPushEntitlement from '@/plugins/withoutPushEntitlement';

import { runMod } from './runMod';

test('removes only the push entitlement', async () => {
  const entitlements = await runMod(withoutPushEntitlement, {
    platform: 'ios',
    modName: 'entitlements',
    modResults: { 'aps-environment': 'development', 'keychain-access-groups': ['porchlight'] },
  });

  expect(entitlements).toEqual({ 'keychain-access-groups': ['porchlight'] });
});
