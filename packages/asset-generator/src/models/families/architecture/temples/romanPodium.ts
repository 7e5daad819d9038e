import {
  addLoft,
  addWalkableSurface,
  createCircle,
  createFinish,
  createRectangle,
  getCellCenters,
  liftOutline,
  mirrorX,
  offsetOutline,
  withTransform,
  type Model,
  type Vec2,
  type Vec3,
} from '../../../kit';
import { addRegion } from '../../construction/regions';
import { addPlatform } from '../../construction/steps';
import { addColumn, addEntablatureBeam } from '../parts/orders';
import { MARBLE, TRAVERTINE } from '../parts/stonework';

const WIDTH = 35;
const DEPTH = 17;
const HEIGHT = 1.3;
const STEPS = { count: 7, tread: 0.5, width: 30 };
const PORPHYRY = createFinish('#96544C');
const YELLOW_MARBLE = createFinish('#DDBB78');
const GRAY_GRANITE = createFinish('#8E9A9A');

/** Adds the molded sides of a block whose top is `outline`. */
function addMoldedSides(model: Model, outline: Vec2[]): void {
  const recess = -0.3;
  const profile: Vec2[] = [
    [0, 0],
    [0, 0.22],
    [recess, 0.42],
    [recess, HEIGHT - 0.36],
    [0, HEIGHT - 0.18],
    [0, HEIGHT],
  ];
  addLoft(model, {
    sections: profile.map(([offset, z]) => liftOutline(offsetOutline(outline, offset), z)),
    capped: false,
    creaseAngle: 20,
    material: TRAVERTINE,
  });
}

/** Adds slabs that are inlaid with alternating discs and squares. */
function addInlaidFloor(model: Model): void {
  const [columnCount, rowCount] = [8, 4];
  getCellCenters(columnCount, WIDTH).forEach((x, column) =>
    getCellCenters(rowCount, DEPTH).forEach((y, row) => {
      const hasDisc = (column + row) % 2 === 0;
      const position: Vec3 = [x, y, HEIGHT];
      const slab = createRectangle({ size: [WIDTH / columnCount, DEPTH / rowCount] });
      const panel = offsetOutline(slab, -0.4);
      const inlay = hasDisc ? createCircle({ radius: 1.4, segments: 16 }) : offsetOutline(panel, -0.6);
      addRegion(model, { region: { polygon: slab, holes: [panel] }, position, material: MARBLE });
      addRegion(model, {
        region: { polygon: panel, holes: [inlay] },
        position,
        material: hasDisc ? YELLOW_MARBLE : GRAY_GRANITE,
      });
      addRegion(model, { region: inlay, position, material: hasDisc ? PORPHYRY : MARBLE });
    }),
  );
}

export function buildRomanPodium(model: Model): void {
  const outline = createRectangle({ size: [WIDTH, DEPTH] });
  const stairDepth = STEPS.count * STEPS.tread;
  const cheekWidth = (WIDTH - STEPS.width) / 2;
  const cheek = createRectangle({
    size: [cheekWidth, stairDepth],
    center: [(WIDTH - cheekWidth) / 2, -(DEPTH + stairDepth) / 2],
  });
  addMoldedSides(model, outline);
  addInlaidFloor(model);
  addWalkableSurface(model, { outline, height: HEIGHT });
  for (let step = 0; step < STEPS.count; step++)
    addPlatform(model, {
      outline: createRectangle({
        size: [STEPS.width, STEPS.tread],
        center: [0, -DEPTH / 2 - (step + 0.5) * STEPS.tread],
      }),
      top: HEIGHT * (1 - step / STEPS.count),
      material: step % 2 === 0 ? MARBLE : TRAVERTINE,
    });
  mirrorX(model, () => {
    addMoldedSides(model, cheek);
    addRegion(model, { region: cheek, position: [0, 0, HEIGHT], material: MARBLE });
  });
}

export function addRearColumns(model: Model): void {
  const column = { order: 'corinthian', height: 12, diameter: 1.5 } as const;
  withTransform(model, { position: [0, DEPTH / 2 - 1.5, HEIGHT] }, () => {
    for (const x of getCellCenters(8, WIDTH)) addColumn(model, { ...column, position: [x, 0, 0] });
    addEntablatureBeam(model, { size: [WIDTH - 2, column.diameter, 2], position: [0, 0, column.height] });
  });
}
