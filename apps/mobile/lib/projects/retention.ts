import type { DeletedProject } from '../services/projectRepository';

/** The time for which a soft-deleted project can be restored. */
export const RETENTION_DAYS = 30;
const MILLISECONDS_PER_DAY = 86_400_000;

/** Returns the days until the project is deleted permanently, rounded up. It has expired at 0 or less. */
export function getRemainingDays({ deletedAt }: DeletedProject): number {
  const elapsedMs = Math.max(Date.now() - Date.parse(deletedAt), 0);
  return RETENTION_DAYS - Math.floor(elapsedMs / MILLISECONDS_PER_DAY);
}
