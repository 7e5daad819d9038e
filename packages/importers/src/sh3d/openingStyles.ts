import type { Opening } from '@atrio/engine';

import type { HomePiece } from './homeSchema';
import { getPieceDescriptions, isBasicShape, isPieceNamed } from './itemNames';

type StyleRule = [pattern: RegExp, styleId: string];

// Patterns are in English, Spanish, French, Italian, Portuguese and German, without accents.
const DOOR_PATTERN = /\b(doors?|doorway|gate|puerta|porton|porte|porta)\b|tur\b/;
const WINDOW_PATTERN = /\b(windows?|ventana|fenetre|finestra|janela)\b|fenster\b/;
const SLIDING_PATTERN = /slid|corrediza|corredera|coulissant|scorrevole|schiebe/;
const FRENCH_PATTERN = /french|balcon|patio/;
const FRAME_PATTERN = /frame|doorway|passage|\bopening$|marco|encadrement/;

const DOOR_STYLE_RULES: StyleRule[] = [
  [/garage|garaje/, 'door-garage'],
  [/round door frame|\barch\b|\barco\b/, 'door-archway'],
  [FRAME_PATTERN, 'door-doorway'],
  [/round|arched/, 'door-arched'],
  [/front|entrance|entry|exterior|entrada|entree/, 'door-entrance'],
  [/glass|glazed|vitree|cristal/, 'door-glazed'],
];
const WINDOW_STYLE_RULES: StyleRule[] = [
  [/half round|arched/, 'window-arched'],
  [/\bround|redonda/, 'window-round'],
  [/hung|sash|guillotin/, 'window-sash'],
  [/fixed|picture|hatch|fija|fixe/, 'window-picture'],
  [/shutter|volet|contraventana/, 'window-shuttered'],
  [SLIDING_PATTERN, 'window-sliding'],
];

const MAX_DOOR_SILL = 0.3;
const MIN_DOOR_HEIGHT = 1.7;
const MIN_DOUBLE_DOOR_WIDTH = 1.25;

/** Returns true for a door or window, including a box that the user named as one. */
export function isOpeningPiece(piece: HomePiece): boolean {
  if (piece.doorOrWindow) return true;
  return (
    isBasicShape(piece.catalogId) &&
    [DOOR_PATTERN, WINDOW_PATTERN].some((pattern) => isPieceNamed(piece, pattern))
  );
}

export function isBareFrame(piece: HomePiece): boolean {
  return isPieceNamed(piece, FRAME_PATTERN);
}

function findStyleId(rules: StyleRule[], description: string): string | undefined {
  return rules.find(([pattern]) => pattern.test(description))?.[1];
}

function chooseDoorStyleId(description: string, width: number): string {
  const isGlazed = WINDOW_PATTERN.test(description) || FRENCH_PATTERN.test(description);
  const isDouble = width >= MIN_DOUBLE_DOOR_WIDTH;
  if (SLIDING_PATTERN.test(description)) return isGlazed ? 'door-sliding-glazed' : 'door-sliding';
  if (isGlazed) return isDouble ? 'door-french' : 'door-glazed';
  return findStyleId(DOOR_STYLE_RULES, description) ?? (isDouble ? 'door-double' : 'door-hinged');
}

/** The file does not distinguish doors from windows, so the names, `sill` and `height` decide. */
export function chooseOpeningStyle(
  piece: HomePiece,
  { width, height, sill }: Pick<Opening, 'width' | 'height' | 'sill'>,
): Pick<Opening, 'kind' | 'styleId'> {
  const description = getPieceDescriptions(piece).join(' ');
  const isNamedDoor = DOOR_PATTERN.test(description);
  const isNamedWindow = WINDOW_PATTERN.test(description);
  const isPassable = sill <= MAX_DOOR_SILL && height >= MIN_DOOR_HEIGHT;
  const isDoor = isNamedWindow
    ? isPassable && (isNamedDoor || FRENCH_PATTERN.test(description) || SLIDING_PATTERN.test(description))
    : isPassable || isNamedDoor;
  return isDoor
    ? { kind: 'door', styleId: chooseDoorStyleId(description, width) }
    : { kind: 'window', styleId: findStyleId(WINDOW_STYLE_RULES, description) ?? 'window-casement' };
}
