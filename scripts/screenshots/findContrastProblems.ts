import type { Page } from '@playwright/test';
import { getContrastRatio, MIN_CONTRAST_RATIO } from '@test/assertions/contrast';

/** The background of a toast or a scene caption, whose role is "status", is not an ancestor of its text. */
const TEXT_SELECTOR = '[style*="font-family: Inter"]:not([aria-disabled="true"] *, [role="status"] *)';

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
