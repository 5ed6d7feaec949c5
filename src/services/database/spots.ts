import type { Spot } from '@/domain/spot';
import { upsert, type Sql } from './sql';

export function putSpot(sql: Sql, spot: Spot): Promise<void> {
  return upsert(sql, 'spots', 'id', spot);
}

export function getSpot(sql: Sql, id: string): Promise<Spot | null> {
  return sql.getFirstAsync('SELECT * FROM spots WHERE id = ?', [id]);
}

export function getActiveSpot(sql: Sql): Promise<Spot | null> {
  return sql.getFirstAsync(`SELECT * FROM spots WHERE state = 'active'`, []);
}

/** Newest first, continuing after the last spot of the page before. */
export function getEndedSpots(sql: Sql, after: Spot | null, count: number): Promise<Spot[]> {
  return sql.getAllAsync(
    `SELECT * FROM spots WHERE state = 'ended' ${after ? 'AND (createdAt, id) < (?, ?)' : ''}
     ORDER BY createdAt DESC, id DESC LIMIT ?`,
    after ? [after.createdAt, after.id, count] : [count],
  );
}

export async function getPhotoNames(sql: Sql): Promise<string[]> {
  const rows = await sql.getAllAsync<{ photoPath: string }>(
    'SELECT photoPath FROM spots WHERE photoPath IS NOT NULL',
    [],
  );
  return rows.map((row) => row.photoPath);
}

/** Its trail, timer, baseline and checkpoint go with it. */
export async function deleteSpot(sql: Sql, id: string): Promise<void> {
  await sql.runAsync('DELETE FROM spots WHERE id = ?', [id]);
}

export function deleteAllSpots(sql: Sql): Promise<void> {
  return sql.execAsync('DELETE FROM spots');
}
