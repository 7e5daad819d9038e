import type { LaunchOptions } from 'playwright-core';
import which from 'which';

/** Returns the options that launch the executable in `CHROMIUM_PATH`, or else `chromium` from `PATH`. */
export function getChromiumLaunchOptions(): LaunchOptions {
  return { executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium') };
}
