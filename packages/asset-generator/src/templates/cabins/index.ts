import type { Template } from '../kit';
import { aFrameCabin } from './aFrameCabin';
import { containerCabin } from './containerCabin';
import { fishingCabin } from './fishingCabin';
import { lighthouseCottage } from './lighthouseCottage';
import { treehouse } from './treehouse';
import { yurtCamp } from './yurtCamp';

/** In gallery order. */
export const CABIN_TEMPLATES: Template[] = [
  treehouse,
  aFrameCabin,
  fishingCabin,
  containerCabin,
  lighthouseCottage,
  yurtCamp,
];
