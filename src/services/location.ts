import * as ExpoLocation from 'expo-location';
import { Linking, Platform } from 'react-native';
import type { LocationAccess } from '@/domain/access';
import { turnDeg } from '@/domain/geometry';
import type { Fix } from '@/domain/position/fix';
import { keepWatching } from './keepWatching';
import { statusOf, type Permitted } from './permission';
import type { Watch } from './watch';

export type Location = Permitted<LocationAccess> & {
  watchFixes: Watch<Fix>;
  /** Degrees from true north to magnetic north, east positive. */
  watchDeclination: Watch<number>;
};

/** Any distance filter would make standing still look like losing the signal. */
const EVERY_FIX: ExpoLocation.LocationOptions = {
  accuracy: ExpoLocation.Accuracy.BestForNavigation,
  distanceInterval: 0,
  timeInterval: 1000,
  mayShowUserSettingsDialog: false,
};

function fixOf(coords: ExpoLocation.LocationObjectCoords, atMs: number): Fix | null {
  const { latitude, longitude, accuracy, speed } = coords;
  if (accuracy === null || accuracy <= 0) return null;
  return {
    lat: latitude,
    lon: longitude,
    atMs,
    accuracyM: accuracy,
    speedMps: speed !== null && speed >= 0 ? speed : null,
  };
}

/** Android also gives valid negative headings, where magnetic north lies to the west. */
function knowsTrueNorth(trueHeading: number): boolean {
  return Platform.OS === 'ios' ? trueHeading >= 0 : trueHeading !== -1;
}

export const phoneLocation: Location = {
  async permissionStatus() {
    if (!(await ExpoLocation.hasServicesEnabledAsync())) return 'off';
    const answer = await ExpoLocation.getForegroundPermissionsAsync();
    const isRough = answer.ios?.accuracy === 'reduced' || answer.android?.accuracy === 'coarse';
    return answer.granted && isRough ? 'approximate' : statusOf(answer);
  },

  requestPermission: () => ExpoLocation.requestForegroundPermissionsAsync(),

  async openSettings() {
    if (Platform.OS === 'android' && !(await ExpoLocation.hasServicesEnabledAsync())) {
      return Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS');
    }
    return Linking.openSettings();
  },

  watchFixes(listener) {
    let previousTimestamp = Infinity;
    function report({ coords, timestamp }: ExpoLocation.LocationObject): void {
      // The first fix may be a cached one, so it keeps its age. Android can stamp fixes with
      // satellite time, by which all would look old on a phone whose clock runs fast.
      const isLive = Platform.OS === 'android' && timestamp > previousTimestamp;
      previousTimestamp = timestamp;
      const fix = fixOf(coords, isLive ? Date.now() : Math.min(timestamp, Date.now()));
      if (fix) listener(fix);
    }
    return keepWatching((onError) => ExpoLocation.watchPositionAsync(EVERY_FIX, report, onError));
  },

  watchDeclination(listener) {
    function report({ magHeading, trueHeading }: ExpoLocation.LocationHeadingObject): void {
      if (knowsTrueNorth(trueHeading)) listener(turnDeg(magHeading, trueHeading));
    }
    return keepWatching((onError) => ExpoLocation.watchHeadingAsync(report, onError));
  },
};
