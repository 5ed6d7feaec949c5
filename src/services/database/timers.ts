import type { MeterTimer } from '@/domain/meter/timer';
import { upsert, type Sql } from './sql';

type TimerRow = Omit<MeterTimer, 'notificationIds'> & { notificationIds: string };

export function putTimer(sql: Sql, timer: MeterTimer): Promise<void> {
  const row: TimerRow = { ...timer, notificationIds: JSON.stringify(timer.notificationIds) };
  return upsert(sql, 'meter_timers', 'spotId', row);
}

/** A cancelled timer counts as none. */
export async function getTimer(sql: Sql, spotId: string): Promise<MeterTimer | null> {
  const row = await sql.getFirstAsync<TimerRow>(
    `SELECT * FROM meter_timers WHERE spotId = ? AND state != 'cancelled'`,
    [spotId],
  );
  return row && { ...row, notificationIds: JSON.parse(row.notificationIds) as string[] };
}

export async function hasHadTimer(sql: Sql): Promise<boolean> {
  return (await sql.getFirstAsync('SELECT 1 FROM meter_timers LIMIT 1', [])) !== null;
}
