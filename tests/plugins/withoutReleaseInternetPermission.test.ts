import withoutReleaseInternetPermission from '@/plugins/withoutReleaseInternetPermission';

import { readGeneratedAndroidXml } from './runMod';

test('writes a release manifest that removes INTERNET', async () => {
  const { manifest } = await readGeneratedAndroidXml(
    withoutReleaseInternetPermission,
    'app/src/release/AndroidManifest.xml',
  );

  expect(manifest).toEqual({
    $: {
      'xmlns:android': 'http://schemas.android.com/apk/res/android',
      'xmlns:tools': 'http://schemas.android.com/tools',
    },
    'uses-permission': [
      { $: { 'android:name': 'android.permission.INTERNET', 'tools:node': 'remove' } },
    ],
  });
});
