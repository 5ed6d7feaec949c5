import { checkpointAtCar, type Checkpoint } from '@/domain/position/checkpoint';
import type { Baseline } from '@/domain/position/level';
import type { Spot } from '@/domain/spot';
import { pointAtCar, type TrailPoint } from '@/domain/trail/point';
import { getBaseline } from '@/services/database/baselines';
import { getCheckpoint } from '@/services/database/checkpoints';
import type { Sql } from '@/services/database/sql';
import { getPoints } from '@/services/database/trails';

/** What the tracker needs to follow the walk from a spot. */
export type StoredWalk = {
  spot: Spot;
  points: TrailPoint[];
  checkpoint: Checkpoint;
  baseline: Baseline | null;
  wasInterrupted: boolean;
};

export function newWalk(spot: Spot): StoredWalk {
  return {
    spot,
    points: [pointAtCar(spot)],
    checkpoint: checkpointAtCar(spot),
    baseline: null,
    wasInterrupted: false,
  };
}

export async function readWalk(sql: Sql, spot: Spot): Promise<StoredWalk> {
  return {
    spot,
    points: await getPoints(sql, spot.id),
    checkpoint: (await getCheckpoint(sql, spot.id)) ?? checkpointAtCar(spot),
    baseline: await getBaseline(sql, spot.id),
    wasInterrupted: true,
  };
}
