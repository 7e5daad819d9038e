import type { ModelSection } from '../../modelSection';
import { changingTables } from './changingTables';
import { childrensBeds } from './childrensBeds';
import { childrensTables } from './childrensTables';
import { cribs } from './cribs';
import { easels } from './easels';
import { highChairs } from './highChairs';
import { playhouses } from './playhouses';
import { rockingHorses } from './rockingHorses';
import { toyStorage } from './toyStorage';
import { toys } from './toys';

export const childrenSections: ModelSection[] = [
  {
    id: 'nursery',
    name: { en: 'Beds and nursery', es: 'Camas y bebé' },
    families: [childrensBeds, cribs, changingTables, highChairs],
  },
  {
    id: 'playroom',
    name: { en: 'Study and play', es: 'Estudio y juego' },
    families: [childrensTables, toyStorage, easels, playhouses, rockingHorses, toys],
  },
];
