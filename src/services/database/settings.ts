import type { Settings } from '@/domain/settings';
import { upsert, type RowOf, type Sql } from './sql';

export function putSettings(sql: Sql, settings: Settings): Promise<void> {
  return upsert(sql, 'settings', 'id', { id: 1, ...settings });
}

export async function getSettings(sql: Sql): Promise<Settings | null> {
  const row = await sql.getFirstAsync<RowOf<Settings>>('SELECT * FROM settings', []);
  if (!row) return null;
  return {
    defaultLeadMin: row.defaultLeadMin,
    haptics: row.haptics === 1,
    units: row.units,
    heightCm: row.heightCm,
    streetLookup: row.streetLookup === 1,
    analyticsOptOut: row.analyticsOptOut === 1,
    onboarded: row.onboarded === 1,
  };
}

export function deleteSettings(sql: Sql): Promise<void> {
  return sql.execAsync('DELETE FROM settings');
}
