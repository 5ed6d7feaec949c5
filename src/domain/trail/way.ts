import { closestOnSegment, metresBetween, type Offset } from '../geometry';
import { least } from '../numbers';
import { mayBeSameLevel } from '../position/level';

export type Position = Offset & { level: number | null };

/** A trail point that knows its shortest way to the car. Only the car has no `next`. */
export type Waypoint = Position & { next: Waypoint | null; toCarM: number };

/** A straight stretch that can be walked in either direction. */
export type Link = { from: Waypoint; to: Waypoint };

/** The way back from anywhere: on to `link` at `joinAt`, then from `first` along each `next`. */
export type Way = {
  link: Link;
  joinAt: Offset;
  first: Waypoint;
  toJoinM: number;
  distanceM: number;
};

/** Places this close on one level are taken to have nothing between them. */
export const WITHIN_REACH_M = 10;

export function toCarThrough(position: Offset, waypoint: Waypoint): number {
  return metresBetween(position, waypoint) + waypoint.toCarM;
}

/** A longer link between levels spans a gap, and says nothing of where its stairs are. */
export function isStairs({ from, to }: Link): boolean {
  return !mayBeSameLevel(from.level, to.level) && metresBetween(from, to) <= WITHIN_REACH_M;
}

export function wayAlong(link: Link, position: Offset): Way {
  const { from, to } = link;
  const joinAt = closestOnSegment(position, from, to);
  const throughFromM = toCarThrough(joinAt, from);
  const throughToM = toCarThrough(joinAt, to);
  const first = throughFromM < throughToM ? from : to;
  const toJoinM = metresBetween(position, joinAt);
  return { link, joinAt, first, toJoinM, distanceM: toJoinM + Math.min(throughFromM, throughToM) };
}

/** Of the links about as near as the nearest, the one with the least left to walk. */
export function shortestWay(links: Link[], position: Offset): Way | null {
  const ways = links.map((link) => wayAlong(link, position));
  const nearest = least(ways, (way) => way.toJoinM);
  if (!nearest) return null;
  const near = ways.filter((way) => way.toJoinM <= nearest.toJoinM + WITHIN_REACH_M);
  return least(near, (way) => way.distanceM);
}
