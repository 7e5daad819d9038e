import type { Template } from '../kit';
import { artDecoVilla } from './artDecoVilla';
import { baliVilla } from './baliVilla';
import { marrakechPalace } from './marrakechPalace';
import { palladianVilla } from './palladianVilla';
import { victorianMansion } from './victorianMansion';

/** In gallery order. */
export const MANSION_TEMPLATES: Template[] = [
  palladianVilla,
  artDecoVilla,
  victorianMansion,
  marrakechPalace,
  baliVilla,
];
