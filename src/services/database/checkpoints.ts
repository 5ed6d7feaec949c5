import type { Checkpoint } from '@/domain/position/checkpoint';
import { upsert, type Sql } from './sql';

export function putCheckpoint(sql: Sql, spotId: string, checkpoint: Checkpoint): Promise<void> {
  return upsert(sql, 'checkpoints', 'spotId', { spotId, ...checkpoint });
}

export function getCheckpoint(sql: Sql, spotId: string): Promise<Checkpoint | null> {
  return sql.getFirstAsync('SELECT * FROM checkpoints WHERE spotId = ?', [spotId]);
}
