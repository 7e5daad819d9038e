import type { ModelSection } from '../../modelSection';
import { bedroomBenches } from './bedroomBenches';
import { clothesRails } from './clothesRails';
import { doubleBeds } from './doubleBeds';
import { dressers } from './dressers';
import { dressingTables } from './dressingTables';
import { nightstands } from './nightstands';
import { roomDividers } from './roomDividers';
import { singleBeds } from './singleBeds';
import { wardrobes } from './wardrobes';

export const bedroomSections: ModelSection[] = [
  { id: 'beds', name: { en: 'Beds', es: 'Camas' }, families: [doubleBeds, singleBeds] },
  {
    id: 'bedroom-storage',
    name: { en: 'Wardrobes and dressers', es: 'Armarios y cómodas' },
    families: [wardrobes, dressers, clothesRails],
  },
  {
    id: 'bedroom-accents',
    name: { en: 'Nightstands and accents', es: 'Mesitas y complementos' },
    families: [nightstands, dressingTables, bedroomBenches, roomDividers],
  },
];
