import type { Template } from '../kit';
import { boutique } from './boutique';
import { cornerCafe } from './cornerCafe';
import { officeBuilding } from './officeBuilding';
import { rivieraHotel } from './rivieraHotel';

/** In gallery order. */
export const COMMERCIAL_TEMPLATES: Template[] = [cornerCafe, rivieraHotel, boutique, officeBuilding];
