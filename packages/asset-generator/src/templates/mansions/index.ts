import type { Template } from '../kit';

/** In gallery order. */
export const MANSION_TEMPLATES: Template[] = [];
