import { defineConfig } from '@playwright/test';

import e2eConfig from '../../e2e/playwright.config';
import type { PhoneOptions } from '../../e2e/support/fixtures';

const LOCALES = { en: 'en-US', es: 'es-ES' };
const PHONE = { viewport: { width: 390, height: 844 }, safeAreaInsets: { top: 47, bottom: 34 } };
const SMALL_PHONE = { viewport: { width: 360, height: 640 }, safeAreaInsets: { top: 24, bottom: 16 } };

/** The only spec that the variants run. Each phone runs all other specs in each language. */
const MAIN_STATES_SPEC = 'main-states.spec.ts';
const VARIANTS = {
  dark: { ...PHONE, colorScheme: 'dark' },
  landscape: {
    viewport: { width: 844, height: 390 },
    safeAreaInsets: { top: 0, bottom: 21, left: 47, right: 47 },
  },
  tablet: {
    viewport: { width: 1180, height: 820 },
    safeAreaInsets: { top: 24, bottom: 20 },
    deviceScaleFactor: 1,
  },
  'large-text': { ...SMALL_PHONE, locale: LOCALES.es, fontScale: 1.5 },
} as const;

export default defineConfig<PhoneOptions>({
  ...e2eConfig,
  testDir: __dirname,
  timeout: 600_000,
  fullyParallel: true,
  workers: e2eConfig.webServer ? '100%' : 1,
  use: {
    ...e2eConfig.use,
    deviceScaleFactor: 1.5,
    launchOptions: {
      ...e2eConfig.use?.launchOptions,
      args: [
        // Without a GPU, these leave the emulated one to the plan and the scene.
        '--disable-gpu-compositing',
        '--disable-gpu-rasterization',
        // A page closes before V8's optimizing compilers recover their cost.
        '--js-flags=--no-turbofan --liftoff-only',
      ],
    },
  },
  projects: [
    ...[PHONE, SMALL_PHONE].flatMap((phone) =>
      Object.entries(LOCALES).map(([language, locale]) => ({
        name: `${language}-${phone.viewport.width}`,
        testIgnore: MAIN_STATES_SPEC,
        use: { ...phone, locale },
      })),
    ),
    ...Object.entries(VARIANTS).map(([name, use]) => ({ name, testMatch: MAIN_STATES_SPEC, use })),
  ],
});
