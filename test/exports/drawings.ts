import { createSheets, type Primitive, type SheetInput } from '@atrio/drawing';
import { type Project, runTask } from '@atrio/engine';

import { loadSheetInput } from '@/lib/export/sheetInput';

import { createViewGroups } from '../../packages/drawing/src/views/createViewGroups';
import { fileLoaders } from './modelFiles';

const VIEW_TEXT_SIZE = 0.125;

/** Returns the app's drawing input, by default in English for A3 with furniture and without the budget. */
export function buildSheetInput(project: Project, { language = 'en', ...options } = {}): Promise<SheetInput> {
  const sheetOptions = {
    paperName: 'a3',
    includesFurniture: true,
    ...options,
  };
  return loadSheetInput({ project, language, loaders: fileLoaders }, sheetOptions);
}

/** `options` can also replace the `sheetKinds` and the `sectionPoints` of the input. */
export async function layOutSheets(project: Project, options = {}) {
  return runTask(createSheets({ ...(await buildSheetInput(project, options)), ...options }));
}

/** Returns the primitives of the first sheet whose title contains `title`. */
export async function drawSheet(project: Project, title: string, options = {}): Promise<Primitive[]> {
  const sheets = await layOutSheets(project, options);
  return runTask(sheets.find((sheet) => sheet.title.includes(title))!.draw());
}

/** Returns the primitives in meters of the first view whose title contains `title`, with the texts of 1:50. */
export async function drawView(project: Project, title: string, options = {}): Promise<Primitive[]> {
  const groups = runTask(createViewGroups({ ...(await buildSheetInput(project, options)), ...options }));
  const view = groups.flatMap(({ views }) => views).find((candidate) => candidate.title.includes(title))!;
  return [...runTask(view.drawDimensions(VIEW_TEXT_SIZE)), ...runTask(view.draw(VIEW_TEXT_SIZE))];
}

export function getTexts(primitives: Primitive[], type: 'text' | 'dimension' = 'text'): string[] {
  return primitives.flatMap((primitive) => (primitive.type === type ? primitive.text : []));
}
