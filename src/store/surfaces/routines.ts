import { attempt, type Attempt } from '../attempt';
import type { Routine } from '../routine';
import { selectIsReady } from '../shell/selectors';
import { roundAwayM, snapshotOf } from './snapshot';

function publishSnapshot(): Attempt {
  return attempt(null, ({ getState, queues, surfaces, wording }) =>
    queues.surfaces(() => {
      const { parking, meter, tracking, settings } = getState();
      const facts = {
        spot: parking.spot,
        timer: meter.timer,
        lastSeen: tracking.lastSeen,
        units: settings.units,
      };
      return surfaces.publish(snapshotOf(facts, wording));
    }),
  );
}

export const surfaceRoutines: Routine[] = [
  {
    when: selectIsReady,
    again: ({ parking, meter, tracking: { lastSeen }, settings, device }) => [
      parking.spot,
      meter.timer?.expiresAt,
      meter.timer?.state,
      lastSeen && roundAwayM(lastSeen.awayM, settings.units),
      lastSeen?.atMs,
      settings.units,
      // A Live Activity can start only in the foreground, and Android's needs the permission.
      device.foreground,
      device.access.notifications,
    ],
    run: ({ dispatch }) => void dispatch(publishSnapshot()),
  },
];
