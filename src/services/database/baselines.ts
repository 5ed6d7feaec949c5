import type { Baseline } from '@/domain/position/level';
import { toIso, type IsoTime } from '@/domain/time';
import { upsert, type Sql } from './sql';

type BaselineRow = { spotId: string; groundHpa: number; level: number; capturedAt: IsoTime };

export function putBaseline(sql: Sql, spotId: string, baseline: Baseline): Promise<void> {
  const { groundHpa, level, atMs } = baseline;
  const row: BaselineRow = { spotId, groundHpa, level, capturedAt: toIso(atMs) };
  return upsert(sql, 'pressure_baselines', 'spotId', row);
}

export async function getBaseline(sql: Sql, spotId: string): Promise<Baseline | null> {
  const row = await sql.getFirstAsync<BaselineRow>(
    'SELECT * FROM pressure_baselines WHERE spotId = ?',
    [spotId],
  );
  return row && { groundHpa: row.groundHpa, level: row.level, atMs: Date.parse(row.capturedAt) };
}
