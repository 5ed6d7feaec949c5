import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { withDangerousMod, type ConfigPlugin } from 'expo/config-plugins';

const LAST_WIDGET = 'WidgetLiveActivity()';

/** Adds the control to the widget bundle, which expo-widgets writes afresh on each prebuild. */
const withControl: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'ios',
    (mod) => {
      const path = join(mod.modRequest.platformProjectRoot, 'ExpoWidgetsTarget/index.swift');
      const source = readFileSync(path, 'utf8');
      if (!source.includes(LAST_WIDGET)) {
        throw new Error('The widget bundle has changed. Update plugins/withControl.ts.');
      }
      writeFileSync(path, source.replace(LAST_WIDGET, `${LAST_WIDGET}\n    ParkingControl()`));
      return mod;
    },
  ]);

export default withControl;
