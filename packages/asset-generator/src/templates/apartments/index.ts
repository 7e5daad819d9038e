import type { Template } from '../kit';

/** In gallery order. */
export const APARTMENT_TEMPLATES: Template[] = [];
