import { defineConfig } from '@playwright/test';

import e2eConfig from '../../e2e/playwright.config';
import type { PhoneOptions } from '../../e2e/support/fixtures';

const LOCALES = { en: 'en-US', es: 'es-ES' };
const PHONES = [
  { viewport: { width: 390, height: 844 }, safeAreaInsets: { top: 47, bottom: 34 } },
  { viewport: { width: 360, height: 640 }, safeAreaInsets: { top: 24, bottom: 16 } },
];

export default defineConfig<PhoneOptions>({
  ...e2eConfig,
  testDir: __dirname,
  timeout: 600_000,
  fullyParallel: true,
  workers: e2eConfig.webServer ? '100%' : 1,
  use: {
    ...e2eConfig.use,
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
  projects: PHONES.flatMap((phone) =>
    Object.entries(LOCALES).map(([language, locale]) => ({
      name: `${language}-${phone.viewport.width}`,
      use: { ...phone, locale, deviceScaleFactor: 1.5 },
    })),
  ),
});
