import {
  addBox,
  addCylinder,
  addFrontProfile,
  createFinish,
  createSymmetricOutline,
  mirrorX,
  TRAITS,
  withTransform,
  type Model,
  type ModelFamily,
  type Vec3,
} from '../../../kit';
import { createArchCurve, createArchedWallOutline } from '../../construction/archCurves';
import { addOnionDome } from '../parts/domeShapes';
import { addBlindArch, STONE_TRIM, WHITE_MARBLE } from '../parts/stonework';

const INLAY = createFinish('#77706A');
const ALCOVE = createFinish('#D3CBBB');

/** Adds a block with a deep arched alcove in its front, framed by a band of inlay. */
function addAlcove(model: Model, options: { size: Vec3; span: number; level: number }): void {
  const {
    size: [width, depth, height],
    span,
    level,
  } = options;
  const backThickness = depth * 0.15;
  const opening = createArchCurve({ shape: 'fourCentered', span, springHeight: height * 0.77 - span / 2 });
  const doorway = createArchCurve({ shape: 'fourCentered', span: span * 0.36, springHeight: height * 0.22 });
  const bandWidth = width * 0.035;
  const frameWidth = (width + span) / 2;
  const frameOpening = createSymmetricOutline([
    [frameWidth / 2 - bandWidth, 0],
    [frameWidth / 2 - bandWidth, height * 0.88 - bandWidth],
  ]);
  withTransform(model, { position: [0, 0, level] }, () => {
    addFrontProfile(model, {
      outline: createArchedWallOutline({ width, height, opening }),
      depth: depth - backThickness,
      position: [0, -backThickness / 2, 0],
      material: WHITE_MARBLE,
    });
    addFrontProfile(model, {
      outline: createArchedWallOutline({ width, height, opening: doorway }),
      depth: backThickness,
      position: [0, (depth - backThickness) / 2, 0],
      material: ALCOVE,
    });
    addFrontProfile(model, {
      outline: createArchedWallOutline({ width: frameWidth, height: height * 0.88, opening: frameOpening }),
      depth: 0.3,
      position: [0, -depth / 2, 0],
      material: INLAY,
    });
    addBox(model, {
      size: [width - 0.2, 0.4, height * 0.02],
      position: [0, -depth / 2, height * 0.94],
      material: STONE_TRIM,
    });
  });
}

function addPinnacledShaft(model: Model, position: Vec3, height: number): void {
  addCylinder(model, { radius: 0.6, topRadius: 0.45, height, position, segments: 8, material: WHITE_MARBLE });
  addOnionDome(model, {
    radius: 0.85,
    position: [position[0], position[1], height],
    segments: 8,
    material: WHITE_MARBLE,
  });
}

function buildPortal(model: Model): void {
  const size: Vec3 = [22, 6, 32];
  addAlcove(model, { size, span: 14, level: 0 });
  addBlindArch(model, {
    shape: 'fourCentered',
    span: 4.6,
    springHeight: 4.5,
    position: [0, 2.1, 13],
    infill: INLAY,
    material: WHITE_MARBLE,
  });
  mirrorX(model, () => addPinnacledShaft(model, [size[0] / 2, -size[1] / 2 + 0.65, 0], size[2] + 3));
}

function buildAlcoveBay(model: Model): void {
  const size: Vec3 = [10, 3, 12];
  for (const level of [0, size[2]]) addAlcove(model, { size, span: 6.4, level });
  addBox(model, { size: [4, 0.2, 2 * size[2] - 1], position: [0, size[1] / 2 - 0.2, 0], material: INLAY });
}

export const iwans: ModelFamily = {
  kind: 'iwan',
  category: 'architecture',
  traits: TRAITS.architecture,
  name: { en: 'Mughal portals', es: 'Portales mogoles' },
  keywords: ['taj mahal', 'iwan', 'pishtaq', 'alcove', 'nicho'],
  variants: [
    { id: 'iwan-portal', name: { en: 'Great iwan', es: 'Gran iwán' }, price: 2800000, build: buildPortal },
    {
      id: 'iwan-alcove-bay',
      name: { en: 'Two-storey alcove bay', es: 'Cuerpo de nichos de dos plantas' },
      price: 640000,
      build: buildAlcoveBay,
    },
  ],
};
