import { doorStyles } from './doorStyles';
import type { OpeningKind, OpeningStyle } from './openingStyle';
import { windowStyles } from './windowStyles';

export const openingStyles: OpeningStyle[] = [...doorStyles, ...windowStyles];

const stylesById = new Map(openingStyles.map((style) => [style.id, style]));

export function findOpeningStyle(id: string): OpeningStyle | undefined {
  return stylesById.get(id);
}

export function getDefaultOpeningStyle(kind: OpeningKind): OpeningStyle {
  return kind === 'door' ? doorStyles[0] : windowStyles[0];
}

/** Returns the style that draws an opening: the default of its `kind` if `styleId` is unknown or of the other kind. */
export function resolveOpeningStyle({ kind, styleId }: { kind: OpeningKind; styleId: string }): OpeningStyle {
  const style = stylesById.get(styleId);
  return style?.kind === kind ? style : getDefaultOpeningStyle(kind);
}
