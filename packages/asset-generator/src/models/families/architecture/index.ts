import type { ModelFamily } from '../../kit';

export const architectureFamilies: ModelFamily[] = [];
