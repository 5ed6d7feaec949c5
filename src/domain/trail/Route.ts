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
  /** Waypoints that a later one offers a shorter way from. */
  private readonly outdone = new Set<Waypoint>();
  private latest: Waypoint | null = null;

  add(point: Position & { gapBefore: boolean }): void {
    const before = point.gapBefore ? (this.nearestTo(point) ?? this.latest) : this.latest;
    // Using waypoints again keeps the route small, however often the same floor is paced.
    const waypoint = this.waypointAt(point, before) ?? this.addWaypoint(point, before);
    this.latest = waypoint;

    // A long stretch stays walkable even when the way back from its end is another.
    const isLinked = waypoint.next === before || before?.next === waypoint;
    if (before && !isLinked && metresBetween(waypoint, before) > WITHIN_REACH_M) {
      this.links.add({ from: waypoint, to: before });
    }
  }

  wayFrom({ eastM, northM, level }: Position): Way | null {
    const position = { eastM, northM, level: this.links.closestLevel(level) };
    const distancesM = this.links.closeTo(position).map((link) => wayAlong(link, position).toJoinM);
    const radiusM = Math.min(...distancesM) + WITHIN_REACH_M;
    return shortestWay(this.links.around(position, radiusM), position);
  }

  private waypointAt(position: Position, before: Waypoint | null): Waypoint | undefined {
    const longestM = before ? toCarThrough(position, before) + SAME_PLACE_M : Infinity;
    return this.waypointsWithin(position, SAME_PLACE_M).find(
      (earlier) =>
        earlier.level === position.level &&
        earlier.toCarM <= longestM &&
        !this.outdone.has(earlier),
    );
  }

  private addWaypoint(position: Position, before: Waypoint | null): Waypoint {
    const neighbours = this.waypointsWithin(position, WITHIN_REACH_M);
    const choices = before ? [...neighbours, before] : neighbours;
    const next = least(choices, (choice) => toCarThrough(position, choice));
    const { eastM, northM, level } = position;
    const waypoint = {
      eastM,
      northM,
      level,
      next,
      toCarM: next ? toCarThrough(position, next) : 0,
    };

    this.links.add({ from: waypoint, to: next ?? waypoint });
    for (const earlier of neighbours) {
      if (toCarThrough(earlier, waypoint) + SAME_PLACE_M < earlier.toCarM) {
        this.outdone.add(earlier);
      }
    }
    return waypoint;
  }

  private nearestTo(position: Position): Waypoint | null {
    const ends = this.links.closeTo(position).flatMap(({ from, to }) => [from, to]);
    const onLevel = ends.filter((end) => mayBeSameLevel(end.level, position.level));
    const distanceM = (waypoint: Waypoint): number => metresBetween(position, waypoint);
    const close = least(onLevel, distanceM);
    return close && least([close, ...this.waypointsWithin(position, distanceM(close))], distanceM);
  }

  private waypointsWithin(position: Position, radiusM: number): Waypoint[] {
    const found: Waypoint[] = [];
    for (const { from } of this.links.around(position, radiusM)) {
      const isWithin = metresBetween(position, from) <= radiusM;
      if (isWithin && mayBeSameLevel(from.level, position.level)) found.push(from);
    }
    return found;
  }
}
