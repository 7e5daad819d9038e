import { createTaskQueue } from '@/lib/taskQueue';

/** The cards' thumbnails and figures are computed one at a time, so that a card that has left the screen costs nothing. */
export const enqueueCardTask = createTaskQueue();
