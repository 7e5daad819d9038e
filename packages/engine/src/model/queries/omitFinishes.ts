import { memoizeByReference } from '../../foundation/caches/referenceCache';
import { type Room, roomFinishesSchema } from '../schemas/roomSchema';
import type { Wall } from '../schemas/wallSchema';

const WALL_FINISH_FIELDS: (keyof Wall)[] = ['materialId', 'leftFinishId', 'rightFinishId'];
const FINISH_FIELDS = new Set([...WALL_FINISH_FIELDS, ...Object.keys(roomFinishesSchema.shape)]);

/** Returns the fields of `entity` that can affect the shape or position of another element. */
export const omitFinishes = memoizeByReference((entity: Wall | Room): object =>
  Object.fromEntries(Object.entries(entity).filter(([field]) => !FINISH_FIELDS.has(field))),
);
