import { AndroidConfig, withAndroidManifest, type ConfigPlugin } from 'expo/config-plugins';

/** From Android 12, `allowBackup: false` alone still lets data be copied to a new phone. */
const withoutDeviceTransfer: ConfigPlugin = (config) =>
  withAndroidManifest(config, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    application.$['android:dataExtractionRules'] = '@xml/baycrumb_extraction_rules';
    return mod;
  });

export default withoutDeviceTransfer;
