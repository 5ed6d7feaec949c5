import type { Checkpoint } from '@/domain/position/checkpoint';
import type { Baseline } from '@/domain/position/level';
import type { Spot } from '@/domain/spot';
import { placeBeside, placeTrail, pointAtCar, type TrailPoint } from '@/domain/trail/point';
import { Trail } from '@/domain/trail/Trail';
import { putBaseline } from '@/services/database/baselines';
import { putCheckpoint } from '@/services/database/checkpoints';
import { putSpot } from '@/services/database/spots';
import { atomically, type Sql } from '@/services/database/sql';
import { appendPoint, getPoints, placePoints } from '@/services/database/trails';
import { withDatabase } from '../attempt';
import { spotChanged } from '../parking/slice';
import type { Dispatch } from '../thunk';
import { trailSketched } from './slice';
import type { StoredWalk } from './storedWalk';

/** Writes one spot's walk to the database, and keeps the trail in memory in step with it. */
export class TrailKeeper {
  trail: Trail;
  lastPoint: TrailPoint;
  isFailing = false;
  private hasGap: boolean;
  private newestCheckpoint: Checkpoint | null = null;
  private readonly spotId: string;
  private readonly dispatch: Dispatch;

  constructor({ spot, points, wasInterrupted }: StoredWalk, dispatch: Dispatch) {
    this.trail = new Trail(points);
    this.lastPoint = points.at(-1) ?? pointAtCar(spot);
    this.hasGap = wasInterrupted;
    this.spotId = spot.id;
    this.dispatch = dispatch;
    dispatch(trailSketched(this.trail.sketch));
  }

  openGap(): void {
    this.hasGap = true;
  }

  async append(taken: Omit<TrailPoint, 'lat' | 'lon' | 'gapBefore'>): Promise<void> {
    const hadGap = this.hasGap;
    this.hasGap = false;
    this.lastPoint = { ...this.lastPoint, ...taken };
    await this.write(async (sql, spot) => {
      // A point that failed to be stored leaves a gap like any other missed stretch.
      const point = { ...taken, ...placeBeside(spot, taken), gapBefore: hadGap || this.isFailing };
      try {
        await appendPoint(sql, spot.id, point);
        this.isFailing = false;
      } catch (error) {
        this.isFailing = true;
        throw error;
      }
      this.trail.add([point]);
      this.dispatch(trailSketched(this.trail.sketch));
    });
  }

  /** Changes the car's place or level, and brings the trail along. */
  revise(change: (spot: Spot) => Spot, groundHpa: number | null = null): Promise<boolean> {
    return this.write(async (sql, before) => {
      const spot = change(before);
      if (spot === before) return;
      const points = placeTrail(await getPoints(sql, spot.id), spot, groundHpa);
      await atomically(sql, async () => {
        await putSpot(sql, spot);
        await placePoints(sql, spot.id, points);
      });
      this.trail = new Trail(points);
      this.lastPoint = { ...this.lastPoint, level: points.at(-1)?.level ?? null };
      this.dispatch(spotChanged(spot));
      this.dispatch(trailSketched(this.trail.sketch));
    });
  }

  saveProgress(checkpoint: Checkpoint, baseline: Baseline | null): Promise<boolean> {
    this.newestCheckpoint = checkpoint;
    return this.write(async (sql, spot) => {
      // On a slow disk these would queue up in front of the driver's next tap.
      if (checkpoint !== this.newestCheckpoint) return;
      await putCheckpoint(sql, spot.id, checkpoint);
      if (baseline) await putBaseline(sql, spot.id, baseline);
    });
  }

  /** Skips the job if the spot has been ended or undone while it waited. */
  private write(job: (sql: Sql, spot: Spot) => Promise<void>): Promise<boolean> {
    return this.dispatch(
      withDatabase(null, async (sql, { getState }) => {
        const { spot } = getState().parking;
        if (spot?.id === this.spotId) await job(sql, spot);
      }),
    );
  }
}
