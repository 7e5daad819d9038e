import type { Template } from '../kit';
import { gardenHouse } from './gardenHouse';

/** In gallery order. */
export const HOUSE_TEMPLATES: Template[] = [gardenHouse];
