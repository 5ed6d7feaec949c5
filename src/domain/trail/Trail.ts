import { metresBetween, ORIGIN } from '../geometry';
import { mayBeSameLevel } from '../position/level';
import { ARRIVAL_M } from './guidance';
import type { TrailPoint } from './point';
import { Route } from './Route';
import { extendSketch, type Stroke } from './sketch';

/** What is kept in memory of a stored trail: its ways back and its drawing, but not its points. */
export class Trail {
  readonly route = new Route();
  sketch: Stroke[] = [];
  private lastOnCarLevel: TrailPoint | null = null;
  private readonly carLevel: number | null;
  private hasLeftCarLevel = false;

  constructor(points: TrailPoint[]) {
    this.carLevel = points[0]?.level ?? null;
    this.add(points);
  }

  /**
   * Where the trail left the car's level, or its last point if it never did. Null when that is at
   * the car, as when the phone was locked right after Save: starting there would claim arrival.
   */
  get exit(): TrailPoint | null {
    const last = this.lastOnCarLevel;
    return last && metresBetween(last, ORIGIN) > ARRIVAL_M ? last : null;
  }

  add(points: TrailPoint[]): void {
    for (const point of points) {
      this.route.add(point);
      this.hasLeftCarLevel ||= !mayBeSameLevel(point.level, this.carLevel);
      if (!this.hasLeftCarLevel) this.lastOnCarLevel = point;
    }
    this.sketch = extendSketch(this.sketch, points);
  }
}
