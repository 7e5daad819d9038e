import type { Template } from '../kit';

/** In gallery order. */
export const CASTLE_TEMPLATES: Template[] = [];
