export const MAX_RECENT_ITEM_COUNT = 24;

/** Returns `recentIds` with `catalogId` moved or added to the front. */
export function addRecentId(recentIds: string[], catalogId: string): string[] {
  return [catalogId, ...recentIds.filter((id) => id !== catalogId)].slice(0, MAX_RECENT_ITEM_COUNT);
}
