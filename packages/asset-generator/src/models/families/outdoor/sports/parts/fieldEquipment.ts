import {
  addBox,
  addCylinder,
  addFrontProfile,
  addRod,
  addTorus,
  addTube,
  createFinish,
  createRectangle,
  FINISHES,
  mirrorX,
  mirrorY,
  offsetOutline,
  repeatRadially,
  withTransform,
} from '../../../../kit';
import type { Finish, Model, Vec3 } from '../../../../kit';
import { addGrille } from '../../../construction/carpentry';
import { SURFACE_HEIGHT } from '../../../construction/markedSurface';

export const SOCCER_GOAL: Vec3 = [7.32, 2, 2.44];
const HOOP_HEIGHT = 3.05;
const HOOP_RADIUS = 0.23;

/** Runs `addParts` at both ends of a field of `length`, in a frame whose -y axis faces the center. */
export function repeatAtFieldEnds(model: Model, length: number, addParts: () => void): void {
  repeatRadially(model, 2, () =>
    withTransform(model, { position: [length / 2, 0, SURFACE_HEIGHT], rotation: [0, 0, -90] }, addParts),
  );
}

/** Adds a goal whose mouth is in the xz plane, with its net towards +y. */
export function addGoal(model: Model, [width, depth, height]: Vec3, material: Finish): void {
  const postRadius = height * 0.027;
  const net = { spacing: height / 9, radius: height * 0.005, material: createFinish('#B9BEC4') };
  addRod(model, {
    start: [-width / 2, 0, height],
    end: [width / 2, 0, height],
    radius: postRadius,
    material,
  });
  addGrille(model, { ...net, size: [width, height], position: [0, depth, 0] });
  addGrille(model, { ...net, size: [width, depth], position: [0, 0, height], rotation: [-90, 0, 0] });
  mirrorX(model, () => {
    const sideFrame: Vec3[] = [
      [width / 2, 0, height],
      [width / 2, depth, height],
      [width / 2, depth, postRadius],
      [width / 2, 0, postRadius],
    ];
    addCylinder(model, {
      radius: postRadius,
      height: height + postRadius,
      position: [width / 2, 0, 0],
      segments: 8,
      material,
    });
    addTube(model, { path: sideFrame, radius: postRadius / 2, segments: 4, material: FINISHES.gray });
    addGrille(model, {
      ...net,
      size: [depth, height],
      position: [width / 2, depth / 2, 0],
      rotation: [0, 0, 90],
    });
  });
}

export function addRugbyPosts(model: Model, material: Finish): void {
  const halfSpacing = 2.8;
  const crossbarHeight = 3;
  addRod(model, {
    start: [-halfSpacing, 0, crossbarHeight],
    end: [halfSpacing, 0, crossbarHeight],
    radius: 0.09,
    material,
  });
  mirrorX(model, () => {
    addCylinder(model, {
      radius: 0.11,
      topRadius: 0.07,
      height: 9,
      position: [halfSpacing, 0, 0],
      segments: 8,
      material,
    });
    addBox(model, {
      size: [0.5, 0.5, 1.8],
      position: [halfSpacing, 0, 0],
      bevel: 0.08,
      material: FINISHES.navy,
    });
  });
}

/** Adds a backboard in the xz plane, with its hoop towards -y at regulation height. */
export function addBackboard(model: Model): void {
  const orange = createFinish('#E2571E');
  const board = createRectangle({ size: [1.8, 1.05], center: [0, HOOP_HEIGHT + 0.375] });
  const target = createRectangle({ size: [0.59, 0.45], center: [0, HOOP_HEIGHT + 0.225] });
  addFrontProfile(model, { outline: offsetOutline(board, -0.02), depth: 0.03, material: FINISHES.white });
  for (const outline of [board, target])
    addFrontProfile(model, {
      outline,
      holes: [offsetOutline(outline, -0.05)],
      depth: 0.06,
      material: orange,
    });
  withTransform(model, { position: [0, -HOOP_RADIUS - 0.03, HOOP_HEIGHT] }, () => {
    addTorus(model, {
      radius: HOOP_RADIUS,
      tubeRadius: 0.018,
      segments: 12,
      tubeSegments: 4,
      material: orange,
    });
    repeatRadially(model, 8, () =>
      mirrorY(model, () =>
        addRod(model, {
          start: [HOOP_RADIUS, 0, 0],
          end: [0.08, 0.1, -0.42],
          radius: 0.008,
          segments: 3,
          capped: false,
          material: FINISHES.gray,
        }),
      ),
    );
  });
}

export function addBasketballPost(model: Model, reach: number, material: Finish): void {
  const path: Vec3[] = [
    [0, reach, 0],
    [0, reach, 2.5],
    [0, reach * 0.85, 3.05],
    [0, reach * 0.5, 3.3],
    [0, 0.02, 3.35],
  ];
  addBackboard(model);
  addTube(model, { path, radius: 0.07, material });
  addBox(model, { size: [0.28, 0.28, 1.6], position: [0, reach, 0], bevel: 0.05, material: FINISHES.navy });
}

/** Adds a net across the middle of a court, along y. */
export function addCourtNet(
  model: Model,
  { width, bottom, top }: { width: number; bottom: number; top: number },
): void {
  withTransform(model, { position: [0, 0, SURFACE_HEIGHT], rotation: [0, 0, 90] }, () => {
    addGrille(model, {
      size: [width, top - bottom],
      position: [0, 0, bottom],
      spacing: 0.16,
      radius: 0.012,
      material: FINISHES.charcoal,
    });
    addBox(model, { size: [width, 0.04, 0.08], position: [0, 0, top - 0.04], material: FINISHES.white });
    mirrorX(model, () =>
      addCylinder(model, {
        radius: 0.06,
        height: top + 0.1,
        position: [width / 2, 0, 0],
        segments: 8,
        material: FINISHES.charcoal,
      }),
    );
  });
}
