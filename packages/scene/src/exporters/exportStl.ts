import { createTaskScheduler, getFloorSolids, groupItems, type Project } from '@atrio/engine';
import { Matrix4, Vector3 } from 'three';

import type { ExportLoaders } from './exportLoaders';
import { buildExportGroups, type ModelExportOptions } from './exportModel';
import { getPlacedParts, transformCoordinates } from './placedParts';
import { StlSolidWriter } from './stlSolidWriter';

export interface StlExportOptions extends ModelExportOptions {
  /** 100 for a print at 1:100. */
  scaleDenominator: number;
}

/** Not the project's name: readers take non-ASCII text for binary STL, and search a name for keywords too. */
const SOLID_NAME = 'Atrio';
const MILLIMETERS_PER_METER = 1000;
const Y_UP_TO_Z_UP = new Matrix4().makeBasis(
  new Vector3(1, 0, 0),
  new Vector3(0, 0, 1),
  new Vector3(0, -1, 0),
);

/** Yields the chunks of a text STL file, in millimeters of the print with Z up. */
export async function* exportStl(
  project: Project,
  loaders: ExportLoaders,
  options: StlExportOptions,
): AsyncGenerator<string> {
  const completeStep = createTaskScheduler(options);
  // The finish of a ceiling has no thickness to print.
  const groups = await buildExportGroups(
    project,
    loaders,
    { ...options, getSolids: getFloorSolids },
    completeStep,
  );
  const scale = new Vector3().setScalar(MILLIMETERS_PER_METER / options.scaleDenominator);
  const printMatrix = Y_UP_TO_Z_UP.clone().scale(scale);

  yield `solid ${SOLID_NAME}\n`;
  for (const [node, parts] of groupItems(getPlacedParts(groups), (part) => part.node)) {
    const matrix = printMatrix.clone().multiply(node.pose);
    const writer = new StlSolidWriter();
    for (const { geometry, indices, progress } of parts) {
      yield writer.formatTriangles(transformCoordinates(geometry.attributes.position.array, matrix), indices);
      await completeStep(progress);
    }
    // Catalog models omit faces that are never seen, such as their undersides. A print needs them.
    for (const chunk of writer.formatClosingTriangles()) {
      yield chunk;
      await completeStep(parts[parts.length - 1].progress);
    }
  }
  yield `endsolid ${SOLID_NAME}\n`;
}
