import { metresBetween } from '../geometry';
import { least } from '../numbers';
import { mayBeSameLevel } from '../position/level';
import { LinkIndex } from './LinkIndex';
import {
  shortestWay,
  toCarThrough,
  WITHIN_REACH_M,
  wayAlong,
  type Position,
  type Way,
  type Waypoint,
} from './way';

/** A point this near an earlier one, with a way back about as long, adds nothing to the route. */
const SAME_PLACE_M = 2;

/** The shortest ways back to the car along a trail. Its first point is the car. */
export class Route {
  private readonly links = new LinkIndex();
  private latest: Waypoint | null = null;

  add(point: Position & { gapBefore: boolean }): void {
    const before = point.gapBefore ? (this.nearestTo(point) ?? this.latest) : this.latest;
    const neighbours = this.waypointsWithin(point, WITHIN_REACH_M);
    const choices = before ? [...neighbours, before] : neighbours;
    const next = least(choices, (choice) => toCarThrough(point, choice));
    const { eastM, northM, level } = point;
    const waypoint = { eastM, northM, level, next, toCarM: next ? toCarThrough(point, next) : 0 };
    this.latest = waypoint;

    // Leaving repeats out keeps searches short, however often the same floor is paced.
    const isRepeat = neighbours.some((earlier) => repeats(waypoint, earlier));
    if (!isRepeat) this.links.add({ from: waypoint, to: next ?? waypoint });

    // A long stretch stays walkable even when the way back from its end is another.
    const isLinked = !isRepeat && before === next;
    if (before && !isLinked && metresBetween(point, before) > WITHIN_REACH_M) {
      this.links.add({ from: waypoint, to: before });
    }
  }

  wayFrom({ eastM, northM, level }: Position): Way | null {
    const position = { eastM, northM, level: this.links.closestLevel(level) };
    const distancesM = this.links.closeTo(position).map((link) => wayAlong(link, position).toJoinM);
    const radiusM = Math.min(...distancesM) + WITHIN_REACH_M;
    return shortestWay(this.links.around(position, radiusM), position);
  }

  private nearestTo(position: Position): Waypoint | null {
    const ends = this.links.closeTo(position).flatMap(({ from, to }) => [from, to]);
    const onLevel = ends.filter((end) => mayBeSameLevel(end.level, position.level));
    const distanceM = (waypoint: Waypoint): number => metresBetween(position, waypoint);
    const close = least(onLevel, distanceM);
    return close && least([close, ...this.waypointsWithin(position, distanceM(close))], distanceM);
  }

  private waypointsWithin(position: Position, radiusM: number): Waypoint[] {
    return this.links
      .around(position, radiusM)
      .map((link) => link.from)
      .filter(
        (waypoint) =>
          mayBeSameLevel(waypoint.level, position.level) &&
          metresBetween(position, waypoint) <= radiusM,
      );
  }
}

function repeats(waypoint: Waypoint, earlier: Waypoint): boolean {
  return (
    earlier.level === waypoint.level &&
    earlier.toCarM <= waypoint.toCarM + SAME_PLACE_M &&
    metresBetween(waypoint, earlier) < SAME_PLACE_M
  );
}
