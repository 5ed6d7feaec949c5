import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';
import type { DatabaseFile } from './database/Database';
import { privateFolder } from './privateFolder';

/** Where expo-sqlite keeps its files on both platforms. */
const FOLDER = 'SQLite';

export function createPhoneDatabaseFile(): DatabaseFile {
  let connection: SQLiteDatabase | null = null;
  return {
    async open() {
      privateFolder(FOLDER);
      connection ??= await openDatabaseAsync('baycrumb.db');
      return connection;
    },
    async erase() {
      await connection?.closeAsync();
      connection = null;
      // The library's own delete leaves the write-ahead log behind.
      privateFolder(FOLDER).delete();
    },
  };
}
