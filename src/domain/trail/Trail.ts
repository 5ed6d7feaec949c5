import { mayBeSameLevel } from '../position/level';
import type { TrailPoint } from './point';
import { Route } from './Route';
import { extendSketch, type Stroke } from './sketch';

/** What is kept in memory of a stored trail: its ways back and its drawing, but not its points. */
export class Trail {
  readonly route = new Route();
  sketch: Stroke[] = [];
  /** Where the trail left the car's level, or its last point if it never did. */
  exit: TrailPoint | null = null;
  private readonly carLevel: number | null;
  private hasLeftCarLevel = false;

  constructor(points: TrailPoint[]) {
    this.carLevel = points[0]?.level ?? null;
    this.add(points);
  }

  add(points: TrailPoint[]): void {
    for (const point of points) {
      this.route.add(point);
      this.hasLeftCarLevel ||= !mayBeSameLevel(point.level, this.carLevel);
      if (!this.hasLeftCarLevel) this.exit = point;
    }
    this.sketch = extendSketch(this.sketch, points);
  }
}
