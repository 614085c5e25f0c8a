import { XML } from 'expo/config-plugins';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

/** Applies `plugin` to an empty config, runs one of its mods and returns that mod's results. */
export async function runMod(plugin, { platform, modName, modResults, platformProjectRoot }) {
  const config = plugin({ name: 'Porchlight', slug: 'porchlight' });
  const modRequest = { platform, modName, platformProjectRoot };
  const modConfig = await config.mods[platform][modName]({ ...config, modResults, modRequest });
  return modConfig.modResults;
}

/** Runs `plugin`'s file-writing mod in an empty Android project and parses one resulting file. */
export async function readGeneratedAndroidXml(plugin, relativePath) {
  const platformProjectRoot = mkdtempSync(path.join(tmpdir(), 'porchlight-plugin-'));
  try {
    await runMod(plugin, { platform: 'android', modName: 'dangerous', platformProjectRoot });
    return await XML.readXMLAsync({ path: path.join(platformProjectRoot, relativePath) });
  } finally {
    rmSync(platformProjectRoot, { recursive: true });
  }
}
