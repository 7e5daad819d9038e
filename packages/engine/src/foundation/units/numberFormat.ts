import type { Language } from '@atrio/catalog';

import { getDisplayUnit, type MeasureUnit } from './conversions';
import type { UnitSystem } from './unitSystem';

interface Separators {
  decimal: string;
  group: string;
}

/** The number format of the device's region. */
export interface RegionalFormat extends Separators {
  /** ISO 3166 code; null if the device has no region. */
  regionCode: string | null;
}

export interface NumberLocale {
  language: Language;
  /** Takes precedence over the separators of `language`. */
  regionalFormat?: RegionalFormat;
}

export interface DisplayFormat extends NumberLocale {
  unitSystem: UnitSystem;
}

export interface NumberFormatOptions {
  /** Default: 2. */
  fractionDigits?: number;
  /** Trailing zeros are removed down to this count. Default: `fractionDigits`. */
  minFractionDigits?: number;
  /** Default: true. */
  hasGrouping?: boolean;
}

export const SEPARATORS: Record<Language, Separators> = {
  en: { decimal: '.', group: ',' },
  es: { decimal: ',', group: '.' },
};

const GROUP_SIZE = 3;

function groupDigits(digits: string, separator: string): string {
  if (digits.length <= GROUP_SIZE) return digits;
  return groupDigits(digits.slice(0, -GROUP_SIZE), separator) + separator + digits.slice(-GROUP_SIZE);
}

export function getSeparators({ language, regionalFormat }: NumberLocale): Separators {
  return regionalFormat ?? SEPARATORS[language];
}

/** Formats without Intl, which is a native call on Hermes and too slow for every plan label. */
export function formatRegionalNumber(
  value: number,
  locale: NumberLocale,
  options: NumberFormatOptions = {},
): string {
  const { fractionDigits = 2, minFractionDigits = fractionDigits, hasGrouping = true } = options;
  const { decimal, group } = getSeparators(locale);
  const fixedText = Math.abs(value).toFixed(fractionDigits);
  const integerLength = fractionDigits === 0 ? fixedText.length : fixedText.length - fractionDigits - 1;
  const integerDigits = fixedText.slice(0, integerLength);

  let fraction = fixedText.slice(integerLength + 1);
  while (fraction.length > minFractionDigits && fraction.endsWith('0')) fraction = fraction.slice(0, -1);

  const sign = value < 0 && Number(fixedText) !== 0 ? '-' : '';
  const integerText = hasGrouping ? groupDigits(integerDigits, group) : integerDigits;
  return sign + integerText + (fraction === '' ? '' : decimal + fraction);
}

export function formatNumber(value: number, language: Language, options?: NumberFormatOptions): string {
  return formatRegionalNumber(value, { language }, options);
}

/** Formats a `quantity` stored in `unit`, such as "47.29 L" or "12.49 gal". */
export function formatQuantity(
  quantity: number,
  unit: MeasureUnit,
  format: DisplayFormat,
  options?: NumberFormatOptions,
): string {
  const { size, symbol } = getDisplayUnit(unit, format.unitSystem);
  return `${formatRegionalNumber(quantity / size, format, options)} ${symbol}`;
}

/** Formats `squareMeters` as "10.64 m²" or "114.5 ft²". */
export function formatArea(squareMeters: number, format: DisplayFormat): string {
  const fractionDigits = format.unitSystem === 'metric' ? 2 : 1;
  return formatQuantity(squareMeters, 'm2', format, { fractionDigits });
}

/** Formats `degrees` as "90°" or "22.5°". */
export function formatAngle(degrees: number, language: Language): string {
  return `${formatNumber(degrees, language, { fractionDigits: 1, minFractionDigits: 0 })}°`;
}

const PERCENT_SUFFIXES: Record<Language, string> = { en: '%', es: ' %' };

/** Formats `percent` as "6.5%" in English and "6,5 %" in Spanish. */
export function formatPercent(percent: number, language: Language): string {
  return (
    formatNumber(percent, language, { fractionDigits: 1, minFractionDigits: 0 }) + PERCENT_SUFFIXES[language]
  );
}
