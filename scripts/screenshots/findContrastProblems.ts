import type { Page } from '@playwright/test';

/** WCAG 2 level AA for normal text. */
const MIN_CONTRAST_RATIO = 4.5;
/** The background of a toast or a scene caption, whose role is "status", is not an ancestor of its text. */
const TEXT_SELECTOR = '[style*="font-family: Inter"]:not([aria-disabled="true"] *, [role="status"] *)';

/** Returns the relative luminance of a color in `rgb(r, g, b)` notation. */
function getLuminance(color: string): number {
  const [red, green, blue] = color
    .match(/\d+/g)!
    .map((channel) => Number(channel) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(...colors: string[]): number {
  const luminances = colors.map((color) => getLuminance(color) + 0.05);
  return Math.max(...luminances) / Math.min(...luminances);
}

/** Describes each enabled text that has too little contrast. Text on a translucent background is not checked. */
export async function findContrastProblems(page: Page): Promise<string[]> {
  const texts = await page
    .locator(TEXT_SELECTOR)
    .filter({ visible: true })
    .evaluateAll((elements) =>
      elements.map((element) => {
        let backdrop: Element = element;
        while (backdrop.parentElement && getComputedStyle(backdrop).backgroundColor === 'rgba(0, 0, 0, 0)')
          backdrop = backdrop.parentElement;
        const { backgroundColor } = getComputedStyle(backdrop);
        return { text: element.textContent, color: getComputedStyle(element).color, backgroundColor };
      }),
    );
  return texts
    .filter(({ backgroundColor }) => backgroundColor.startsWith('rgb('))
    .filter(({ color, backgroundColor }) => getContrastRatio(color, backgroundColor) < MIN_CONTRAST_RATIO)
    .map(({ text, color, backgroundColor }) => `"${text}" is ${color} on ${backgroundColor}`);
}
