import type { Page } from '@playwright/test';

import { sizes } from '../../apps/mobile/constants/theme';

const CONTROL_ROLES = ['button', 'link', 'radio', 'checkbox', 'switch', 'slider', 'tab', 'menuitem'];
const CONTROL_SELECTOR = ['input', ...CONTROL_ROLES.map((role) => `[role="${role}"]`)].join(',');

/** Describes each displayed control that has no accessible name or is smaller than a touch target. */
export function findControlProblems(page: Page): Promise<string[]> {
  return page
    .locator(CONTROL_SELECTOR)
    .filter({ visible: true })
    .evaluateAll(
      (controls: HTMLElement[], minSize) =>
        controls
          .filter((control) => !control.closest('[aria-hidden="true"]'))
          .flatMap(({ ariaLabel, innerText, offsetWidth, offsetHeight, outerHTML }) => {
            const name = ariaLabel ?? innerText;
            if (!/[\p{L}\p{N}]/u.test(name)) return [`No accessible name: ${outerHTML}`];
            const isTooSmall = Math.min(offsetWidth, offsetHeight) < minSize;
            return isTooSmall ? [`"${name}" measures ${offsetWidth} × ${offsetHeight}`] : [];
          }),
      sizes.touchTarget,
    );
}
