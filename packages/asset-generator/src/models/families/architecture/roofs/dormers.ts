import {
  addLoft,
  asPrimary,
  createArc,
  createCircle,
  createSymmetricOutline,
  FINISHES,
  getCellCenters,
  spaceEvenly,
  TRAITS,
  type Finish,
  type Model,
  type ModelFamily,
  type Vec2,
  type Vec3,
} from '../../../kit';
import { addCasement, addFramedPanel, WINDOW_GLASS } from '../../construction/panels';
import { VERDIGRIS } from '../parts/stonework';

const WALL_HEIGHT = 1.3;
/** Rise divided by run of the roof that the dormers fit. */
const HOST_SLOPE = 0.7;
const CLADDING = asPrimary(FINISHES.cream);

/** Adds a solid with the front view `outline` that runs back from `frontY` until it meets the host roof. */
function addDormerSolid(model: Model, outline: Vec2[], frontY: number, material: Finish): void {
  const front = outline.map(([x, z]): Vec3 => [x, frontY, z]);
  const back = outline.map(([x, z]): Vec3 => [x, 0.05 + z / HOST_SLOPE, z]);
  addLoft(model, { sections: [front, back], material });
}

/** Adds the walls under the front view `roofLine`, which runs from right to left, and the roof over it. */
function addDormer(model: Model, roofLine: Vec2[], roofing: Finish): void {
  const [halfWidth] = roofLine[0];
  const eaves = roofLine.map(([x, z]): Vec2 => [x * 1.18, z]);
  addDormerSolid(model, [[halfWidth, 0], ...roofLine, [-halfWidth, 0]], 0, CLADDING);
  addDormerSolid(
    model,
    [...eaves.map(([x, z]): Vec2 => [x, z - 0.08]), ...eaves.map(([x, z]): Vec2 => [x, z + 0.06]).reverse()],
    -0.18,
    roofing,
  );
}

function buildGableDormer(model: Model): void {
  addDormer(
    model,
    createSymmetricOutline([
      [0.7, WALL_HEIGHT],
      [0, WALL_HEIGHT + 0.6],
    ]),
    FINISHES.slate,
  );
  addCasement(model, { size: [0.95, 1], position: [0, -0.02, 0.2] });
}

function buildBarrelDormer(model: Model): void {
  addDormer(
    model,
    createArc({ radius: 0.6, center: [0, 0.8], startAngle: 0, endAngle: 180, segments: 10 }),
    VERDIGRIS,
  );
  addFramedPanel(model, {
    outline: createCircle({ radius: 0.44, center: [0, 0.74], segments: 16 }),
    frameWidth: 0.09,
    frame: FINISHES.white,
    material: WINDOW_GLASS,
  });
}

function buildFlatDormer(model: Model): void {
  const width = 3;
  addDormer(model, createSymmetricOutline([[width / 2, WALL_HEIGHT + 0.1]]), FINISHES.slate);
  for (const x of getCellCenters(3, width - 0.2))
    addCasement(model, { size: [0.85, 1], position: [x, -0.02, 0.2] });
}

function buildEyebrowDormer(model: Model): void {
  const roofLine = spaceEvenly(15, 1, -1).map((ratio): Vec2 => [
    ratio * 1.5,
    0.5 + 0.4 * Math.cos(Math.PI * ratio),
  ]);
  addDormer(model, roofLine, FINISHES.terracotta);
  addFramedPanel(model, {
    outline: createArc({ radius: 0.6, center: [0, 0.12], startAngle: 0, endAngle: 180 }),
    frameWidth: 0.06,
    frame: FINISHES.white,
    material: WINDOW_GLASS,
  });
}

export const dormers: ModelFamily = {
  kind: 'dormer',
  category: 'architecture',
  traits: TRAITS.architecture,
  mounting: { type: 'roof', facesDownhill: true },
  name: { en: 'Dormers', es: 'Buhardillas' },
  keywords: ['roof window', 'attic', 'lucarna', 'ventana', 'tejado'],
  variants: [
    {
      id: 'dormer-gable',
      name: { en: 'Gable dormer', es: 'Buhardilla a dos aguas' },
      price: 5200,
      build: buildGableDormer,
    },
    {
      id: 'dormer-flat',
      name: { en: 'Flat-roofed dormer', es: 'Buhardilla de cubierta plana' },
      price: 8400,
      build: buildFlatDormer,
    },
    {
      id: 'dormer-barrel',
      name: { en: "Bull's-eye dormer", es: 'Buhardilla de ojo de buey' },
      price: 5900,
      build: buildBarrelDormer,
    },
    {
      id: 'dormer-eyebrow',
      name: { en: 'Eyebrow dormer', es: 'Buhardilla de ceja' },
      price: 6800,
      build: buildEyebrowDormer,
    },
  ],
};
