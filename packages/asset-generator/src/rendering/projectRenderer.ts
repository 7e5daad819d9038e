import path from 'node:path';

import { ASSET_DIRECTORY } from '../assetDirectory';
import type { ProjectView } from './projectView';
import { openRenderPage, type RenderPage } from './renderPage';

/** Opens a headless page that renders projects with the app's own scene builder. */
export function openProjectRenderer(): Promise<RenderPage<ProjectView>> {
  return openRenderPage(path.join(__dirname, 'projectRenderModule.ts'), ASSET_DIRECTORY);
}
