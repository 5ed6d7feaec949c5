import type { TrailPoint } from '@/domain/trail/point';
import type { RowOf, Sql } from './sql';

const COLUMNS = 't, lat, lon, eastM, northM, source, level, pressureHpa, gapBefore';

export async function appendPoint(sql: Sql, spotId: string, point: TrailPoint): Promise<void> {
  const { t, lat, lon, eastM, northM, source, level, pressureHpa, gapBefore } = point;
  await sql.runAsync(
    `INSERT INTO trail_points (spotId, seq, ${COLUMNS})
     VALUES (?, coalesce((SELECT max(seq) FROM trail_points WHERE spotId = ?) + 1, 0),
             ?, ?, ?, ?, ?, ?, ?, ?, ?)`,
    [spotId, spotId, t, lat, lon, eastM, northM, source, level, pressureHpa, gapBefore],
  );
}

export async function getPoints(sql: Sql, spotId: string): Promise<TrailPoint[]> {
  const rows = await sql.getAllAsync<RowOf<TrailPoint>>(
    `SELECT ${COLUMNS} FROM trail_points WHERE spotId = ? ORDER BY seq`,
    [spotId],
  );
  return rows.map((row) => ({ ...row, gapBefore: row.gapBefore === 1 }));
}

/** Fills in what anchoring learned about a whole trail. Its shape and times stay as recorded. */
export async function placePoints(sql: Sql, spotId: string, points: TrailPoint[]): Promise<void> {
  await sql.runAsync(
    `WITH placed AS MATERIALIZED (SELECT key, value FROM json_each(?))
     UPDATE trail_points SET lat = value ->> 0, lon = value ->> 1, level = value ->> 2
     FROM placed WHERE spotId = ? AND seq = placed.key`,
    [JSON.stringify(points.map(({ lat, lon, level }) => [lat, lon, level])), spotId],
  );
}
