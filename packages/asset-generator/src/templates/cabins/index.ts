import type { Template } from '../kit';

/** In gallery order. */
export const CABIN_TEMPLATES: Template[] = [];
