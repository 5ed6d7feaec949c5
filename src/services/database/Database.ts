import pLimit from 'p-limit';
import { migrate } from './migrations';
import type { Sql } from './sql';

export type DatabaseFile = { open(): Promise<Sql>; erase(): Promise<void> };

const PRAGMAS = 'PRAGMA foreign_keys = ON; PRAGMA secure_delete = ON; PRAGMA journal_mode = WAL';

/** One connection, lent to one job at a time, so no statement lands in another's transaction. */
export class Database {
  private readonly file: DatabaseFile;
  private readonly queue = pLimit(1);
  private sql: Sql | null = null;

  constructor(file: DatabaseFile) {
    this.file = file;
  }

  inTurn<T>(job: (sql: Sql) => Promise<T>): Promise<T> {
    return this.queue(async () => {
      this.sql ??= await this.connect();
      return job(this.sql);
    });
  }

  /** The last resort for a file that cannot be opened. */
  erase(): Promise<void> {
    return this.queue(() => {
      this.sql = null;
      return this.file.erase();
    });
  }

  private async connect(): Promise<Sql> {
    const sql = await this.file.open();
    await sql.execAsync(PRAGMAS);
    await migrate(sql);
    return sql;
  }
}
