import type { DatabaseFile } from '@/services/database/Database';
import type { Sql, SqlValue } from '@/services/database/sql';
import initSqlJs, { type BindParams, type Database } from 'sql.js';

export type MemoryDatabase = DatabaseFile & {
  sql: Sql;
  /** The database file, as it would lie on disk. */
  bytes(): Uint8Array;
  close(): void;
};

/** Real SQLite for Node, behind the same methods as expo-sqlite. */
export async function createMemoryDatabase(bytes?: Uint8Array): Promise<MemoryDatabase> {
  const sqlite = await initSqlJs();
  let database: Database = new sqlite.Database(bytes);

  async function getAllAsync<Row>(source: string, params: SqlValue[]): Promise<Row[]> {
    const statement = database.prepare(source, params as BindParams);
    try {
      const rows: Row[] = [];
      while (statement.step()) rows.push(statement.getAsObject() as Row);
      return rows;
    } finally {
      statement.free();
    }
  }

  const sql: Sql = {
    execAsync: async (source) => void database.exec(source),
    runAsync: getAllAsync,
    getAllAsync,
    getFirstAsync: async <Row>(source: string, params: SqlValue[]) =>
      (await getAllAsync<Row>(source, params))[0] ?? null,
  };

  return {
    sql,
    open: async () => sql,
    async erase() {
      database.close();
      database = new sqlite.Database();
    },
    bytes: () => database.export(),
    close: () => database.close(),
  };
}
