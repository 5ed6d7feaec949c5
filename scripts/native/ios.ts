import assert from 'node:assert/strict';
import { basename } from 'node:path';
import { IOSConfig, type XcodeProject } from 'expo/config-plugins';
import config from '../../app.config';
import { assertContains, captures, filesIn, read, type Checks } from './check';

const APP = config.name;
const EXTENSION = 'ExpoWidgetsTarget';
const APP_GROUP = `<string>group.${config.ios?.bundleIdentifier}</string>`;

type Reference = { value: string; comment: string };

function project(): XcodeProject {
  return IOSConfig.XcodeUtils.getPbxproj(process.cwd());
}

function filesInPhase(targetName: string, phaseType: string): string[] {
  const [, target] = IOSConfig.Target.findNativeTargetByName(project(), targetName);
  const phases = project().hash.project.objects[phaseType];
  return target.buildPhases
    .flatMap(({ value }: Reference) => phases[value]?.files ?? [])
    .map(({ comment }: Reference) => comment.split(' in ')[0]);
}

function assertCompiles(targetName: string, folder: string, generated: string[]): void {
  const own = filesIn(['plugins/swift/shared', `plugins/swift/${folder}`], '.swift');
  const expected = [...generated, ...own.map((path) => basename(path))];
  assert.deepEqual(filesInPhase(targetName, 'PBXSourcesBuildPhase').sort(), expected.sort());
}

function entitlementsOf(targetName: string): string {
  return `ios/${targetName}/${targetName}.entitlements`;
}

export const iosChecks: Checks = {
  'iOS: the app embeds the widget extension': () => {
    assert.deepEqual(filesInPhase(APP, 'PBXCopyFilesBuildPhase'), [`${EXTENSION}.appex`]);
  },

  'iOS: the app compiles the intents': () => {
    assertCompiles(APP, 'app', ['AppDelegate.swift']);
  },

  'iOS: the extension compiles the control': () => {
    assertCompiles(EXTENSION, 'extension', ['index.swift', 'ParkingWidget.swift']);
  },

  'iOS: the widget bundle lists every surface': () => {
    const surfaces = 'ParkingWidget() WidgetLiveActivity() ParkingControl()';
    assertContains(`ios/${EXTENSION}/index.swift`, surfaces);
  },

  'iOS: the widget that the adapter names offers five families': () => {
    const adapter = read('src/services/phoneSurfaces.ios.ts');
    const [name] = captures(adapter, /createWidget\('(\w+)'/g);
    assertContains(
      `ios/${EXTENSION}/${name}.swift`,
      '[.systemSmall, .systemMedium, .accessoryRectangular, .accessoryCircular, .accessoryInline]',
    );
  },

  'iOS: everything is built for iOS 18, which controls need': () => {
    assertContains('ios/Podfile.properties.json', '"ios.deploymentTarget": "18.0"');
    for (const targetName of [APP, EXTENSION]) {
      const release = IOSConfig.Target.getXCBuildConfigurationFromPbxproj(project(), {
        targetName,
      });
      assert.match(String(release?.buildSettings.IPHONEOS_DEPLOYMENT_TARGET), /^"?18\b/);
    }
  },

  'iOS: both targets share the app group': () => {
    for (const target of [APP, EXTENSION]) {
      assertContains(entitlementsOf(target), `application-groups</key><array>${APP_GROUP}`);
      assertContains(`ios/${target}/Info.plist`, `ExpoWidgetsAppGroupIdentifier</key>${APP_GROUP}`);
    }
  },

  "iOS: the privacy manifest gives a reason for the app group's defaults": () => {
    assert.ok(filesInPhase(APP, 'PBXResourcesBuildPhase').includes('PrivacyInfo.xcprivacy'));
    assertContains(`ios/${APP}/PrivacyInfo.xcprivacy`, '<string>1C8F.1</string>');
  },

  'iOS: reminders may be time-sensitive': () => {
    assertContains(entitlementsOf(APP), 'usernotifications.time-sensitive</key><true/>');
  },

  'iOS: neither target has the push entitlement': () => {
    for (const target of [APP, EXTENSION]) {
      assert.doesNotMatch(read(entitlementsOf(target)), /aps-environment/);
    }
  },

  'iOS: Info.plist declares Live Activities, scenes and the link scheme': () => {
    const plist = `ios/${APP}/Info.plist`;
    assertContains(plist, '<key>NSSupportsLiveActivities</key><true/>');
    assertContains(plist, '<key>UIApplicationSceneManifest</key>');
    assertContains(plist, '<key>CFBundleURLSchemes</key><array><string>baycrumb</string>');
  },
};
