import type { ModelSection } from '../../modelSection';
import { barbecues } from './barbecues';
import { cityBuildings } from './cityBuildings';
import { fences } from './fences';
import { firePits } from './firePits';
import { fountains } from './fountains';
import { gardenBenches } from './gardenBenches';
import { gardenChairs } from './gardenChairs';
import { gardenLights } from './gardenLights';
import { gardenOrnaments } from './gardenOrnaments';
import { gardenSofas } from './gardenSofas';
import { gardenTables } from './gardenTables';
import { gardenTools } from './gardenTools';
import { gates } from './gates';
import { greenhouses } from './greenhouses';
import { loungers } from './loungers';
import { planters } from './planters';
import { rocks } from './rocks';
import { sheds } from './sheds';
import { yardFixtures } from './yardFixtures';

export const gardenSections: ModelSection[] = [
  {
    id: 'garden-furniture',
    name: { en: 'Garden furniture', es: 'Muebles de jardín' },
    families: [gardenBenches, gardenChairs, gardenTables, gardenSofas, loungers],
  },
  {
    id: 'fences-and-gates',
    name: { en: 'Fences and gates', es: 'Vallas y cancelas' },
    families: [fences, gates],
  },
  {
    id: 'garden-lights',
    name: { en: 'Garden lights', es: 'Iluminación exterior' },
    families: [gardenLights],
  },
  {
    id: 'barbecues-and-fire',
    name: { en: 'Barbecues and fire pits', es: 'Barbacoas y braseros' },
    families: [barbecues, firePits],
  },
  {
    id: 'garden-ornaments',
    name: { en: 'Fountains and ornaments', es: 'Fuentes y adornos' },
    families: [fountains, planters, rocks, gardenOrnaments],
  },
  {
    id: 'sheds-and-tools',
    name: { en: 'Sheds and tools', es: 'Casetas y herramientas' },
    families: [sheds, greenhouses, gardenTools, yardFixtures],
  },
  {
    id: 'neighboring-buildings',
    name: { en: 'Neighbouring buildings', es: 'Edificios vecinos' },
    families: [cityBuildings],
  },
];
