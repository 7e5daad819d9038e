import { formatLengthInput } from './lengthFormat';
import type { DisplayFormat } from './numberFormat';

/** Formats a riser or tread in inches, or in meters with the millimeters that `formatLength` rounds away. */
export function formatStepLength(meters: number, format: DisplayFormat): string {
  const text = formatLengthInput(meters, format, 'inches');
  return format.unitSystem === 'metric' ? `${text} m` : text;
}
