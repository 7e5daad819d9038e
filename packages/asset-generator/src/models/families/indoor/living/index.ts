import type { ModelSection } from '../../modelSection';
import { armchairs } from './armchairs';
import { bookcases } from './bookcases';
import { coatRacks } from './coatRacks';
import { coffeeTables } from './coffeeTables';
import { consoleTables } from './consoleTables';
import { daybeds } from './daybeds';
import { hallBenches } from './hallBenches';
import { loungeChairs } from './loungeChairs';
import { ottomans } from './ottomans';
import { plainBoxes } from './plainBoxes';
import { sectionalSofas } from './sectionalSofas';
import { shoeRacks } from './shoeRacks';
import { sideTables } from './sideTables';
import { sofas } from './sofas';
import { tvStands } from './tvStands';
import { umbrellaStands } from './umbrellaStands';
import { wallShelves } from './wallShelves';

export const livingSections: ModelSection[] = [
  {
    id: 'sofas',
    name: { en: 'Sofas and armchairs', es: 'Sofás y sillones' },
    families: [sofas, sectionalSofas, armchairs, loungeChairs, daybeds, ottomans],
  },
  {
    id: 'low-tables',
    name: { en: 'Coffee and side tables', es: 'Mesas de centro y auxiliares' },
    families: [coffeeTables, sideTables],
  },
  {
    id: 'living-storage',
    name: { en: 'Shelves and TV units', es: 'Estanterías y muebles de TV' },
    families: [tvStands, bookcases, wallShelves],
  },
  {
    id: 'hallway',
    name: { en: 'Hallway', es: 'Recibidor' },
    families: [consoleTables, hallBenches, coatRacks, shoeRacks, umbrellaStands],
  },
  { id: 'custom', name: { en: 'Anything else', es: 'Cualquier otra cosa' }, families: [plainBoxes] },
];
