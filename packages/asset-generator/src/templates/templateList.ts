import type { TemplateCategory } from '@atrio/catalog';

import { APARTMENT_TEMPLATES } from './apartments';
import { CABIN_TEMPLATES } from './cabins';
import { CASTLE_TEMPLATES } from './castles';
import { COMMERCIAL_TEMPLATES } from './commercial';
import { HOUSE_TEMPLATES } from './houses';
import type { Template } from './kit';
import { LANDMARK_TEMPLATES } from './landmarks';
import { MANSION_TEMPLATES } from './mansions';
import { STADIUM_TEMPLATES } from './stadiums';

export const TEMPLATES_BY_CATEGORY: Record<TemplateCategory, Template[]> = {
  houses: HOUSE_TEMPLATES,
  apartments: APARTMENT_TEMPLATES,
  mansions: MANSION_TEMPLATES,
  cabins: CABIN_TEMPLATES,
  commercial: COMMERCIAL_TEMPLATES,
  castles: CASTLE_TEMPLATES,
  stadiums: STADIUM_TEMPLATES,
  landmarks: LANDMARK_TEMPLATES,
};
