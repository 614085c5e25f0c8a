import withAndroidBackupExclusion from '@/plugins/withAndroidBackupExclusion';

import { readGeneratedAndroidXml, runMod } from './runMod';

test.each(['cloud-backup', 'device-transfer'])(
  'excludes every storage domain from %s',
  async (section) => {
    const rules = await readGeneratedAndroidXml(
      withAndroidBackupExclusion,
      'app/src/main/res/xml/data_extraction_rules.xml',
    );

    expect(rules['data-extraction-rules'][section]).toEqual([
      {
        exclude: [
          { $: { domain: 'root', path: '.' } },
          { $: { domain: 'file', path: '.' } },
          { $: { domain: 'database', path: '.' } },
          { $: { domain: 'sharedpref', path: '.' } },
          { $: { domain: 'external', path: '.' } },
        ],
      },
    ]);
  },
);

test('references the rules from the manifest', async () => {
  const { manifest } = await runMod(withAndroidBackupExclusion, {
    platform: 'android',
    modName: 'manifest',
    modResults: { manifest: { application: [{ $: { 'android:name': '.MainApplication' } }] } },
  });

  expect(manifest.application[0].$['android:dataExtractionRules']).toBe(
    '@xml/data_extraction_rules',
  );
});
