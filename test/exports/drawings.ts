import { createSheets, type Primitive, type SheetInput } from '@atrio/drawing';
import { type Project, runTask } from '@atrio/engine';

import { loadSheetInput } from '@/lib/export/sheetInput';

import { fileLoaders } from './modelFiles';

/** Returns the app's drawing input, by default in English for A3 with furniture and without the budget. */
export function buildSheetInput(project: Project, { language = 'en', ...options } = {}): Promise<SheetInput> {
  const sheetOptions = {
    paperName: 'a3',
    includesFurniture: true,
    includesElevations: false,
    includesBudget: false,
    ...options,
  };
  return loadSheetInput({ project, language, loaders: fileLoaders }, sheetOptions);
}

export async function layOutSheets(project: Project, options = {}) {
  return runTask(createSheets(await buildSheetInput(project, options)));
}

/** Returns the primitives of the first sheet whose title contains `title`. */
export async function drawSheet(project: Project, title: string, options = {}): Promise<Primitive[]> {
  const sheets = await layOutSheets(project, options);
  return runTask(sheets.find((sheet) => sheet.title.includes(title))!.draw());
}

export function getTexts(primitives: Primitive[], type: 'text' | 'dimension' = 'text'): string[] {
  return primitives.flatMap((primitive) => (primitive.type === type ? primitive.text : []));
}
