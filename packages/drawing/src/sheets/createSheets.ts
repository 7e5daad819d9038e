import type { Task } from '@atrio/engine';

import { createViewGroups } from '../views/createViewGroups';
import { createBudgetTable } from './budgetTable';
import { createOpeningSchedule, createRoomSchedule } from './schedules';
import type { Sheet, SheetInput } from './sheet';
import { createTableSheets } from './tables';
import { addTitleBlocks } from './titleBlock';
import { createViewSheets } from './viewSheets';

/** Lays out the drawing set: floor plans, site plan, elevations, sections, schedules and budget. */
export function* createSheets(input: SheetInput): Task<Sheet[]> {
  const { paperName, displayFormat, includesBudget } = input;
  const groups = yield* createViewGroups(input);
  const contents = [
    ...groups.flatMap((group) => createViewSheets(group, paperName, displayFormat.unitSystem)),
    ...(yield* createTableSheets(
      [yield* createRoomSchedule(input), createOpeningSchedule(input)],
      paperName,
    )),
    ...(yield* createTableSheets(includesBudget ? [createBudgetTable(input)] : [], paperName)),
  ];
  return addTitleBlocks(input, contents);
}
