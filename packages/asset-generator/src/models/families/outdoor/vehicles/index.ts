import type { ModelSection } from '../../modelSection';
import { bicycles } from './bicycles';
import { boats } from './boats';
import { caravans } from './caravans';
import { cars } from './cars';
import { groundsVehicles } from './groundsVehicles';
import { heavyVehicles } from './heavyVehicles';
import { motorcycles } from './motorcycles';
import { utilityVehicles } from './utilityVehicles';
import { vans } from './vans';

export const vehicleSections: ModelSection[] = [
  {
    id: 'cars-and-trucks',
    name: { en: 'Cars and trucks', es: 'Coches y camiones' },
    families: [cars, utilityVehicles, vans, caravans, heavyVehicles, groundsVehicles],
  },
  {
    id: 'bikes-and-boats',
    name: { en: 'Bikes and boats', es: 'Bicis, motos y barcas' },
    families: [bicycles, motorcycles, boats],
  },
];
