import { flatMapInSteps, type Task } from '@atrio/engine';

import { createViewGroups } from '../views/createViewGroups';
import type { ViewGroup } from '../views/view';
import { createBudgetTable } from './budgetTable';
import { type PageSize, PAPER_SIZES } from './paper';
import { createOpeningSchedule, createRoomSchedule } from './schedules';
import type { Sheet, SheetInput } from './sheet';
import { createTableSheets } from './tables';
import { addTitleBlocks } from './titleBlock';
import { createViewSheets, findGroupLayout } from './viewSheets';

/** Returns the paper in portrait if `group` then prints at a larger scale, and else in landscape. */
function orientPaper({ paperName, displayFormat }: SheetInput, group: ViewGroup | undefined): PageSize {
  const landscape = PAPER_SIZES[paperName];
  const portrait = { width: landscape.height, height: landscape.width };
  const getScale = (page: PageSize): number =>
    group ? findGroupLayout(group, page, displayFormat.unitSystem).scale.millimetersPerMeter : 0;
  return getScale(portrait) > getScale(landscape) ? portrait : landscape;
}

/** Lays out the sheets of `input.sheetKinds`, in the orientation that suits the first of them. */
export function* createSheets(input: SheetInput): Task<Sheet[]> {
  const { displayFormat, sheetKinds } = input;
  const groups = yield* createViewGroups(input);
  const page = orientPaper(input, groups.at(0));
  yield 1;
  const contents = yield* flatMapInSteps(groups, (group) =>
    createViewSheets(group, page, displayFormat.unitSystem),
  );
  if (sheetKinds.includes('schedules'))
    contents.push(
      ...(yield* createTableSheets([yield* createRoomSchedule(input), createOpeningSchedule(input)], page)),
    );
  if (sheetKinds.includes('budget'))
    contents.push(...(yield* createTableSheets([createBudgetTable(input)], page)));
  return addTitleBlocks(input, contents, page);
}
