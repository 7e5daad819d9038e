import { build } from 'esbuild';
import { chromium } from 'playwright-core';

import { getChromiumLaunchOptions } from './chromium';

const MODULE_GLOBAL_NAME = 'renderModule';
/** Playwright answers every request to this origin from the file system. */
const PAGE_ORIGIN = 'http://localhost';

/** A module that runs in the browser. `renderImage` returns a PNG data URL. */
interface RenderModule {
  renderImage: (request: unknown) => string | Promise<string>;
}

export interface RenderPage<Request> {
  /** Returns the PNG that the module renders for the JSON-serializable `request`. */
  renderImage: (request: Request) => Promise<Buffer>;
  close: () => Promise<void>;
}

/**
 * Bundles the module at `modulePath`, which exports `renderImage`, and loads it in headless Chromium.
 * The module can fetch the files of `assetDirectory` by relative URL.
 */
export async function openRenderPage<Request>(
  modulePath: string,
  assetDirectory: string,
): Promise<RenderPage<Request>> {
  const { outputFiles } = await build({
    entryPoints: [modulePath],
    bundle: true,
    write: false,
    globalName: MODULE_GLOBAL_NAME,
  });
  const browser = await chromium.launch(getChromiumLaunchOptions());
  const page = await browser.newPage();
  page.on('console', (message) => {
    if (message.type() === 'error') console.error(message.text());
  });
  page.on('pageerror', (error) => console.error(error));
  await page.route(`${PAGE_ORIGIN}/**`, (route) => {
    const { pathname } = new URL(route.request().url());
    return route.fulfill(
      pathname === '/' ? { contentType: 'text/html', body: '' } : { path: assetDirectory + pathname },
    );
  });
  await page.goto(PAGE_ORIGIN);
  await page.addScriptTag({ content: outputFiles[0].text });

  async function renderImage(request: Request): Promise<Buffer> {
    const dataUrl = await page.evaluate(
      ([globalName, requestJson]) => {
        const renderModule: RenderModule = Reflect.get(globalThis, globalName);
        return renderModule.renderImage(JSON.parse(requestJson));
      },
      [MODULE_GLOBAL_NAME, JSON.stringify(request)],
    );
    return Buffer.from(dataUrl.split(',')[1], 'base64');
  }

  return { renderImage, close: () => browser.close() };
}
