import {
  type DisplayFormat,
  formatLength,
  formatNumber,
  METERS_PER_INCH,
  type ObjectSize,
  roundToStep,
} from '@atrio/engine';

/** Formats a width and depth as `2.30 × 0.91 m`, or in feet and whole inches, with fractions below 1". */
export function formatFootprint({ width, depth }: Omit<ObjectSize, 'height'>, format: DisplayFormat): string {
  if (format.unitSystem === 'metric')
    return `${formatNumber(width, format.language)} × ${formatLength(depth, format)}`;
  return [width, depth]
    .map((length) =>
      formatLength(length < METERS_PER_INCH ? length : roundToStep(length, METERS_PER_INCH), format),
    )
    .join(' × ');
}
