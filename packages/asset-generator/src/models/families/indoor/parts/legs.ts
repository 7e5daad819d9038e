import { toRadians } from '@atrio/engine';
import {
  addBox,
  addCylinder,
  addLathe,
  addRod,
  addSideProfile,
  addTube,
  createRectangle,
  FINISHES,
  mirrorX,
  mirrorXY,
  mirrorY,
  offsetOutline,
  repeatRadially,
  withTransform,
  type Finish,
  type Model,
  type PartOptions,
  type Vec2,
  type Vec3,
} from '../../../kit';

interface LegOptions {
  height: number;
  thickness: number;
  material: Finish;
}

/** [radius, z] as fractions of the leg's thickness and height. */
const TURNED_PROFILE: Vec2[] = [
  [0.22, 0],
  [0.36, 0.08],
  [0.24, 0.13],
  [0.55, 0.62],
  [0.3, 0.72],
  [0.5, 0.78],
  [0.5, 1],
];
const SPLAY_RATIO = 0.14;

function addCaster(model: Model, { height, material }: Omit<LegOptions, 'thickness'>): void {
  const wheelRadius = 0.42 * height;
  const wheelWidth = 0.5 * height;
  addCylinder(model, {
    radius: wheelRadius,
    height: wheelWidth,
    position: [-wheelWidth / 2, 0, wheelRadius],
    rotation: [0, 90, 0],
    segments: 8,
    material: FINISHES.black,
  });
  addBox(model, {
    size: [0.6 * wheelWidth, 0.6 * wheelWidth, height - wheelRadius],
    position: [0, 0, wheelRadius],
    material,
  });
}

/** Each builder adds the right rear leg, with its top centered above the origin. */
const LEG_BUILDERS = {
  square: (model, { height, thickness, material }) =>
    addBox(model, { size: [thickness, thickness, height], bevel: thickness / 10, material }),
  tapered: (model, { height, thickness, material }) =>
    addCylinder(model, { radius: 0.3 * thickness, topRadius: thickness / 2, height, segments: 8, material }),
  round: (model, { height, thickness, material }) =>
    addCylinder(model, { radius: thickness / 2, height, segments: 8, material }),
  splayed: (model, { height, thickness, material }) =>
    addRod(model, {
      start: [SPLAY_RATIO * height, SPLAY_RATIO * height, 0],
      end: [0, 0, height],
      radius: 0.3 * thickness,
      endRadius: thickness / 2,
      segments: 8,
      material,
    }),
  turned: (model, { height, thickness, material }) =>
    addLathe(model, {
      profile: TURNED_PROFILE,
      scale: [thickness, thickness, height],
      segments: 8,
      creaseAngle: 80,
      material,
    }),
  hairpin: (model, { height, material }) =>
    addTube(model, {
      path: [
        [-0.09, 0, height],
        [0.01, 0.025, 0.006],
        [0.025, 0.01, 0.006],
        [0, -0.09, height],
      ],
      radius: 0.007,
      segments: 5,
      material,
    }),
  caster: addCaster,
} satisfies Record<string, (model: Model, options: LegOptions) => void>;

export interface LegStyle {
  shape: keyof typeof LEG_BUILDERS;
  material: Finish;
  thickness?: number;
}

/** Adds four legs whose tops are at the corners of the rectangle `span`. */
export function addLegs(
  model: Model,
  options: LegStyle & { span: Vec2; height: number; position?: Vec3 },
): void {
  const { shape, span, height, thickness = 0.045, material, position } = options;
  withTransform(model, { position }, () =>
    mirrorXY(model, () =>
      withTransform(model, { position: [span[0] / 2, span[1] / 2, 0] }, () =>
        LEG_BUILDERS[shape](model, { height, thickness, material }),
      ),
    ),
  );
}

interface RadialLegOptions extends PartOptions {
  count: number;
  height: number;
  topRadius: number;
  footRadius: number;
  thickness: number;
}

export function addRadialLegs(model: Model, options: RadialLegOptions): void {
  const { count, height, topRadius, footRadius, thickness, material } = options;
  withTransform(model, options, () =>
    repeatRadially(model, count, () =>
      addRod(model, {
        start: [footRadius, 0, 0],
        end: [topRadius, 0, height],
        radius: 0.35 * thickness,
        endRadius: thickness / 2,
        segments: 8,
        material,
      }),
    ),
  );
}

/** Adds a rectangular loop of square bars at each end of `span`. */
export function addLoopLegs(
  model: Model,
  options: PartOptions & { span: Vec2; height: number; thickness: number },
): void {
  const { span, height, thickness, material } = options;
  const outline = createRectangle({ size: [span[1], height], center: [0, height / 2] });
  withTransform(model, options, () =>
    mirrorX(model, () =>
      addSideProfile(model, {
        outline,
        holes: [offsetOutline(outline, -thickness)],
        width: thickness,
        position: [span[0] / 2, 0, 0],
        material,
      }),
    ),
  );
}

/** Adds a trumpet-shaped foot and stem. */
export function addPedestal(
  model: Model,
  options: PartOptions & { radius: number; height: number; stemRadius?: number },
): void {
  const { radius, height, stemRadius = 0.03 } = options;
  const flareHeight = Math.min(0.5 * radius, 0.4 * height);
  const profile: Vec2[] = [
    [0, 0],
    [radius, 0],
    [radius, 0.1 * flareHeight],
    [0.35 * radius + stemRadius, 0.35 * flareHeight],
    [stemRadius, flareHeight],
    [stemRadius, height - flareHeight / 2],
    [2 * stemRadius, height],
    [0, height],
  ];
  addLathe(model, { ...options, profile, creaseAngle: 65 });
}

export function addStarBase(
  model: Model,
  options: { radius: number; height: number; material: Finish; hasCasters: boolean },
): void {
  const { radius, height, material, hasCasters } = options;
  const footHeight = hasCasters ? 0.065 : 0.014;
  const hubHeight = footHeight + 0.05;
  repeatRadially(model, hasCasters ? 5 : 4, () => {
    addRod(model, {
      start: [0, 0, hubHeight],
      end: [0, radius, footHeight],
      radius: 0.024,
      endRadius: 0.015,
      material,
    });
    if (hasCasters)
      withTransform(model, { position: [0, radius - 0.01, 0] }, () =>
        addCaster(model, { height: footHeight, material }),
      );
  });
  addRod(model, {
    start: [0, 0, hubHeight - 0.03],
    end: [0, 0, height],
    radius: 0.03,
    endRadius: 0.022,
    segments: 8,
    material,
  });
}

/** Adds an upright side of `height` twice, leaning by `lean` degrees so that the two tops meet. */
export function addAFrame(
  model: Model,
  { height, lean }: { height: number; lean: number },
  addSide: () => void,
): void {
  const position: Vec3 = [0, -height * Math.sin(toRadians(lean)), 0];
  mirrorY(model, () => withTransform(model, { position, rotation: [-lean, 0, 0] }, addSide));
}
