import { colord } from 'colord';

const HEX_PATTERN = /^#?([0-9a-f]{3}|[0-9a-f]{6})$/i;

/** Returns typed `text` as `#RRGGBB`, or null unless it is three or six hex digits with an optional `#`. */
export function parseHexColor(text: string): string | null {
  const digits = HEX_PATTERN.exec(text.trim())?.[1];
  return digits ? colord(`#${digits}`).toHex().toUpperCase() : null;
}
