import type { Template } from '../kit';

/** In gallery order. */
export const COMMERCIAL_TEMPLATES: Template[] = [];
