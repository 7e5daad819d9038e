import type { UnitSystem } from './unitSystem';

export const METERS_PER_INCH = 0.0254;
export const METERS_PER_FOOT = 0.3048;
export const INCHES_PER_FOOT = 12;
const LITERS_PER_GALLON = 3.785411784;
const METERS_PER_YARD = 0.9144;

/** A metric unit in which quantities are stored. */
export type MeasureUnit = 'm' | 'm2' | 'm3' | 'l';

interface DisplayUnit {
  symbol: string;
  /** Stored units in one displayed unit. Divide a quantity by it, and multiply a unit price by it. */
  size: number;
}

const DISPLAY_UNITS: Record<UnitSystem, Record<MeasureUnit, DisplayUnit>> = {
  metric: {
    m: { symbol: 'm', size: 1 },
    m2: { symbol: 'm²', size: 1 },
    m3: { symbol: 'm³', size: 1 },
    l: { symbol: 'L', size: 1 },
  },
  imperial: {
    m: { symbol: 'ft', size: METERS_PER_FOOT },
    m2: { symbol: 'ft²', size: METERS_PER_FOOT ** 2 },
    m3: { symbol: 'yd³', size: METERS_PER_YARD ** 3 },
    l: { symbol: 'gal', size: LITERS_PER_GALLON },
  },
};

export function getDisplayUnit(unit: MeasureUnit, unitSystem: UnitSystem): DisplayUnit {
  return DISPLAY_UNITS[unitSystem][unit];
}

export function isMeasureUnit(unit: string): unit is MeasureUnit {
  return unit in DISPLAY_UNITS.metric;
}
