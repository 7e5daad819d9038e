import type { Database } from 'better-sqlite3';

import type { SqlDatabase } from '@/lib/storage/sqlDatabase';

/** Gives a better-sqlite3 connection the API of expo-sqlite, so that the app's SQL runs on real SQLite. */
export function adaptNodeDatabase(database: Database): SqlDatabase {
  return {
    async execAsync(sql) {
      database.exec(sql);
    },
    runAsync: async (sql, parameters) => database.prepare(sql).run(parameters),
    getAllAsync: async <Row>(sql: string, parameters: unknown[]) =>
      database.prepare(sql).all(parameters) as Row[],
    isInTransactionAsync: async () => database.inTransaction,
  };
}
