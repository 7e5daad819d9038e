import type { ModelSection } from '../../modelSection';
import { airConditioners } from './airConditioners';
import { audioEquipment } from './audioEquipment';
import { coffeeMakers } from './coffeeMakers';
import { dishwashers } from './dishwashers';
import { fans } from './fans';
import { laundryAids } from './laundryAids';
import { microwaves } from './microwaves';
import { projectors } from './projectors';
import { radiators } from './radiators';
import { rangeHoods } from './rangeHoods';
import { ranges } from './ranges';
import { refrigerators } from './refrigerators';
import { smallAppliances } from './smallAppliances';
import { televisions } from './televisions';
import { vacuumCleaners } from './vacuumCleaners';
import { washingMachines } from './washingMachines';
import { waterHeaters } from './waterHeaters';

export const applianceSections: ModelSection[] = [
  {
    id: 'kitchen-appliances',
    name: { en: 'Kitchen appliances', es: 'Electrodomésticos de cocina' },
    families: [refrigerators, ranges, rangeHoods, dishwashers],
  },
  {
    id: 'small-appliances',
    name: { en: 'Small appliances', es: 'Pequeños electrodomésticos' },
    families: [microwaves, coffeeMakers, smallAppliances],
  },
  {
    id: 'laundry',
    name: { en: 'Laundry and cleaning', es: 'Lavado y limpieza' },
    families: [washingMachines, laundryAids, vacuumCleaners],
  },
  {
    id: 'tv-and-audio',
    name: { en: 'TV and audio', es: 'Imagen y sonido' },
    families: [televisions, audioEquipment, projectors],
  },
  {
    id: 'climate',
    name: { en: 'Heating and cooling', es: 'Climatización' },
    families: [radiators, airConditioners, fans, waterHeaters],
  },
];
