import path from 'node:path';

import { defineConfig } from '@playwright/test';

import { getChromiumLaunchOptions } from '../packages/asset-generator/src/rendering/chromium';
import type { PhoneOptions } from './support/fixtures';

const PORT = 8083;
const ROOT_DIRECTORY = path.join(__dirname, '..');
/** The address of a running preview. Without it, the dev entry is exported and served. */
const runningPreviewUrl = process.env.ATRIO_URL;

const exportedPreviewServer = {
  command: `expo export --platform web && sirv dist --single --quiet --port ${PORT}`,
  cwd: path.join(ROOT_DIRECTORY, 'dev'),
  env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  port: PORT,
  timeout: 600_000,
};

export default defineConfig<PhoneOptions>({
  testDir: __dirname,
  outputDir: path.join(ROOT_DIRECTORY, 'output/e2e'),
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 180_000,
  expect: { timeout: 30_000 },
  workers: runningPreviewUrl ? 1 : 2,
  webServer: runningPreviewUrl ? undefined : exportedPreviewServer,
  use: {
    baseURL: runningPreviewUrl ?? `http://localhost:${PORT}`,
    launchOptions: getChromiumLaunchOptions(),
    actionTimeout: 45_000,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    isMobile: true,
    locale: 'en-US',
    screenshot: 'only-on-failure',
  },
});
