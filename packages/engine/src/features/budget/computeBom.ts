import type { Project } from '../../model/schemas/projectSchema';
import { createCustomLines, createRateLines } from './addedLines';
import { type BomLine, createLines, type MeasuredWork } from './bomLine';
import { getMeasurementTarget } from './budgetTarget';
import { createExclusionTest, getExclusions } from './exclusions';
import { measureLabor } from './measureLabor';
import { evaluateMeasurement, type Measurement } from './measurement';
import { measureWork } from './measureWork';

/** A smaller quantity is numerical noise. */
const MIN_QUANTITY = 1e-4;

/** Adds the labor of the counted part of `work`. Excluded labor is what the user does without a trade. */
function addLabor(project: Project, work: Measurement[]): MeasuredWork {
  const isTargetExcluded = createExclusionTest(getExclusions(project));
  const isExcluded = (measurement: Measurement): boolean =>
    isTargetExcluded(getMeasurementTarget(measurement));
  const excluded = new Set(work.filter(isExcluded));
  const labor = work.filter((measurement) => !excluded.has(measurement)).flatMap(measureLabor);
  labor.filter(isExcluded).forEach((measurement) => excluded.add(measurement));
  return { measurements: work.concat(labor), excluded };
}

/** Like `computeBom`, with the percentages that are 0. */
export function computeBudgetLines(project: Project, floorId?: string): BomLine[] {
  const measurements = measureWork(project)
    .filter((measurement) => floorId === undefined || measurement.floorId === floorId)
    .filter((measurement) => evaluateMeasurement(measurement) >= MIN_QUANTITY);
  const lines = [
    ...createLines(project, addLabor(project, measurements), { floorId }),
    ...(floorId === undefined ? createCustomLines(project) : []),
  ];
  return lines.concat(createRateLines(project, lines));
}

/** Returns the bill of materials of `project`, or of its floor `floorId`, in the order of the groups. */
export function computeBom(project: Project, floorId?: string): BomLine[] {
  return computeBudgetLines(project, floorId).filter((line) => line.quantity > 0);
}
