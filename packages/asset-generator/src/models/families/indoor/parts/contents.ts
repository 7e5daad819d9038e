import {
  addBox,
  addCylinder,
  addLathe,
  addRod,
  addSideProfile,
  createSymmetricOutline,
  FINISHES,
  getCellCenters,
  pickRandom,
  withTransform,
  type Finish,
  type Model,
  type PartOptions,
  type Transform,
  type Vec2,
  type Vec3,
} from '../../../kit';
import { ACCENT_FINISHES, INDOOR_FINISHES } from './indoorFinishes';
import { addDecal, addFrontRing } from './panels';

const BOTTLE_FINISHES = [FINISHES.green, INDOOR_FINISHES.plum, FINISHES.leather, INDOOR_FINISHES.olive];

interface ContentOptions extends Transform {
  /** The space that the contents fill. `position` is the center of its bottom face. */
  size: Vec3;
}

/** Adds upright books from one end of the space, leaving a random part of it empty. */
export function addBookRow(model: Model, options: ContentOptions): void {
  const [width, depth, height] = options.size;
  const filledWidth = Math.min(width * model.random(0.55, 0.9), 0.5);
  const direction = pickRandom(model.random, [-1, 1]);
  withTransform(model, options, () => {
    let offset = 0;
    while (offset < filledWidth - 0.04) {
      const thickness = model.random(0.03, 0.055);
      const bookHeight = Math.min(height, 0.32) * model.random(0.65, 0.88);
      addBox(model, {
        size: [thickness, Math.min(depth, 0.22) * model.random(0.85, 1), bookHeight],
        position: [direction * (offset + thickness / 2 - width / 2), 0, 0],
        material: pickRandom(model.random, ACCENT_FINISHES),
      });
      offset += thickness;
    }
  });
}

export function addBookStack(
  model: Model,
  options: Transform & { count: number; topCoverMaterial?: Finish },
): void {
  const { count, topCoverMaterial } = options;
  const thickness = 0.032;
  const coverThickness = 0.005;
  withTransform(model, options, () => {
    for (let index = 0; index < count; index++) {
      const width = 0.27 - 0.02 * index;
      const depth = 0.2 - 0.012 * index;
      const material =
        index === count - 1 && topCoverMaterial
          ? topCoverMaterial
          : pickRandom(model.random, ACCENT_FINISHES);
      withTransform(
        model,
        { position: [0, 0, index * thickness], rotation: [0, 0, model.random(-14, 14)] },
        () => {
          addBox(model, { size: [width, depth, thickness], material });
          addBox(model, {
            size: [width + 0.003, depth - 0.004, thickness - 2 * coverThickness],
            position: [0, 0.004, coverThickness],
            material: INDOOR_FINISHES.paper,
          });
        },
      );
    }
  });
}

export function addBottle(model: Model, options: Transform & { material?: Finish }): void {
  const bodyRadius = 0.038;
  const neckRadius = 0.014;
  const height = 0.3;
  const profile: Vec2[] = [
    [0, 0],
    [bodyRadius, 0],
    [bodyRadius, 0.6 * height],
    [neckRadius, 0.75 * height],
    [neckRadius, height],
    [0, height],
  ];
  addLathe(model, {
    material: pickRandom(model.random, BOTTLE_FINISHES),
    ...options,
    profile,
    segments: 7,
    creaseAngle: 70,
  });
}

export function addBottleRow(model: Model, options: ContentOptions): void {
  const [width, , height] = options.size;
  withTransform(model, options, () => {
    for (const x of getCellCenters(Math.ceil(width / 0.13), width)) {
      addBottle(model, {
        position: [x, 0, 0],
        scale: [1, 1, Math.min(1, height / 0.33) * model.random(0.75, 1)],
      });
    }
  });
}

export function addBowl(
  model: Model,
  options: PartOptions & { radius: number; height: number; segments?: number },
): void {
  const { radius, height } = options;
  const profile: Vec2[] = [
    [0.45 * radius, 0],
    [0.82 * radius, 0.45 * height],
    [radius, height],
    [0.93 * radius, height],
    [0.7 * radius, 0.4 * height],
    [0, 0.15 * height],
  ];
  addLathe(model, { segments: 10, ...options, profile, creaseAngle: 70 });
}

/** Adds a cylinder with an open top, such as a cup, a pan or a bin. */
export function addOpenCylinder(
  model: Model,
  options: PartOptions & { radius: number; topRadius?: number; height: number; segments?: number },
): void {
  const { radius, topRadius = radius, height } = options;
  const wallThickness = Math.min(0.12 * radius, 0.012);
  const profile: Vec2[] = [
    [0, 0],
    [radius, 0],
    [topRadius, height],
    [topRadius - wallThickness, height],
    [radius - wallThickness, wallThickness],
    [0, wallThickness],
  ];
  addLathe(model, { ...options, profile, creaseAngle: 60 });
}

export function addCup(model: Model, options: PartOptions): void {
  const radius = 0.038;
  const height = 0.08;
  withTransform(model, options, () => {
    addOpenCylinder(model, {
      radius: 0.8 * radius,
      topRadius: radius,
      height,
      segments: 8,
      material: options.material,
    });
    addFrontRing(model, {
      radius: 0.02,
      tubeRadius: 0.005,
      segments: 6,
      position: [radius + 0.012, 0, height / 2],
      material: options.material,
    });
  });
}

/** Adds alternating stacks of plates and bowls. */
export function addDishes(model: Model, options: ContentOptions): void {
  const [width, depth] = options.size;
  const radius = Math.min(0.1, 0.45 * depth);
  withTransform(model, options, () =>
    getCellCenters(Math.max(1, Math.floor(width / 0.21)), width).forEach((x, index) => {
      if (index % 2 === 0)
        addCylinder(model, {
          radius: 0.8 * radius,
          topRadius: radius,
          height: 0.07,
          segments: 10,
          position: [x, 0, 0],
          material: FINISHES.white,
        });
      else
        addBowl(model, {
          radius: 0.85 * radius,
          height: 0.09,
          segments: 8,
          position: [x, 0, 0],
          material: INDOOR_FINISHES.denim,
        });
    }),
  );
}

export function addVase(model: Model, options: PartOptions & { radius: number; height: number }): void {
  const { radius, height } = options;
  const profile: Vec2[] = [
    [0.55 * radius, 0],
    [0.92 * radius, 0.2 * height],
    [radius, 0.42 * height],
    [0.75 * radius, 0.66 * height],
    [0.38 * radius, 0.84 * height],
    [0.48 * radius, height],
    [0, 0.8 * height],
  ];
  addLathe(model, { ...options, profile, segments: 12, creaseAngle: 70 });
}

/** Adds a fabric or wicker storage box with a grip slot. */
export function addStorageBox(model: Model, options: ContentOptions & { material?: Finish }): void {
  const { size, material = FINISHES.rattan } = options;
  const [width, depth, height] = size.map((length) => 0.88 * length);
  withTransform(model, options, () => {
    addBox(model, { size: [width, depth, height], bevel: 0.012, material });
    addDecal(model, {
      size: [0.3 * width, 0.025],
      position: [0, -depth / 2, 0.72 * height],
      material: INDOOR_FINISHES.recess,
    });
  });
}

/** Adds folded towels or clothes, one layer for each of `materials`. */
export function addFoldedStack(
  model: Model,
  options: Transform & { size: Vec2; materials: readonly Finish[] },
): void {
  const layerHeight = 0.05;
  withTransform(model, options, () =>
    options.materials.forEach((material, index) =>
      addBox(model, {
        size: [...options.size, layerHeight],
        bevel: 0.018,
        position: [model.random(-0.008, 0.008), 0, index * layerHeight],
        material,
      }),
    ),
  );
}

/** Adds garments on hangers below a rail of `length` that runs along x through `position`. */
export function addGarments(model: Model, options: Transform & { length: number; count: number }): void {
  const shoulderWidth = 0.42;
  const hookHeight = 0.07;
  withTransform(model, options, () =>
    getCellCenters(options.count, options.length).forEach((x) => {
      const hemHeight = -model.random(0.65, 0.95);
      const rightSide: Vec2[] = [
        [0.04, -hookHeight],
        [shoulderWidth / 2, -0.14],
        [0.25, -0.5],
        [0.19, -0.51],
        [0.19, hemHeight],
      ];
      addRod(model, {
        start: [x, 0, 0.02],
        end: [x, 0, -hookHeight],
        radius: 0.005,
        segments: 4,
        material: FINISHES.charcoal,
      });
      addSideProfile(model, {
        outline: createSymmetricOutline(rightSide),
        width: 0.045,
        position: [x, 0, 0],
        rotation: [0, 0, model.random(-16, -6)],
        material: pickRandom(model.random, ACCENT_FINISHES),
      });
    }),
  );
}
