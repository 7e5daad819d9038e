import type { Template } from '../kit';

/** In gallery order. */
export const LANDMARK_TEMPLATES: Template[] = [];
