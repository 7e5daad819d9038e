import { buildEmptyProject, GROUND_FLOOR_ID, unwrapProject } from '@test/builders/projects';
import { buildTracedProject } from '@test/builders/tracedProjects';

import { getImageIds } from '../../model/queries/traceImageQueries';
import { MAX_TRACE_IMAGE_COUNT } from '../../model/schemas/traceImageSchema';
import { deleteFloor } from '../floors/floorCommands';
import { calibrateTraceImage, setTraceImage, updateTraceImage } from './traceImageCommands';

const PROJECT = buildTracedProject();
const MARKS = [
  [1, 1],
  [4, 5],
] as const;

describe('trace image commands', () => {
  it('scales the picture about the first mark', () => {
    const { floors } = unwrapProject(calibrateTraceImage(PROJECT, GROUND_FLOOR_ID, MARKS, 10));

    expect(floors[0].traceImage).toMatchObject({ x: 9, y: 7, width: 20, height: 16, isCalibrated: true });
  });

  it.each([0, -1, 1e6])('rejects a distance of %d m', (distance) => {
    expect(calibrateTraceImage(PROJECT, GROUND_FLOOR_ID, MARKS, distance)).toMatchObject({
      error: { code: 'valueOutOfRange', field: 'distance' },
    });
  });

  it('returns the same project for a full turn', () => {
    expect(unwrapProject(updateTraceImage(PROJECT, GROUND_FLOOR_ID, { rotation: 360 }))).toBe(PROJECT);
  });

  it('deletes a picture with its floor', () => {
    const project = buildTracedProject(buildEmptyProject(2));

    expect(getImageIds(unwrapProject(deleteFloor(project, GROUND_FLOOR_ID)))).toEqual([]);
  });

  it('rejects more than MAX_TRACE_IMAGE_COUNT pictures', () => {
    let project = buildEmptyProject(MAX_TRACE_IMAGE_COUNT + 1);
    for (const { id } of project.floors.slice(1)) project = buildTracedProject(project, `image-${id}`, id);
    const input = { imageId: 'surplus', aspectRatio: 1, bounds: { minX: 0, minY: 0, maxX: 1, maxY: 1 } };

    expect(setTraceImage(project, GROUND_FLOOR_ID, input)).toMatchObject({
      error: { code: 'countLimitExceeded' },
    });
  });
});
