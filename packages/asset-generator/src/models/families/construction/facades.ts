import {
  addBox,
  addRod,
  addSideProfile,
  asPrimary,
  createFinish,
  createRectangle,
  FINISHES,
  getCellCenters,
  spaceEvenly,
  withTransform,
  type Finish,
  type Model,
  type Vec2,
  type Vec3,
} from '../../kit';
import { addCasement, addFramedPanel, WINDOW_GLASS } from './panels';

export const BAY_WIDTH = 3;
export const STORY_HEIGHT = 3;
const BALCONY_DEPTH = 0.35;
const SILL_DEPTH = 0.14;
const CURTAIN_WALL_GLASS = createFinish('#7FA5C0', 'gloss');

/** Each function adds one bay of one story to a wall face in the xz plane. */
export interface FacadeStyle {
  wall: Finish;
  /** The distance by which the details project from the wall face. */
  projection: number;
  addGroundBay: (model: Model) => void;
  addUpperBay: (model: Model) => void;
}

/** Adds a box against the wall face, with its bottom at `z`. */
function addLedge(
  model: Model,
  { size, x = 0, z, material }: { size: Vec3; x?: number; z: number; material: Finish },
): void {
  addBox(model, { size, position: [x, -size[1] / 2, z], material });
}

function addShopfront(model: Model): void {
  const width = 2.2;
  const awning: Vec2[] = [
    [0, 2.65],
    [-BALCONY_DEPTH, 2.3],
    [-BALCONY_DEPTH, 2.15],
    [0, 2.15],
  ];
  addFramedPanel(model, {
    outline: createRectangle({ size: [width, 2.2], center: [0, 1.1] }),
    frameWidth: 0.12,
    frame: FINISHES.green,
    material: WINDOW_GLASS,
  });
  addSideProfile(model, { outline: awning, width: width + 0.2, material: FINISHES.green });
  addLedge(model, { size: [BAY_WIDTH, 0.12, 0.16], z: STORY_HEIGHT - 0.18, material: FINISHES.marble });
}

function addBalconyWindow(model: Model): void {
  const width = 1.7;
  const railingHeight = 0.9;
  addCasement(model, { size: [1.15, 2.15], position: [0, 0, 0.15] });
  addLedge(model, { size: [1.5, 0.18, 0.14], z: 2.38, material: FINISHES.marble });
  addLedge(model, { size: [width, BALCONY_DEPTH, 0.12], z: 0, material: FINISHES.marble });
  for (const x of spaceEvenly(9, 0.05 - width / 2, width / 2 - 0.05))
    addRod(model, {
      start: [x, 0.04 - BALCONY_DEPTH, 0.12],
      end: [x, 0.04 - BALCONY_DEPTH, railingHeight],
      radius: 0.02,
      segments: 3,
      creaseAngle: 180,
      material: FINISHES.black,
    });
  addBox(model, {
    size: [width, 0.05, 0.05],
    position: [0, 0.04 - BALCONY_DEPTH, railingHeight],
    material: FINISHES.black,
  });
}

function addSillWindow(model: Model): void {
  addCasement(model, { size: [1.5, 1.5], position: [0, 0, 0.9] });
  addLedge(model, { size: [1.7, SILL_DEPTH, 0.1], z: 0.8, material: FINISHES.marble });
  addLedge(model, { size: [1.7, 0.05, 0.2], z: 2.4, material: FINISHES.concrete });
}

function addCurtainWall(model: Model): void {
  const glassHeight = 2.4;
  for (const x of getCellCenters(2, BAY_WIDTH))
    addLedge(model, {
      size: [BAY_WIDTH / 2 - 0.08, 0.05, glassHeight],
      x,
      z: 0.1,
      material: { ...CURTAIN_WALL_GLASS, partVariation: 0.2 },
    });
  addLedge(model, { size: [BAY_WIDTH, SILL_DEPTH, 0.1], z: glassHeight + 0.1, material: FINISHES.white });
}

export const FACADE_STYLES = {
  classical: {
    wall: asPrimary(createFinish(FINISHES.limestone.color)),
    projection: BALCONY_DEPTH,
    addGroundBay: addShopfront,
    addUpperBay: addBalconyWindow,
  },
  brick: {
    wall: asPrimary(createFinish(FINISHES.brick.color)),
    projection: SILL_DEPTH,
    addGroundBay: addSillWindow,
    addUpperBay: addSillWindow,
  },
  glazed: {
    wall: asPrimary(FINISHES.gray),
    projection: SILL_DEPTH,
    addGroundBay: addCurtainWall,
    addUpperBay: addCurtainWall,
  },
} satisfies Record<string, FacadeStyle>;

/** Adds the windows and trim of a wall face of `width` in the xz plane, centered on x and facing -y. */
export function addFacade(
  model: Model,
  { style, width, storyCount }: { style: FacadeStyle; width: number; storyCount: number },
): void {
  for (const x of getCellCenters(Math.round(width / BAY_WIDTH), width)) {
    for (let story = 0; story < storyCount; story++) {
      const addBay = story === 0 ? style.addGroundBay : style.addUpperBay;
      withTransform(model, { position: [x, 0, story * STORY_HEIGHT] }, () => addBay(model));
    }
  }
}
