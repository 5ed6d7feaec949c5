import { bearingBetween, metresBetween, ORIGIN, type Offset } from '../geometry';
import { mayBeSameLevel } from '../position/level';
import type { Walker } from '../position/walker';
import { isStairs, type Way } from './way';

export type Guidance = {
  distanceM: number;
  /** Clockwise from true north. */
  bearingDeg: number;
  /** `atStairs` is where the way back leaves the walker's level. */
  stage: 'walking' | 'atStairs' | 'nearby' | 'arrived';
  /** The length of the straight line, when that is worth offering. */
  shortcutM: number | null;
  isStraight: boolean;
};

const LOOK_AHEAD_M = 15;
export const ARRIVAL_M = 10;
const AT_STAIRS_M = 6;
const SHORTCUT_SAVES_OVER_M = 50;

type Situation = { walker: Walker; way: Way; carLevel: number | null; goingStraight: boolean };

export function guide({ walker, way, carLevel, goingStraight }: Situation): Guidance {
  const straightM = metresBetween(walker, ORIGIN);
  const onCarLevel = mayBeSameLevel(walker.level, carLevel);
  const closeness = onCarLevel ? closenessAt(straightM, walker.doubtM) : 'walking';
  if (goingStraight && onCarLevel) {
    const bearingDeg = bearingBetween(walker, ORIGIN);
    return {
      distanceM: straightM,
      bearingDeg,
      stage: closeness,
      shortcutM: null,
      isStraight: true,
    };
  }

  const { target, changesLevel } = aim(walker, way);
  const atStairs = changesLevel && metresBetween(walker, target) <= AT_STAIRS_M;
  const isShortcut =
    straightM < way.distanceM / 2 && way.distanceM - straightM > SHORTCUT_SAVES_OVER_M;
  return {
    distanceM: way.distanceM,
    bearingDeg: bearingBetween(walker, target),
    stage: atStairs && !onCarLevel ? 'atStairs' : closeness,
    shortcutM: onCarLevel && isShortcut ? straightM : null,
    isStraight: false,
  };
}

/** Whether there is a way to the car with some of it still to walk. */
export function isGuiding(guidance: Guidance | null): boolean {
  return guidance !== null && guidance.stage !== 'arrived';
}

function closenessAt(straightM: number, doubtM: number): Guidance['stage'] {
  if (straightM <= ARRIVAL_M) return 'arrived';
  return straightM <= ARRIVAL_M + doubtM ? 'nearby' : 'walking';
}

/** Looks past the scatter of the nearest points, but never through a floor. */
function aim(walker: Walker, way: Way): { target: Offset; changesLevel: boolean } {
  const joinsOnStairs = isStairs(way.link) && !mayBeSameLevel(way.first.level, walker.level);
  if (joinsOnStairs) return { target: way.joinAt, changesLevel: true };

  let target = way.first;
  let aheadM = metresBetween(way.joinAt, target);
  while (target.next && aheadM < LOOK_AHEAD_M) {
    const leavesLevel =
      target.level === walker.level && isStairs({ from: target, to: target.next });
    if (leavesLevel) return { target, changesLevel: true };
    aheadM += metresBetween(target, target.next);
    target = target.next;
  }
  return { target, changesLevel: false };
}
