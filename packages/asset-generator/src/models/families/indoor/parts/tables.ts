import {
  addBox,
  addPrism,
  addSideProfile,
  createRectangle,
  mirrorX,
  setSurfaceHeight,
  withTransform,
  type Finish,
  type Model,
  type PartOptions,
  type Vec2,
  type Vec3,
} from '../../../kit';
import { addLegs, type LegStyle } from './legs';
import { addRail } from './panels';

const APRON_HEIGHT = 0.075;

interface TableTopOptions {
  outline: readonly Vec2[];
  /** Height of the upper face. */
  height: number;
  thickness?: number;
  material: Finish;
}

/** Adds a beveled top that supports other items. */
export function addTableTop(
  model: Model,
  { outline, height, thickness = 0.03, material }: TableTopOptions,
): void {
  addPrism(model, {
    outline,
    height: thickness,
    bevel: Math.min(0.006, thickness / 4),
    position: [0, 0, height - thickness],
    material,
  });
  setSurfaceHeight(model, height);
}

interface TableOptions {
  size: Vec3;
  material: Finish;
  legs: LegStyle;
  /** Distance from the top's edges to the legs' centers. */
  legInset?: number;
  topThickness?: number;
  cornerRadius?: number;
  hasApron?: boolean;
}

/** Adds a rectangular top on four legs. */
export function addTable(model: Model, options: TableOptions): void {
  const {
    size,
    material,
    legs,
    legInset = 0.06,
    topThickness = 0.03,
    cornerRadius = 0,
    hasApron = false,
  } = options;
  const [width, depth, height] = size;
  const span: Vec2 = [width - 2 * legInset, depth - 2 * legInset];
  const legHeight = height - topThickness;
  addTableTop(model, {
    outline: createRectangle({ size: [width, depth], radius: cornerRadius }),
    height,
    thickness: topThickness,
    material,
  });
  addLegs(model, { ...legs, span, height: legHeight });
  if (hasApron)
    addBox(model, {
      size: [span[0] + 0.02, span[1] + 0.02, APRON_HEIGHT],
      position: [0, 0, legHeight - APRON_HEIGHT],
      material: legs.material,
    });
}

/** Adds four posts with a shelf whose upper face is at each of `shelfHeights`. */
export function addRack(
  model: Model,
  options: PartOptions & { size: Vec3; shelfHeights: number[]; postMaterial: Finish },
): void {
  const { size, shelfHeights, material, postMaterial } = options;
  const [width, depth, height] = size;
  const postThickness = 0.028;
  const shelfThickness = 0.025;
  withTransform(model, options, () => {
    addLegs(model, {
      shape: 'square',
      span: [width - postThickness, depth - postThickness],
      height,
      thickness: postThickness,
      material: postMaterial,
    });
    for (const shelfHeight of shelfHeights) {
      addBox(model, {
        size: [width - 0.01, depth - 0.01, shelfThickness],
        position: [0, 0, shelfHeight - shelfThickness],
        bevel: 0.004,
        material,
      });
    }
  });
}

/** Adds an X-shaped trestle at each end of `span` and a stretcher between them. */
export function addCrossLegs(
  model: Model,
  options: { span: Vec2; height: number; thickness: number; material: Finish },
): void {
  const { span, height, thickness, material } = options;
  const reach = span[1] / 2;
  const cutWidth = (thickness * Math.hypot(span[1], height)) / height;
  const outline: Vec2[] = [
    [-reach, 0],
    [cutWidth - reach, 0],
    [reach, height],
    [reach - cutWidth, height],
  ];
  mirrorX(model, () => {
    addSideProfile(model, { outline, width: thickness, position: [span[0] / 2, 0, 0], material });
    addSideProfile(model, {
      outline,
      width: 0.85 * thickness,
      position: [span[0] / 2, 0, 0],
      scale: [1, -1, 1],
      material,
    });
  });
  addRail(model, { length: span[0], radius: 0.35 * thickness, position: [0, 0, height / 2], material });
}
