import { DARK_PALETTES, type Palette, PALETTES } from '@atrio/drawing';
import type { PaletteName } from '@atrio/engine';

import { useTheme } from '@/lib/theme';

/** Returns the variant of a palette for the current theme. */
export function usePlanPalette(paletteName: PaletteName): Palette {
  const palettes = useTheme().name === 'dark' ? DARK_PALETTES : PALETTES;
  return palettes[paletteName];
}
