import { METERS_PER_INCH, type UnitSystem } from '@atrio/engine';

interface DxfUnits {
  unitsPerMeter: number;
  /** $INSUNITS */
  insertionUnits: number;
  /** $MEASUREMENT */
  measurement: number;
  /** $LUNITS and DIMLUNIT: 2 is decimal, 4 is feet and inches. */
  lengthFormat: number;
  /** DIMDEC: decimals, or the power of two in the denominator of a fraction. */
  precision: number;
  /** DIMPOST, in which `<>` stands for the measurement. */
  dimensionTemplate: string;
}

/** One drawing unit is a meter or an inch. */
export const DXF_UNITS: Record<UnitSystem, DxfUnits> = {
  metric: {
    unitsPerMeter: 1,
    insertionUnits: 6,
    measurement: 1,
    lengthFormat: 2,
    precision: 3,
    dimensionTemplate: '<> m',
  },
  imperial: {
    unitsPerMeter: 1 / METERS_PER_INCH,
    insertionUnits: 1,
    measurement: 0,
    lengthFormat: 4,
    precision: 3,
    dimensionTemplate: '',
  },
};
