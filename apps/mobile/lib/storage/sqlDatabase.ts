export type SqlValue = string | number | null;

/** The part of expo-sqlite's asynchronous API that the app uses. */
export interface SqlDatabase {
  execAsync(sql: string): Promise<void>;
  runAsync(sql: string, parameters: SqlValue[]): Promise<unknown>;
  getAllAsync<Row>(sql: string, parameters: SqlValue[]): Promise<Row[]>;
  isInTransactionAsync(): Promise<boolean>;
}

/**
 * Commits the statements of `task` together. SQLite rolls back by itself on a full disk, and expo-sqlite's own
 * helper then replaces that error with "cannot rollback".
 */
export async function runTransaction(database: SqlDatabase, task: () => Promise<void>): Promise<void> {
  await database.execAsync('BEGIN IMMEDIATE');
  try {
    await task();
    await database.execAsync('COMMIT');
  } catch (error) {
    if (await database.isInTransactionAsync()) await database.execAsync('ROLLBACK');
    throw error;
  }
}
