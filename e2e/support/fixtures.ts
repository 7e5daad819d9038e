import { expect, test as base, type CDPSession } from '@playwright/test';

import { TouchInput } from './touch';

export interface PhoneOptions {
  safeAreaInsets: { top: number; bottom: number; left?: number; right?: number };
  /** The system's text size, for a test to pass to `setInitialDeviceState`. */
  fontScale: number;
}

interface PhoneFixtures {
  devToolsSession: CDPSession;
  touch: TouchInput;
  /** Fails the test on a console error, an uncaught exception or a request to another origin. */
  errorGuard: void;
}

export const test = base.extend<PhoneOptions & PhoneFixtures>({
  safeAreaInsets: [{ top: 47, bottom: 34 }, { option: true }],
  fontScale: [1, { option: true }],

  devToolsSession: [
    async ({ context, page, safeAreaInsets }, use) => {
      const session = await context.newCDPSession(page);
      await session.send('Emulation.setSafeAreaInsetsOverride', { insets: safeAreaInsets });
      await use(session);
    },
    { auto: true },
  ],

  touch: async ({ page, devToolsSession }, use) => {
    await use(new TouchInput(page, devToolsSession));
  },

  errorGuard: [
    async ({ baseURL, page }, use) => {
      const errors: string[] = [];
      page.on('console', (message) => {
        if (message.type() === 'error') errors.push(`Console error: ${message.text()}`);
      });
      page.on('pageerror', (error) => errors.push(`Uncaught exception: ${error.stack}`));
      page.on('request', (request) => {
        const { origin, protocol } = new URL(request.url());
        if (protocol !== 'data:' && origin !== baseURL)
          errors.push(`Request to another origin: ${request.url()}`);
      });
      // Against a development server, Fast Refresh would reload the page in the middle of a test.
      await page.routeWebSocket(/\/(expo-dev-plugins|hot|message)/, () => {});
      await use();
      expect(errors).toEqual([]);
    },
    { auto: true },
  ],
});

export { expect };
