import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  type ConfigPlugin,
} from 'expo/config-plugins';

type Activity = AndroidConfig.Manifest.ManifestActivity & {
  'meta-data'?: AndroidConfig.Manifest.ManifestMetaData[];
};

const SHORTCUTS_KEY = 'android.app.shortcuts';

/** A shortcut must spell the app's id out, so the file cannot be a resource of the module. */
const withShortcutsFile: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    (mod) => {
      const applicationId = mod.android?.package;
      if (!applicationId) throw new Error('The shortcuts need android.package.');
      const { projectRoot, platformProjectRoot } = mod.modRequest;
      const template = readFileSync(join(projectRoot, 'plugins/shortcuts.xml'), 'utf8');
      const shortcuts = template.replaceAll('APPLICATION_ID', applicationId);
      const folder = join(platformProjectRoot, 'app/src/main/res/xml');
      mkdirSync(folder, { recursive: true });
      writeFileSync(join(folder, 'shortcuts.xml'), shortcuts);
      return mod;
    },
  ]);

/** Adds Android's launcher and assistant shortcuts. */
const withShortcuts: ConfigPlugin = (config) =>
  withAndroidManifest(withShortcutsFile(config), (mod) => {
    const activity: Activity = AndroidConfig.Manifest.getMainActivityOrThrow(mod.modResults);
    const existing = activity['meta-data'] ?? [];
    activity['meta-data'] = [
      ...existing.filter((item) => item.$['android:name'] !== SHORTCUTS_KEY),
      { $: { 'android:name': SHORTCUTS_KEY, 'android:resource': '@xml/shortcuts' } },
    ];
    return mod;
  });

export default withShortcuts;
