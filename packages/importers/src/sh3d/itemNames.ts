import { normalizeSearchText } from '@atrio/catalog';
import { MAX_NAME_LENGTH } from '@atrio/engine';

import type { ImportItemKind, ImportReport } from './importReport';

interface PieceNames {
  name: string;
  /** Such as `eTeks#doubleWindow126x123`. It is in English, whatever the language of `name`. */
  catalogId: string;
}

const BASIC_SHAPE_PATTERN = /#(texturable)?(box|cylinder|triangle)\d*$/i;

/** Returns `text` within `maxLength`, without splitting a surrogate pair. */
export function truncateText(text: string, maxLength: number): string {
  return text
    .normalize('NFC')
    .slice(0, maxLength)
    .replace(/[\ud800-\udbff]$/, '')
    .trim();
}

/** Returns `name` on one line and within MAX_NAME_LENGTH. */
export function truncateName(name: string): string {
  return truncateText(name.replace(/\s+/g, ' '), MAX_NAME_LENGTH);
}

export function importName(kind: ImportItemKind, name: string, report: ImportReport): string {
  if (name.length > MAX_NAME_LENGTH) report.adjustedItems.push({ kind, name, reason: 'nameShortened' });
  return truncateName(name);
}

/** Returns true for the box, cylinder and triangle from which users model anything that their catalog lacks. */
export function isBasicShape(catalogId: string): boolean {
  return BASIC_SHAPE_PATTERN.test(catalogId);
}

/** Returns the lowercase words of a name or an identifier, separated by spaces, without accents or digits. */
export function normalizeWords(text: string): string {
  return normalizeSearchText(text.replace(/([a-z])([A-Z])/g, '$1 $2'))
    .replace(/\d+x?|[^a-z ]/g, ' ')
    .replace(/ +/g, ' ')
    .trim();
}

/** Returns the normalized words of a piece's catalog id, without its author, and of its name. */
export function getPieceDescriptions({ catalogId, name }: PieceNames): string[] {
  return [catalogId.slice(catalogId.indexOf('#') + 1), name].map(normalizeWords);
}

export function isPieceNamed(piece: PieceNames, pattern: RegExp): boolean {
  return getPieceDescriptions(piece).some((description) => pattern.test(description));
}
