import type { RoofOptions } from '../kit';

/** A level roof that lies behind a parapet or under an architecture piece. */
export const CONCEALED_ROOF: RoofOptions = {
  type: 'flat',
  materialId: 'concrete',
  pitch: 0,
  overhang: 0,
  gutters: false,
};
