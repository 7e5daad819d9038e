import { GROUND_FLOOR_ID } from '@test/builders/projects';
import { applyCommands, buildExistingFlat, buildFlat, getWorkQuantities } from '@test/builders/renovations';

import * as engine from '../..';

const { getDesignProject } = engine;

const addWindow: engine.Command = (project) =>
  engine.addOpening(project, { wallId: 'south', kind: 'window', offset: 6.8, width: 1 });
const addToilet: engine.Command = (project) =>
  engine.addObject(project, {
    floorId: GROUND_FLOOR_ID,
    catalogId: 'toilet',
    x: 5,
    y: 3.6,
    snapTolerance: 1,
  });
const addPartition: engine.Command = (project) =>
  engine.addWall(project, { floorId: project.floors.at(-1)!.id, start: [4, 0], end: [4, 4] });
const splitPartition: engine.Command = (project) => engine.splitWall(project, 'partition', 3);
const moveNorthWall: engine.Command = (project) => engine.moveWall(project, 'north', [0, -0.4]);

/** Returns the design that `edit` made, after `correction` of the home as it is today. */
function correctDesign(edit: engine.Command, correction: engine.Command) {
  return getDesignProject(
    applyCommands(getDesignProject(buildExistingFlat(edit), 'existing'), correction),
    1,
  );
}

describe('after a correction of the home, what a design added', () => {
  it('stays against its wall, if it is an object', () => {
    const [toilet] = buildExistingFlat(addToilet).objects;

    expect(correctDesign(addToilet, moveNorthWall).objects[0].y).toBeCloseTo(toilet.y - 0.4);
  });

  it('stays against its wall, if it is a kitchen run', () => {
    const design = correctDesign(
      (project) =>
        engine.addKitchenRun(project, GROUND_FLOOR_ID, [
          [7, 3.9],
          [4, 3.9],
        ]),
      moveNorthWall,
    );

    expect(design.kitchenRuns[0].path.map(([, y]) => y)).toEqual([3.5, 3.5]);
  });

  it('keeps its position in a wall whose start moved', () => {
    const design = correctDesign(addWindow, (home) => engine.moveWall(home, 'west-wall', [-0.5, 0]));

    expect(design.openings.at(-1)?.offset).toBe(7.3);
  });

  it('stays within a wall that became shorter', () => {
    const design = correctDesign(addWindow, (home) => engine.moveWall(home, 'east-wall', [-0.5, 0]));

    expect(getWorkQuantities(design)).toEqual(getWorkQuantities(buildExistingFlat(addWindow)));
  });

  it('reaches a ceiling that became higher', () => {
    const design = correctDesign(addPartition, (home) =>
      engine.updateFloor(home, GROUND_FLOOR_ID, { height: 3 }),
    );

    expect(getWorkQuantities(design)).toMatchObject({ 'walls:brick': 12 });
  });

  it('takes the thickness of the wall that it was split from', () => {
    const design = correctDesign(splitPartition, (home) =>
      engine.updateWall(home, 'partition', { thickness: 0.1 }),
    );

    expect(getWorkQuantities(design)).toEqual({});
  });
});

describe('correctFloor', () => {
  const scaleGroundFloor: engine.Command = (project) =>
    engine.correctFloor(project, GROUND_FLOOR_ID, (building) =>
      engine.scaleFloor(building, GROUND_FLOOR_ID, { factor: 1.25, offset: [0, 0] }),
    );
  const house = applyCommands(
    buildFlat(),
    (project) => engine.addFloor(project, { position: 'above', copiesOuterWalls: true }),
    (project) => engine.setScaleEstimated(project, project.floors[0].id, true),
    (project) => engine.setScaleEstimated(project, project.floors[1].id, true),
  );
  const renovation = applyCommands(
    house,
    engine.captureExistingState,
    addPartition,
    engine.addDesign,
    splitPartition,
  );

  describe.each(['existing', 1, 2] as const)('while %p is displayed', (key) => {
    const scaled = applyCommands(getDesignProject(renovation, key), scaleGroundFloor);

    it('keeps it displayed', () => {
      expect(engine.getActiveDesignKey(scaled)).toBe(key);
    });

    it("scales a design's own wall on the stacked floor", () => {
      expect(getDesignProject(scaled, 1).walls.at(-1)).toMatchObject({ x1: 5, y1: 0, x2: 5, y2: 5 });
    });

    it('adds no work', () => {
      expect(getWorkQuantities(getDesignProject(scaled, 2))).toEqual({});
    });
  });

  it('scales every design of a new house', () => {
    const scaled = applyCommands(house, engine.addDesign, scaleGroundFloor);

    expect([1, 2].map((key) => getDesignProject(scaled, key).walls[0].x2)).toEqual([10, 10]);
  });
});
