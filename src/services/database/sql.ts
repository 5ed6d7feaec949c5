export type SqlValue = string | number | boolean | null;

/** The part of expo-sqlite's connection that the app uses. */
export type Sql = {
  execAsync(source: string): Promise<void>;
  runAsync(source: string, params: SqlValue[]): Promise<unknown>;
  getAllAsync<Row>(source: string, params: SqlValue[]): Promise<Row[]>;
  getFirstAsync<Row>(source: string, params: SqlValue[]): Promise<Row | null>;
};

/** SQLite has no booleans, and gives them back as 0 and 1. */
export type RowOf<T> = { [Key in keyof T]: T[Key] extends boolean ? number : T[Key] };

/**
 * On a full disk SQLite rolls back by itself. expo-sqlite's own helper then fails on its ROLLBACK
 * and reports that instead, which hides the one error a driver can do something about.
 */
export async function atomically(sql: Sql, work: () => Promise<void>): Promise<void> {
  await sql.execAsync('BEGIN');
  try {
    await work();
    await sql.execAsync('COMMIT');
  } catch (error) {
    await sql.execAsync('ROLLBACK').catch(() => undefined);
    throw error;
  }
}

/** Not INSERT OR REPLACE, which deletes the old row and takes its children with it. */
export async function upsert(
  sql: Sql,
  table: string,
  key: string,
  row: Record<string, SqlValue>,
): Promise<void> {
  const columns = Object.keys(row);
  const updates = columns
    .filter((name) => name !== key)
    .map((name) => `${name} = excluded.${name}`);
  await sql.runAsync(
    `INSERT INTO ${table} (${columns.join()}) VALUES (${columns.map(() => '?').join()})
     ON CONFLICT (${key}) DO UPDATE SET ${updates.join()}`,
    Object.values(row),
  );
}

/** Deleted text stays readable in the write-ahead log until the log is emptied. */
export async function emptyLog(sql: Sql): Promise<void> {
  await sql.execAsync('PRAGMA wal_checkpoint(TRUNCATE)');
}
