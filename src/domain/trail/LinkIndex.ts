import RBush, { type BBox } from 'rbush';
import knn from 'rbush-knn';
import { mayBeSameLevel } from '../position/level';
import type { Link, Position } from './way';

type Tree = RBush<Link & BBox>;

/** Up to this radius a square search is cheapest. Beyond it, its corners take in too much. */
const SQUARE_SEARCH_UP_TO_M = 25;

/** Finds the links near a position without looking at the others. It keeps one R-tree a level. */
export class LinkIndex {
  private readonly trees = new Map<number | null, Tree>();

  /** Stairs belong to the levels at both of their ends. */
  add({ from, to }: Link): void {
    const entry = {
      from,
      to,
      minX: Math.min(from.eastM, to.eastM),
      maxX: Math.max(from.eastM, to.eastM),
      minY: Math.min(from.northM, to.northM),
      maxY: Math.max(from.northM, to.northM),
    };
    this.treeFor(from.level).insert(entry);
    if (to.level !== from.level) this.treeFor(to.level).insert(entry);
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
    return this.treesOn(level).flatMap((tree) =>
      radiusM <= SQUARE_SEARCH_UP_TO_M
        ? tree.search(square)
        : knn(tree, eastM, northM, Infinity, undefined, radiusM),
    );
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
