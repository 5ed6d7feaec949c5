import type { PermissionStatus } from '@/domain/access';
import { actionOfLink, type RequestedAction } from '@/domain/links';
import type { Snapshot } from '@/domain/snapshot';
import { silentSink } from '@/services/analyticsSink';
import type { DatabaseFile } from '@/services/database/Database';
import type { Services } from '@/services/Services';
import { createClock, type StandInClock } from './clock';
import { createEmitter, createMailbox, createSetting, type Emitter, type Setting } from './emitter';
import { createNotifier, type StandInNotifier } from './notifier';
import { createPermission, type StandInPermission } from './permission';
import { createPhotos, type StandInPhotos } from './photos';
import {
  createLocation,
  createSensors,
  type StandInLocation,
  type StandInSensors,
} from './sensors';
import { streetNear } from './town';

/** What the app has sent out through the phone. */
type Output = {
  snapshots: Snapshot[];
  haptics: { kind: 'tick' | 'tap'; atMs: number }[];
  announcements: string[];
  openedUrls: string[];
  shared: string[];
  isKeptAwake: boolean;
};

/** Every service as a stand-in, with the handles that work them. */
export type StandInPhone = Services & {
  camera: StandInPermission<PermissionStatus>;
  clock: StandInClock;
  crashes: Emitter<unknown>;
  exactAlarms: StandInPermission<PermissionStatus>;
  location: StandInLocation;
  notifier: StandInNotifier;
  photos: StandInPhotos;
  sensors: StandInSensors;
  foreground: Setting<boolean>;
  online: Setting<boolean>;
  openLink(url: string): void;
  output: Output;
};

export function createPhone(databaseFile: DatabaseFile, startMs: number): StandInPhone {
  const clock = createClock(startMs);
  const foreground = createSetting(true);
  const online = createSetting(true);
  const requests = createMailbox<RequestedAction>();
  const output: Output = {
    snapshots: [],
    haptics: [],
    announcements: [],
    openedUrls: [],
    shared: [],
    isKeptAwake: false,
  };
  let idsGiven = 0;

  return {
    analyticsSink: silentSink,
    camera: createPermission<PermissionStatus>('granted'),
    clock,
    crashes: createEmitter(),
    databaseFile,
    display: {
      keepAwake() {
        output.isKeptAwake = true;
        return () => (output.isKeptAwake = false);
      },
      announce: (words) => output.announcements.push(words),
    },
    exactAlarms: createPermission<PermissionStatus>('granted'),
    geocoder: {
      async streetAt(place) {
        if (!online.value) throw new Error('Offline');
        return streetNear(place);
      },
    },
    haptics: {
      tick: async () => void output.haptics.push({ kind: 'tick', atMs: clock.now() }),
      tap: async () => void output.haptics.push({ kind: 'tap', atMs: clock.now() }),
    },
    lifecycle: { watchForeground: foreground.watch },
    locale: { tag: 'en-GB', uses24HourClock: true, units: 'm' },
    location: createLocation(),
    network: { watchOnline: online.watch },
    newId: () => `${startMs}-${++idsGiven}`,
    notifier: createNotifier(clock),
    otherApps: {
      openUrl: async (url) => output.openedUrls.push(url),
      share: async (message) => output.shared.push(message),
    },
    photos: createPhotos(),
    requests,
    sensors: createSensors(),
    surfaces: { publish: async (snapshot) => void output.snapshots.push(snapshot) },
    foreground,
    online,
    openLink(url) {
      const action = actionOfLink(url);
      if (action) requests.send(action);
    },
    output,
  };
}
