import RBush, { type BBox } from 'rbush';
import knn from 'rbush-knn';
import { least } from '../numbers';
import { mayBeSameLevel } from '../position/level';
import type { Link, Position } from './way';

type Tree = RBush<Link & BBox>;

/** Up to this radius a square search is cheapest. Beyond it, its corners take in too much. */
const SQUARE_SEARCH_UP_TO_M = 25;

/** Finds the links near a position without looking at the others. It keeps one R-tree a level. */
export class LinkIndex {
  private readonly trees = new Map<number | null, Tree>();

  add({ from, to }: Link): void {
    const entry = {
      from,
      to,
      minX: Math.min(from.eastM, to.eastM),
      maxX: Math.max(from.eastM, to.eastM),
      minY: Math.min(from.northM, to.northM),
      maxY: Math.max(from.northM, to.northM),
    };
    for (const level of levelsBetween(from.level, to.level)) this.treeFor(level).insert(entry);
  }

  /** The level itself if the trail reaches it, and the closest one that it does otherwise. */
  closestLevel(level: number | null): number | null {
    if (level === null) return null;
    const known = [...this.trees.keys()].filter((own) => own !== null);
    return this.trees.has(null) ? level : least(known, (own) => Math.abs(own - level));
  }

  /** A few links that are roughly the nearest, good for bounding a search. */
  closeTo({ eastM, northM, level }: Position): Link[] {
    return this.treesOn(level).flatMap((tree) => knn(tree, eastM, northM, 1));
  }

  /** Every link within the radius, and some just outside it. */
  around({ eastM, northM, level }: Position, radiusM: number): Link[] {
    const square = {
      minX: eastM - radiusM,
      maxX: eastM + radiusM,
      minY: northM - radiusM,
      maxY: northM + radiusM,
    };
    let found: Link[] = [];
    for (const tree of this.treesOn(level)) {
      found = found.concat(
        radiusM <= SQUARE_SEARCH_UP_TO_M
          ? tree.search(square)
          : knn(tree, eastM, northM, Infinity, undefined, radiusM),
      );
    }
    return found;
  }

  private treeFor(level: number | null): Tree {
    const tree = this.trees.get(level) ?? new RBush();
    this.trees.set(level, tree);
    return tree;
  }

  private treesOn(level: number | null): Tree[] {
    return [...this.trees].filter(([own]) => mayBeSameLevel(own, level)).map(([, tree]) => tree);
  }
}

/** A lift or stairs can be joined on every level that it passes. */
function levelsBetween(one: number | null, other: number | null): (number | null)[] {
  if (one === other) return [one];
  if (one === null || other === null) return [one, other];
  const lowest = Math.min(one, other);
  return Array.from({ length: Math.abs(one - other) + 1 }, (_, above) => lowest + above);
}
