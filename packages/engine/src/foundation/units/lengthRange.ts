import { roundCoordinate } from '../math/scalar';
import type { UnitSystem } from './unitSystem';
import { METERS_PER_FOOT, METERS_PER_INCH } from './conversions';
import type { ImperialUnit } from './lengthFormat';
import { parseLength } from './parseLength';
import { normalizeNumericText } from './parseNumber';

/** The lengths that a field accepts, in meters. */
export interface LengthRange {
  min: number;
  max: number;
  /** The lengths that are common in a home. They decide which unit a bare number was meant in. */
  typical: readonly [min: number, max: number];
}

const IMPERIAL_MARKS = { feet: ["'", '"'], inches: ['"', "'"] };
const METRIC_MARKS = [' m', ' cm', ' mm'];
const BARE_NUMBER_PATTERN = /^[-+]?(?:[\d.,]+(?: \d{3})*|(?:\d+[ -])?\d+\/\d+)$/;

/** The steps to which a quoted limit is rounded, in descending order. */
const LIMIT_STEPS: Record<UnitSystem, number[]> = {
  metric: [0.01],
  imperial: [
    1000 * METERS_PER_FOOT,
    10 * METERS_PER_FOOT,
    METERS_PER_FOOT,
    METERS_PER_INCH,
    METERS_PER_INCH / 2,
  ],
};
/** Rounding moves a limit by at most the inverse of this count, unless the limit is under the smallest steps. */
const MIN_STEP_COUNT = 8;

/** Returns true if `text` is one number without a unit. */
export function isBareNumber(text: string): boolean {
  return BARE_NUMBER_PATTERN.test(normalizeNumericText(text));
}

/**
 * Returns the texts to offer for a bare number that was probably not meant in the field's unit: first `text` with
 * the likely unit, then with the field's unit if that is in `range`. Returns none for any other `text`.
 */
export function suggestLengths(
  text: string,
  range: LengthRange,
  unitSystem: UnitSystem,
  imperialUnit: ImperialUnit,
): string[] {
  if (!isBareNumber(text)) return [];
  const marks = unitSystem === 'metric' ? METRIC_MARKS : IMPERIAL_MARKS[imperialUnit];
  const candidates = marks.map((mark) => text.trim() + mark);
  const filterCandidates = (min: number, max: number): string[] =>
    candidates.filter((candidate) => {
      const length = parseLength(candidate, unitSystem);
      return length !== null && length >= Math.max(min, range.min) && length <= Math.min(max, range.max);
    });

  const [fieldCandidate] = candidates;
  const validCandidates = filterCandidates(range.min, range.max);
  const [likelyCandidate = fieldCandidate] = [...filterCandidates(...range.typical), ...validCandidates];
  if (likelyCandidate === fieldCandidate) return [];
  return validCandidates.includes(fieldCandidate) ? [likelyCandidate, fieldCandidate] : [likelyCandidate];
}

/** Rounds the `bound` of a range toward its inside, so that a message quotes a round length that is accepted. */
export function roundLengthLimit(limit: number, bound: 'min' | 'max', unitSystem: UnitSystem): number {
  const steps = LIMIT_STEPS[unitSystem];
  const step = steps.find((size) => Math.abs(limit) >= MIN_STEP_COUNT * size) ?? steps[steps.length - 1];
  const stepCount = roundCoordinate(limit / step);
  return roundCoordinate(step * (bound === 'min' ? Math.ceil(stepCount) : Math.floor(stepCount)));
}
