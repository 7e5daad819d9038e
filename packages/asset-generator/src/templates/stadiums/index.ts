import type { Template } from '../kit';

/** In gallery order. */
export const STADIUM_TEMPLATES: Template[] = [];
