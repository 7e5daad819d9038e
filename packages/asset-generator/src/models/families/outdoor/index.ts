import type { ModelSection } from '../modelSection';
import { deckSections } from './decks';
import { gardenSections } from './garden';
import { pergolaSections } from './pergolas';
import { poolSections } from './pools';
import { sportSections } from './sports';
import { vegetationSections } from './vegetation';
import { vehicleSections } from './vehicles';

export const outdoorSections: ModelSection[] = [
  ...vegetationSections,
  ...vehicleSections,
  ...sportSections,
  ...poolSections,
  ...deckSections,
  ...pergolaSections,
  ...gardenSections,
];
