import type { DatabaseFile } from '@/services/database/Database';
import { deleteDatabaseAsync, openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';

const NAME = 'baycrumb-dev.db';

/** expo-sqlite itself, so what is saved survives a reload. A browser allows one tab at a time. */
export function createDevDatabaseFile(): DatabaseFile {
  let connection: SQLiteDatabase | null = null;
  return {
    open: async () => (connection ??= await openDatabaseAsync(NAME)),
    async erase() {
      await connection?.closeAsync();
      connection = null;
      await deleteDatabaseAsync(NAME);
    },
  };
}
