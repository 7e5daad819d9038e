import { readFileSync } from 'node:fs';

import { sumBy } from '@atrio/engine';
import { Skia } from '@shopify/react-native-skia';

import { MAX_FONT_SCALE, textStyles } from '@/constants/typography';
import { EDITOR_NAMESPACES } from '@/lib/editor-tools/editorTool';
import en from '@/lib/i18n/en';
import es from '@/lib/i18n/es';

const FONT_PATH = 'node_modules/@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf';
const typeface = Skia.Typeface.MakeFreeTypeFaceFromData(Skia.Data.fromBytes(readFileSync(FONT_PATH)));

// Widths in points that a screen of 360 points leaves for a text.
const HINT_WIDTH = 172;
const HINT_WIDTH_BESIDE_DONE = 154;
const SEARCH_FIELD_WIDTH = 278;

function measureWidth(text, fontSize) {
  const font = Skia.Font(typeface, fontSize);
  font.setLinearMetrics(true);
  return sumBy(font.getGlyphWidths(font.getGlyphIDs(text)), (advance) => advance);
}

function findWiderHints(hints, maxWidth) {
  return hints.filter((hint) => measureWidth(hint, textStyles.caption.fontSize) > maxWidth);
}

describe.each(Object.entries({ en, es }))('on the smallest screen, in %s', (_language, texts) => {
  it('every hint fits on one line', () => {
    const hints = EDITOR_NAMESPACES.flatMap((namespace) => Object.values(texts[namespace].hints ?? {}));

    expect(findWiderHints(hints, HINT_WIDTH)).toEqual([]);
  });

  it('the hints of a chain of taps fit beside Done', () => {
    const { editor, site, structures } = texts;
    const hints = [
      editor.hints.multiSelect,
      editor.hints.wallNext,
      editor.hints.wallRelease,
      site.hints.closeOutline,
      structures.hints.continueRamp,
    ];

    expect(findWiderHints(hints, HINT_WIDTH_BESIDE_DONE)).toEqual([]);
  });

  it("the catalog's placeholder fits at the largest text size", () => {
    expect(measureWidth(texts.objects.catalog.search, MAX_FONT_SCALE * textStyles.row.fontSize)).toBeLessThan(
      SEARCH_FIELD_WIDTH,
    );
  });
});
