import type { ModelSection } from '../../modelSection';
import { baseCabinets } from './baseCabinets';
import { fittedKitchens } from './fittedKitchens';
import { hobCabinets } from './hobCabinets';
import { kitchenIslands } from './kitchenIslands';
import { kitchenRacks } from './kitchenRacks';
import { kitchenware } from './kitchenware';
import { ovenCabinets } from './ovenCabinets';
import { sinkCabinets } from './sinkCabinets';
import { tallCabinets } from './tallCabinets';
import { wallCabinets } from './wallCabinets';
import { wasteBins } from './wasteBins';

export const kitchenSections: ModelSection[] = [
  {
    id: 'fitted-kitchens',
    name: { en: 'Kitchens and islands', es: 'Cocinas e islas' },
    families: [fittedKitchens, kitchenIslands],
  },
  {
    id: 'kitchen-base-units',
    name: { en: 'Base units and sinks', es: 'Muebles bajos y fregaderos' },
    families: [baseCabinets, sinkCabinets, hobCabinets, ovenCabinets],
  },
  {
    id: 'kitchen-upper-units',
    name: { en: 'Wall and tall units', es: 'Muebles altos y columnas' },
    families: [wallCabinets, tallCabinets],
  },
  {
    id: 'kitchen-accessories',
    name: { en: 'Kitchen accessories', es: 'Accesorios de cocina' },
    families: [kitchenware, kitchenRacks, wasteBins],
  },
];
