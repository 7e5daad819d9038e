import type { Template } from '../kit';
import { barcelonaApartment } from './barcelonaApartment';
import { compactStudio } from './compactStudio';
import { fanApartment } from './fanApartment';
import { gardenDuplex } from './gardenDuplex';
import { industrialLoft } from './industrialLoft';
import { parisApartment } from './parisApartment';
import { penthouse } from './penthouse';
import { sharedApartment } from './sharedApartment';

/** In gallery order. */
export const APARTMENT_TEMPLATES: Template[] = [
  compactStudio,
  industrialLoft,
  parisApartment,
  gardenDuplex,
  fanApartment,
  barcelonaApartment,
  sharedApartment,
  penthouse,
];
