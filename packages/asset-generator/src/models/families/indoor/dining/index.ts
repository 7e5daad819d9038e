import type { ModelSection } from '../../modelSection';
import { barCarts } from './barCarts';
import { barStools } from './barStools';
import { barTables } from './barTables';
import { diningBenches } from './diningBenches';
import { diningChairs } from './diningChairs';
import { diningSets } from './diningSets';
import { diningTables } from './diningTables';
import { displayCabinets } from './displayCabinets';
import { sideChairs } from './sideChairs';
import { sideboards } from './sideboards';
import { stools } from './stools';
import { wineRacks } from './wineRacks';

export const diningSections: ModelSection[] = [
  {
    id: 'dining-tables',
    name: { en: 'Tables and sets', es: 'Mesas y conjuntos' },
    families: [diningTables, diningSets, barTables],
  },
  {
    id: 'dining-seats',
    name: { en: 'Chairs, stools and benches', es: 'Sillas, taburetes y bancos' },
    families: [diningChairs, sideChairs, barStools, stools, diningBenches],
  },
  {
    id: 'dining-storage',
    name: { en: 'Sideboards and cabinets', es: 'Aparadores y vitrinas' },
    families: [sideboards, displayCabinets, barCarts, wineRacks],
  },
];
