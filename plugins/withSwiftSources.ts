import { copyFileSync, readdirSync } from 'node:fs';
import { basename, join } from 'node:path';
import { IOSConfig, withXcodeProject, type ConfigPlugin } from 'expo/config-plugins';

const EXTENSION_TARGET = 'ExpoWidgetsTarget';

function swiftFilesIn(folder: string): string[] {
  const names = readdirSync(folder).filter((name) => name.endsWith('.swift'));
  return names.map((name) => join(folder, name));
}

const withSourcesFor: ConfigPlugin<'app' | 'extension'> = (config, target) =>
  withXcodeProject(config, (mod) => {
    const { projectRoot, platformProjectRoot } = mod.modRequest;
    const project = mod.modResults;
    const groupName =
      target === 'app' ? IOSConfig.XcodeUtils.getProjectName(projectRoot) : EXTENSION_TARGET;
    const [targetUuid] = IOSConfig.Target.findNativeTargetByName(project, groupName);
    const folders = ['shared', target].map((name) => join(projectRoot, 'plugins/swift', name));

    for (const source of folders.flatMap(swiftFilesIn)) {
      const copy = join(groupName, basename(source));
      copyFileSync(source, join(platformProjectRoot, copy));
      // Xcode's group for the extension has its own folder, while the app's starts from ios/.
      const filepath = target === 'app' ? copy : basename(copy);
      IOSConfig.XcodeUtils.addBuildSourceFileToGroup({ filepath, groupName, project, targetUuid });
    }
    return mod;
  });

/** Compiles the intents and the control into the targets, where iOS looks for them. */
const withSwiftSources: ConfigPlugin = (config) =>
  withSourcesFor(withSourcesFor(config, 'app'), 'extension');

export default withSwiftSources;
