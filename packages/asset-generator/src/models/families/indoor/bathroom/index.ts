import type { ModelSection } from '../../modelSection';
import { bathroomAccessories } from './bathroomAccessories';
import { bathroomCabinets } from './bathroomCabinets';
import { bathtubs } from './bathtubs';
import { bidets } from './bidets';
import { saunas } from './saunas';
import { showerColumns } from './showerColumns';
import { showers } from './showers';
import { toilets } from './toilets';
import { towelRails } from './towelRails';
import { urinals } from './urinals';
import { vanities } from './vanities';
import { washbasins } from './washbasins';

export const bathroomSections: ModelSection[] = [
  {
    id: 'showers-and-bathtubs',
    name: { en: 'Showers and bathtubs', es: 'Duchas y bañeras' },
    families: [showers, showerColumns, bathtubs, saunas],
  },
  {
    id: 'basins-and-toilets',
    name: { en: 'Washbasins and toilets', es: 'Lavabos e inodoros' },
    families: [vanities, washbasins, toilets, bidets, urinals],
  },
  {
    id: 'bathroom-accessories',
    name: { en: 'Storage and accessories', es: 'Muebles y accesorios' },
    families: [bathroomCabinets, towelRails, bathroomAccessories],
  },
];
