import type { Template } from '../kit';
import { adobeHouse } from './adobeHouse';
import { beachHouse } from './beachHouse';
import { blackBarn } from './blackBarn';
import { canalHouse } from './canalHouse';
import { cantileverHouse } from './cantileverHouse';
import { courtyardHouse } from './courtyardHouse';
import { farmhouse } from './farmhouse';
import { gardenHouse } from './gardenHouse';
import { hillsideHouse } from './hillsideHouse';
import { logLodge } from './logLodge';
import { mansardTownHouse } from './mansardTownHouse';
import { postAndBeamHouse } from './postAndBeamHouse';
import { prairieHouse } from './prairieHouse';
import { quinchaHouse } from './quinchaHouse';
import { rammedEarthHouse } from './rammedEarthHouse';
import { stepFreeBungalow } from './stepFreeBungalow';
import { thatchedCottage } from './thatchedCottage';
import { tudorHouse } from './tudorHouse';

/** In gallery order. */
export const HOUSE_TEMPLATES: Template[] = [
  gardenHouse,
  cantileverHouse,
  courtyardHouse,
  tudorHouse,
  hillsideHouse,
  postAndBeamHouse,
  beachHouse,
  blackBarn,
  mansardTownHouse,
  adobeHouse,
  farmhouse,
  logLodge,
  rammedEarthHouse,
  thatchedCottage,
  canalHouse,
  stepFreeBungalow,
  prairieHouse,
  quinchaHouse,
];
