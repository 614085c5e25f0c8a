import withIosBackupExclusion from '@/plugins/withIosBackupExclusion';

import { runMod } from './runMod';

const APP_DELEGATE = `
  ) -> Bool {
    let delegate = ReactNativeDelegate()
    return true
  }
`;

async function modifyAppDelegate(contents) {
  const appDelegate = await runMod(withIosBackupExclusion, {
    platform: 'ios',
    modName: 'appDelegate',
    modResults: { language: 'swift', contents },
  });
  return appDelegate.contents;
}

test('excludes the Documents directory before React Native starts', async () => {
  const contents = await modifyAppDelegate(APP_DELEGATE);

  expect(contents.replace(/\/\/ @generated.*\n/g, '')).toBe(`
  ) -> Bool {
    var documentsDirectory = URL.documentsDirectory
    var backupExclusion = URLResourceValues()
    backupExclusion.isExcludedFromBackup = true
    try? documentsDirectory.setResourceValues(backupExclusion)
    let delegate = ReactNativeDelegate()
    return true
  }
`);
});

test('changes nothing when prebuild runs again', async () => {
  const contents = await modifyAppDelegate(APP_DELEGATE);

  expect(await modifyAppDelegate(contents)).toBe(contents);
});

test('fails if the template no longer has the launch statement', async () => {
  await expect(modifyAppDelegate('class AppDelegate {}')).rejects.toThrow('Failed to match');
});
