import {
  addBeam,
  addBox,
  addFrontProfile,
  addPrism,
  addSurface,
  asPrimary,
  createArc,
  createRectangle,
  createSymmetricOutline,
  FINISHES,
  getCellCenters,
  getPolarPoint,
  mirrorX,
  mirrorXY,
  mirrorY,
  offsetOutline,
  spaceEvenly,
  TRAITS,
  type Finish,
  type Model,
  type ModelFamily,
  type PartOptions,
  type Vec2,
  type Vec3,
} from '../../../kit';
import { addCornerPosts, addSlats } from '../../construction/carpentry';
import { createRingSector } from '../../construction/shapes';
import { addVine } from './parts/vines';

const WIDTH = 3.8;
const DEPTH = 3;
const POST_HEIGHT = 2.4;
const POST_THICKNESS = 0.14;
const BEAM_HEIGHT = 0.18;
const OVERHANG = 0.35;
const TIMBER = asPrimary(FINISHES.teak);

/** Adds a beam along x with its lower corners cut back. */
function addShapedBeam(model: Model, options: PartOptions & { span: number }): void {
  const halfLength = options.span / 2 + OVERHANG;
  const outline = createSymmetricOutline([
    [halfLength - 0.2, 0],
    [halfLength, BEAM_HEIGHT * 0.6],
    [halfLength, BEAM_HEIGHT],
  ]);
  addFrontProfile(model, { ...options, outline, depth: 0.06 });
}

/** Adds two braced posts and the beam between them at `y`. */
function addPostFrame(model: Model, y: number, material: Finish): void {
  addShapedBeam(model, { span: WIDTH, position: [0, y, POST_HEIGHT - BEAM_HEIGHT], material });
  mirrorX(model, () => {
    addBox(model, {
      size: [POST_THICKNESS, POST_THICKNESS, POST_HEIGHT - 0.02],
      position: [WIDTH / 2, y, 0],
      bevel: 0.012,
      material,
    });
    addBeam(model, {
      start: [WIDTH / 2, y, POST_HEIGHT - 0.7],
      end: [WIDTH / 2 - 0.55, y, POST_HEIGHT - 0.12],
      width: 0.05,
      height: 0.08,
      material,
    });
  });
}

function addRafters(model: Model, count: number, material: Finish): void {
  for (const x of spaceEvenly(count, -WIDTH / 2, WIDTH / 2))
    addShapedBeam(model, {
      span: DEPTH,
      position: [x, 0, POST_HEIGHT - 0.05],
      rotation: [0, 0, 90],
      material,
    });
}

function addTimberPergola(model: Model, rafterCount: number, material: Finish): void {
  mirrorY(model, () => addPostFrame(model, DEPTH / 2, material));
  addRafters(model, rafterCount, material);
}

function buildLeanToPergola(model: Model): void {
  addPostFrame(model, -DEPTH / 2, TIMBER);
  addRafters(model, 7, TIMBER);
  addBox(model, {
    size: [WIDTH + 0.3, 0.08, 0.3],
    position: [0, DEPTH / 2 + OVERHANG, POST_HEIGHT - 0.15],
    material: TIMBER,
  });
  addSlats(model, {
    size: [WIDTH + 0.3, DEPTH + 0.4, 0.03],
    position: [0, 0, POST_HEIGHT + 0.13],
    count: 20,
    coverage: 0.35,
    material: TIMBER,
  });
}

function buildVinePergola(model: Model): void {
  const top = POST_HEIGHT + 0.2;
  addTimberPergola(model, 9, asPrimary(FINISHES.white));
  mirrorXY(model, () => {
    const path: Vec3[] = [
      [WIDTH / 2 + 0.1, DEPTH / 2, 0],
      [WIDTH / 2, DEPTH / 2 - 0.1, top - 0.2],
      [WIDTH / 2 - 0.3, 0.3, top],
      [0.8, DEPTH / 2, top],
      [0.2, model.random(0, 1), top],
    ];
    addVine(model, { path, spread: 0.45, leafCount: 230, leafLength: 0.22, blossomColor: '#A68BDB' });
  });
}

function buildCanopyPergola(model: Model): void {
  const foldCount = 5;
  addTimberPergola(model, foldCount + 1, asPrimary(FINISHES.walnut));
  addSurface(model, {
    segments: [foldCount * 6, 1],
    getPoint: (u, v) => [
      (u - 0.5) * WIDTH,
      (v - 0.5) * (DEPTH - 0.2),
      POST_HEIGHT + 0.1 - 0.22 * Math.abs(Math.sin(u * foldCount * Math.PI)),
    ],
    material: FINISHES.cream,
  });
}

function buildLouveredPergola(model: Model): void {
  const aluminum = asPrimary(FINISHES.charcoal);
  const frame = createRectangle({ size: [WIDTH + 0.16, DEPTH + 0.16] });
  addCornerPosts(model, { size: [WIDTH, DEPTH, POST_HEIGHT], thickness: POST_THICKNESS, material: aluminum });
  addPrism(model, {
    outline: frame,
    holes: [offsetOutline(frame, -0.15)],
    height: 0.22,
    position: [0, 0, POST_HEIGHT],
    material: aluminum,
  });
  for (const x of getCellCenters(16, WIDTH - 0.15))
    addBox(model, {
      size: [0.19, DEPTH, 0.025],
      position: [x, 0, POST_HEIGHT + 0.11],
      rotation: [0, -35, 0],
      material: FINISHES.concrete,
    });
}

function buildCornerPergola(model: Model): void {
  const radius = 3;
  const arc = { startAngle: -90, endAngle: 0 };
  const posts: Vec2[] = [[0, 0], ...createArc({ ...arc, radius, segments: 2 })];
  for (const [x, y] of posts)
    addBox(model, {
      size: [POST_THICKNESS, POST_THICKNESS, POST_HEIGHT - 0.02],
      position: [x, y, 0],
      bevel: 0.012,
      material: TIMBER,
    });
  addPrism(model, {
    outline: createRingSector({ ...arc, innerRadius: radius - 0.04, outerRadius: radius + 0.04 }),
    height: BEAM_HEIGHT,
    position: [0, 0, POST_HEIGHT - BEAM_HEIGHT],
    material: TIMBER,
  });
  for (const angle of spaceEvenly(9, arc.startAngle, arc.endAngle)) {
    addShapedBeam(model, {
      span: radius,
      position: [...getPolarPoint(radius / 2 + 0.15, angle), POST_HEIGHT - 0.05],
      rotation: [0, 0, angle],
      material: TIMBER,
    });
  }
}

export const pergolas: ModelFamily = {
  kind: 'pergola',
  category: 'pergolas',
  traits: { ...TRAITS.passableObject, groundFit: 'footed' },
  name: { en: 'Pergolas', es: 'Pérgolas' },
  keywords: ['shade', 'terrace', 'sombra', 'terraza', 'emparrado'],
  variants: [
    {
      id: 'pergola-timber',
      name: { en: 'Timber pergola', es: 'Pérgola de madera' },
      price: 2400,
      build: (model) => addTimberPergola(model, 11, TIMBER),
    },
    {
      id: 'pergola-lean-to',
      name: { en: 'Lean-to pergola', es: 'Pérgola adosada' },
      price: 1900,
      snapsToWall: true,
      build: buildLeanToPergola,
    },
    {
      id: 'pergola-wisteria',
      name: { en: 'Pergola with wisteria', es: 'Pérgola con glicinia' },
      price: 3100,
      build: buildVinePergola,
    },
    {
      id: 'pergola-canopy',
      name: { en: 'Pergola with canopy', es: 'Pérgola con toldo' },
      price: 2900,
      build: buildCanopyPergola,
    },
    {
      id: 'pergola-louvered',
      name: { en: 'Louvered pergola', es: 'Pérgola bioclimática' },
      price: 6800,
      build: buildLouveredPergola,
    },
    {
      id: 'pergola-corner',
      name: { en: 'Corner pergola', es: 'Pérgola de esquina' },
      price: 1700,
      build: buildCornerPergola,
    },
  ],
};
