import type { ModelFamily } from '../../kit';

export const outdoorFamilies: ModelFamily[] = [];
