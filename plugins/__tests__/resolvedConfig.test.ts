import { execFileSync } from 'node:child_process';
import { join } from 'node:path';
import type { ExpoConfig } from 'expo/config';
import type { AndroidConfig } from 'expo/config-plugins';
import { LIGHT } from '@/theme/palette';

const ROOT = join(__dirname, '../..');
const MAPS_KEY_NAME = 'com.google.android.geo.API_KEY';

/** The config after every plugin has run, including those that libraries apply unasked. */
function resolveConfig(mapsKey: string) {
  const offline = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' };
  const env = { ...process.env, ...offline, EXPO_PUBLIC_GOOGLE_MAPS_API_KEY: mapsKey };
  const command = [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'];
  const output = execFileSync(process.execPath, command, { cwd: ROOT, env, encoding: 'utf8' });
  const config: ExpoConfig = JSON.parse(output);
  const { ios, android } = config._internal!.modResults;
  const { manifest }: AndroidConfig.Manifest.AndroidManifest = android.manifest;
  return { ios, android, manifest, application: manifest.application![0]! };
}

const { ios, android, manifest, application } = resolveConfig('');

function permissions(kind: 'requested' | 'blocked'): string[] {
  return manifest['uses-permission']!.filter(
    ({ $ }) => ($['tools:node'] === 'remove') === (kind === 'blocked'),
  )
    .map(({ $ }) => $['android:name'].replace('android.permission.', ''))
    .sort();
}

describe('on iOS', () => {
  it.each(['NSLocationWhenInUse', 'NSMotion', 'NSCamera'])(
    'explains %s in its own words',
    (key) => {
      expect(ios.infoPlist[`${key}UsageDescription`]).toMatch(/^Baycrumb /);
    },
  );

  it('asks for nothing else', () => {
    const keys = Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'));

    expect(keys.sort()).toEqual([
      'NSCameraUsageDescription',
      // The development client adds this one, and a build step of its own strips it from releases.
      'NSLocalNetworkUsageDescription',
      'NSLocationWhenInUseUsageDescription',
      'NSMotionUsageDescription',
    ]);
  });

  it('has no background mode', () => {
    expect(ios.infoPlist.UIBackgroundModes).toBeUndefined();
  });

  it('has only the entitlements it uses', () => {
    expect(ios.entitlements).toEqual({
      'com.apple.developer.usernotifications.time-sensitive': true,
      'com.apple.security.application-groups': ['group.com.baycrumb.app'],
    });
  });

  it('leaves the barcode scanner out', () => {
    expect(ios.podfileProperties['expo.camera.barcode-scanner-enabled']).toBe('false');
  });
});

describe('on Android', () => {
  it('requests only the permissions it uses', () => {
    expect(permissions('requested')).toEqual([
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'ACTIVITY_RECOGNITION',
      'CAMERA',
      'HIGH_SAMPLING_RATE_SENSORS',
      'INTERNET',
      'POST_NOTIFICATIONS',
      'POST_PROMOTED_NOTIFICATIONS',
      'RECEIVE_BOOT_COMPLETED',
      'SCHEDULE_EXACT_ALARM',
      'VIBRATE',
    ]);
  });

  it('blocks the permissions that libraries would merge in', () => {
    expect(permissions('blocked')).toEqual([
      'ACCESS_BACKGROUND_LOCATION',
      'READ_EXTERNAL_STORAGE',
      'RECORD_AUDIO',
      'SYSTEM_ALERT_WINDOW',
      'WRITE_EXTERNAL_STORAGE',
      'com.google.android.c2dm.permission.RECEIVE',
    ]);
  });

  it('turns backup off', () => {
    expect(application.$['android:allowBackup']).toBe('false');
  });

  it('has rules against copying data to a new phone', () => {
    expect(application.$['android:dataExtractionRules']).toBe('@xml/baycrumb_extraction_rules');
  });

  it('has no maps key unless one is given', () => {
    const names = application['meta-data']!.map(({ $ }) => $['android:name']);

    expect(names).not.toContain(MAPS_KEY_NAME);
  });

  it('takes the maps key from the environment', () => {
    const withKey = resolveConfig('example-key');

    expect(withKey.application['meta-data']).toContainEqual({
      $: { 'android:name': MAPS_KEY_NAME, 'android:value': 'example-key' },
    });
  });

  it.each([
    ['iconBackground', LIGHT.hero],
    ['splashscreen_background', LIGHT.hero],
    ['notification_icon_color', LIGHT.accent],
  ])('takes %s from the palette', (name, color) => {
    expect(android.colors.resources.color).toContainEqual({ $: { name }, _: color });
  });
});
