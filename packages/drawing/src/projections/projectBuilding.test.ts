import {
  createCylinder,
  createPrism,
  createRectangle,
  findMinimum,
  getBounds,
  getDistance,
  getPolygonArea,
  getPolygonEdges,
  getSegmentDistance,
  interpolatePoint,
  intersectSegments,
  isPointInPolygon,
  runTask,
  sumBy,
} from '@atrio/engine';
import { buildOpenPlan } from '@test/builders/openPlans';
import { buildRectangleOutline } from '@test/builders/outlines';
import {
  buildEmptyProject,
  buildRectangleProject,
  buildTwoRoomProject,
  buildWindow,
} from '@test/builders/projects';
import { buildBasementHouse } from '@test/builders/sites';
import fc from 'fast-check';

import { createBuildingModel, mergeBoxes } from './buildingModel';
import { createBuildingPlane, projectBuilding } from './projectBuilding';

const ELEVATION_DEPTH = -5;
const HATCH_SPACING = 0.05;

const randomLength = fc.integer({ min: 50, max: 600 }).map((centimeters) => centimeters / 100);
const randomRectangle = fc
  .tuple(fc.tuple(randomLength, randomLength), randomLength, randomLength, fc.integer({ min: 5, max: 85 }))
  .map((values) => createRectangle(...values));

/** Returns the view towards the north from the plane y = `depth`. */
function drawNorthwardView(project, { solids = [], depth = ELEVATION_DEPTH } = {}) {
  const model = runTask(createBuildingModel(project, solids));
  const plane = createBuildingPlane(project, model, mergeBoxes(model.solids), { turnCount: 0, depth });
  return runTask(projectBuilding(model, plane, HATCH_SPACING)).primitives;
}

function drawSolids(solids, depth) {
  return drawNorthwardView(buildEmptyProject(), { solids, depth });
}

function buildBlock(outline, { layer = 'walls', bottom = 1, top = 3, materialId = 'brick' } = {}) {
  return { elementId: 'block', layer, faces: createPrism({ outline, bottom, top, materialId }) };
}

function getLines(primitives, layer) {
  return primitives.filter((primitive) => primitive.type === 'polyline' && primitive.layer === layer);
}

function getLineLength(primitives, layer) {
  return sumBy(getLines(primitives, layer), ({ points }) => getDistance(...points));
}

function getFilledArea(primitives, isIncluded) {
  const polygons = primitives.filter((primitive) => primitive.fill && isIncluded(primitive));
  return sumBy(polygons, ({ points, holes }) => getPolygonArea(points) - sumBy(holes, getPolygonArea));
}

describe('hidden lines', () => {
  const frontBlock = buildBlock(buildRectangleOutline(0, 0, 4, 1));

  it('draws each edge of a block once', () => {
    expect(getLineLength(drawSolids([frontBlock]), 'walls')).toBeCloseTo(2 * (4 + 2));
  });

  it('ends the edges of a far block at the outline of a near one', () => {
    const farBlock = buildBlock(buildRectangleOutline(3, 5, 6, 6), {
      layer: 'objects',
      bottom: 1.5,
      top: 2.5,
    });
    expect(getLineLength(drawSolids([frontBlock, farBlock]), 'objects')).toBeCloseTo(2 + 1 + 2);
  });

  it('draws no seam between coplanar faces of one material', () => {
    const adjacentBlock = buildBlock(buildRectangleOutline(4, 0, 6, 1));
    expect(getLines(drawSolids([frontBlock, adjacentBlock]), 'walls')).toHaveLength(4);
  });

  it('draws the joint between coplanar faces of different materials', () => {
    const adjacentBlock = buildBlock(buildRectangleOutline(4, 0, 6, 1), { materialId: 'limestone' });
    expect(getLines(drawSolids([frontBlock, adjacentBlock]), 'walls')).toHaveLength(5);
  });

  it('draws a line that two layers share once', () => {
    const frame = buildBlock(buildRectangleOutline(4, -0.1, 6, 1), { layer: 'windows' });
    const primitives = drawSolids([frontBlock, frame]);
    expect(getLineLength(primitives, 'walls') + getLineLength(primitives, 'windows')).toBeCloseTo(
      2 * 6 + 3 * 2,
    );
  });

  it('draws the line where one block penetrates another', () => {
    const rotatedBlock = buildBlock(createRectangle([2, 0.5], Math.SQRT2, Math.SQRT2, 45));
    const verticalLines = getLines(drawSolids([frontBlock, rotatedBlock]), 'walls').filter(
      ({ points: [start, end] }) => Math.abs(start[1] - end[1]) > 1,
    );
    const positions = verticalLines.map(({ points }) => points[0][0].toFixed(2)).sort();
    expect(positions).toEqual(['0.00', '1.50', '2.00', '2.50', '4.00']);
  });

  it('draws the line where a block passes through the seam between two others', () => {
    const tallBlock = buildBlock(buildRectangleOutline(4, 0, 6, 1), { top: 4 });
    const rotatedBlock = buildBlock(createRectangle([4.5, 0.5], Math.SQRT2, Math.SQRT2, 45));
    const lines = getLines(drawSolids([frontBlock, tallBlock, rotatedBlock]), 'walls');
    expect(lines.some(({ points }) => getSegmentDistance([4, 2], ...points) < 0.005)).toBe(true);
  });

  it('draws only the outline of a cylinder', () => {
    const faces = createCylinder({ start: [0, 0, 1], end: [0, 0, 3], radius: 0.5, materialId: 'concrete' });
    const lines = getLines(drawSolids([{ elementId: 'column', layer: 'railings', faces }]), 'railings');
    expect(lines).toHaveLength(4);
  });

  it('hides a window of the far facade', () => {
    const project = { ...buildRectangleProject(), openings: [buildWindow({ wallId: 'wall-2' })] };
    expect(getLines(drawNorthwardView(project), 'windows')).toEqual([]);
  });

  it('hides a partition that ends at the facade', () => {
    expect(getLineLength(drawNorthwardView(buildTwoRoomProject()), 'walls')).toBeCloseTo(2.7 + 8.2 + 2.7, 1);
  });

  it('hides a basement door behind the ground', () => {
    expect(getLines(drawNorthwardView(buildBasementHouse()), 'doors')).toEqual([]);
  });

  it('draws a vertical edge of random blocks if and only if a ray from the viewer reaches it', () => {
    const property = fc.property(fc.array(randomRectangle, { minLength: 2, maxLength: 5 }), (outlines) => {
      const lines = getLines(drawSolids(outlines.map((outline) => buildBlock(outline))), 'walls');
      const edges = outlines.flatMap(getPolygonEdges);
      const isReached = ([x, y]) =>
        !edges.some((edge) => intersectSegments([x, ELEVATION_DEPTH], [x, y - 1e-6], ...edge));
      const crossings = edges.flatMap((a) => edges.map((b) => intersectSegments(...a, ...b))).filter(Boolean);
      const isIsolated = (corner) =>
        crossings.every(
          (point) => Math.abs(point[0] - corner[0]) > 0.02 || getDistance(point, corner) < 1e-6,
        ) && edges.filter((edge) => getSegmentDistance(corner, ...edge) < 0.02).length === 2;

      for (const corner of outlines.flat().filter(isIsolated)) {
        const isDrawn = lines.some(({ points }) => getSegmentDistance([corner[0], 2], ...points) < 0.005);
        expect(isDrawn).toBe(isReached(corner));
      }
    });
    fc.assert(property, { seed: 1, numRuns: 100 });
  });
});

describe('surfaces', () => {
  const farBlock = buildBlock(buildRectangleOutline(0, 5, 4, 6));

  it('tints only the visible part of a face', () => {
    const nearBlock = buildBlock(buildRectangleOutline(3, 0, 6, 1), { materialId: 'limestone' });
    const primitives = drawSolids([farBlock, nearBlock]);
    expect(getFilledArea(primitives, ({ fill }) => fill.materialId === 'brick')).toBeCloseTo(3 * 2);
  });

  it('paints each point of random blocks with the tint of the nearest one', () => {
    const block = fc.record({
      outline: randomRectangle,
      materialId: fc.constantFrom('brick', 'concrete', 'lime-plaster', 'paint-white'),
    });
    const property = fc.property(fc.array(block, { minLength: 2, maxLength: 6 }), (blocks) => {
      const tints = drawSolids(blocks.map(({ outline, materialId }) => buildBlock(outline, { materialId })));
      const findNearestMaterial = (x) => {
        const hits = blocks.flatMap(({ outline, materialId }) =>
          getPolygonEdges(outline).map((edge) => ({
            materialId,
            depth: intersectSegments([x, ELEVATION_DEPTH], [x, 20], ...edge)?.[1] ?? Infinity,
          })),
        );
        return findMinimum(hits, ({ depth }) => depth)?.materialId ?? 'paint-white';
      };

      for (const x of [1.003, 2.003, 3.003, 4.003, 5.003]) {
        if (findNearestMaterial(x - 0.05) !== findNearestMaterial(x + 0.05)) continue;
        const tint = tints.findLast(({ fill, points }) => fill && isPointInPolygon([x, 2], points));
        expect(tint?.fill.materialId ?? 'paint-white').toBe(findNearestMaterial(x));
      }
    });
    fc.assert(property, { seed: 1, numRuns: 50 });
  });

  it('draws a silhouette heavier than a crease', () => {
    const lines = getLines(drawSolids([buildBlock(createRectangle([0, 0], 2, 2, 45))]), 'walls');
    const getWeightAt = (point) =>
      lines.find(({ points }) => getDistance(interpolatePoint(...points, 0.5), point) < 0.01).lineWeight;
    expect([getWeightAt([Math.SQRT2, 2]), getWeightAt([0, 2])]).toEqual(['medium', 'thin']);
  });
});

describe('cuts', () => {
  it('fills the two walls that a section cuts', () => {
    const primitives = drawNorthwardView(buildRectangleProject(), { depth: 1.5 });
    expect(getFilledArea(primitives, ({ layer }) => layer === 'walls')).toBeCloseTo(2 * 0.2 * 2.7);
  });

  it('leaves the gap of a window in a cut wall', () => {
    const project = {
      ...buildRectangleProject(),
      openings: [buildWindow({ wallId: 'wall-1', offset: 0.8 })],
    };
    const primitives = drawNorthwardView(project, { depth: 1.5 });
    expect(getFilledArea(primitives, ({ layer }) => layer === 'walls')).toBeCloseTo(0.2 * (2 * 2.7 - 1.2));
  });

  it('removes what lies in front of the plane', () => {
    const project = { ...buildRectangleProject(), openings: [buildWindow({ wallId: 'wall-0' })] };
    expect(getLines(drawNorthwardView(project, { depth: 1.5 }), 'windows')).toEqual([]);
  });

  it('fills the cut through a model that has no underside', () => {
    const block = buildBlock(buildRectangleOutline(0, 0, 4, 1), { layer: 'objects' });
    const faces = block.faces.filter(({ vertices }) => vertices.some((vertex) => vertex[2] > 1));
    expect(
      getFilledArea(drawSolids([{ ...block, faces }], 0.5), ({ layer }) => layer === 'objects'),
    ).toBeCloseTo(4 * 2);
  });

  it('draws a heavy ground line that passes the building on both sides', () => {
    const lines = getLines(drawNorthwardView(buildRectangleProject()), 'terrain');
    expect(lines.map(({ lineWeight }) => lineWeight)).toEqual(['heavy']);
    expect(getBounds(lines[0].points)).toEqual({
      minX: -1.3,
      maxX: 5.3,
      minY: expect.closeTo(0),
      maxY: expect.closeTo(0),
    });
  });
});

it('draws no joint in the section of a slab at a divider', () => {
  const points = drawNorthwardView(buildOpenPlan(), { depth: 3 }).flatMap(
    (primitive) => primitive.points ?? [],
  );
  expect(points.filter(([x, y]) => Math.abs(x - 3) < 0.001 && Math.abs(y + 0.2) < 0.001)).toEqual([]);
});
