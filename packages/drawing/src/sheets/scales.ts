import { INCHES_PER_FOOT, type UnitSystem } from '@atrio/engine';

import { PAPER_TEXT_SIZE } from './paper';

export interface Scale {
  label: string;
  millimetersPerMeter: number;
  /** The font size in meters that prints at `PAPER_TEXT_SIZE`. */
  textSize: number;
}

const MILLIMETERS_PER_METER = 1000;
/** The ISO 5455 series and the steps between on a scale ruler, up to a scale at which the largest possible project fits the smallest paper. */
const METRIC_DENOMINATORS = [
  20, 25, 30, 50, 75, 100, 125, 150, 200, 250, 500, 1000, 2000, 5000, 10_000, 20_000, 50_000, 100_000,
  200_000,
];
/** Fractions of an inch that represent one foot. */
const ARCHITECT_FRACTIONS = ['1/2', '3/8', '1/4', '3/16', '1/8', '3/32', '1/16'];
/** Feet that one inch represents. */
const ENGINEER_FEET = [20, 30, 40, 50, 60, 100, 200, 500, 1000, 2000, 5000, 10_000, 20_000];

function createScale(label: string, denominator: number): Scale {
  const millimetersPerMeter = MILLIMETERS_PER_METER / denominator;
  return { label, millimetersPerMeter, textSize: PAPER_TEXT_SIZE / millimetersPerMeter };
}

const SCALES: Record<UnitSystem, Scale[]> = {
  metric: METRIC_DENOMINATORS.map((denominator) => createScale(`1:${denominator}`, denominator)),
  imperial: [
    ...ARCHITECT_FRACTIONS.map((fraction) => {
      const [numerator, denominator] = fraction.split('/').map(Number);
      return createScale(`${fraction}" = 1'-0"`, (INCHES_PER_FOOT * denominator) / numerator);
    }),
    ...ENGINEER_FEET.map((feet) => createScale(`1" = ${feet}'`, feet * INCHES_PER_FOOT)),
  ],
};

/** Returns the largest standard scale that satisfies `doesFit`, or else the smallest. */
export function findLargestScale(unitSystem: UnitSystem, doesFit: (scale: Scale) => boolean): Scale {
  const scales = SCALES[unitSystem];
  return scales.find(doesFit) ?? scales[scales.length - 1];
}
