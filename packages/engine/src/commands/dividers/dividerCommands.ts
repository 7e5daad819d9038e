import type { Point } from '../../foundation/math/point';
import { createWallAxis } from '../../geometry/walls/wallAxis';
import type { Project } from '../../model/schemas/projectSchema';
import { addEntity } from '../entities/entityWriters';
import { defineCommand } from '../synchronization/defineCommand';
import { isTooShort, rejectShortWall } from '../walls/wallMoveCommands';

interface DividerInput {
  floorId: string;
  start: Point;
  end: Point;
}

export const addDivider = defineCommand((project: Project, { floorId, start, end }: DividerInput) => {
  const divider = { floorId, ...createWallAxis(start, end) };
  return isTooShort(divider) ? rejectShortWall() : addEntity(project, 'dividers', divider);
});
