import { interpolateValue } from '@atrio/engine';
import {
  addBox,
  addRod,
  addSurface,
  addTube,
  asPrimary,
  createFinish,
  createRectangle,
  FINISHES,
  getCellCenters,
  liftOutline,
  mirrorX,
  mirrorY,
  spaceEvenly,
} from '../../../kit';
import { TRAITS, type Finish, type Model, type ModelFamily, type Vec3 } from '../../../kit';
import { addTruss } from '../parts/trusses';
import { addStandSection, createCurvedPlan, createStraightPlan } from './parts/seating';
import type { StandPlan } from './parts/seating';

const STEEL = asPrimary(FINISHES.gray);
const MEMBRANE = createFinish('#E6E8E6');
/** The canopies cover the two-tier stands. */
const DEPTH = 23.2;
const ROOF_LEVEL = 18;
const FRONT_RISE = 2;

function addCantileverCanopy(model: Model, plan: StandPlan): void {
  const getRoofLevel = (depth: number): number => ROOF_LEVEL + FRONT_RISE * (1 - depth / DEPTH);
  const addRoofStrip = ({ front, back, material }: { front: number; back: number; material: Finish }): void =>
    addStandSection(
      model,
      plan,
      [
        [front, getRoofLevel(front) - 0.3],
        [back, getRoofLevel(back) - 0.3],
        [back, getRoofLevel(back)],
        [front, getRoofLevel(front)],
      ],
      material,
    );
  addRoofStrip({ front: 0, back: 6, material: createFinish('#A9CFE0') });
  addRoofStrip({ front: 6, back: DEPTH, material: MEMBRANE });
  for (const offset of getCellCenters(plan.blockCount, 1)) {
    const getPoint = (depth: number, z: number): Vec3 => [...plan.getPoint(offset + 0.5, depth), z];
    const depths = spaceEvenly(9, 0.3, DEPTH - 0.4);
    const lowerChord = depths.map((depth) => getPoint(depth, getRoofLevel(depth)));
    const upperChord = depths.map((depth) => getPoint(depth, getRoofLevel(depth) + 0.3 + depth * 0.17));
    addTruss(model, { chords: [lowerChord, upperChord], radius: 0.22, material: STEEL });
    addRod(model, {
      start: getPoint(DEPTH - 0.4, 0),
      end: upperChord[depths.length - 1],
      radius: 0.4,
      segments: 8,
      material: STEEL,
    });
  }
}

function buildTensileCanopy(model: Model): void {
  const bayWidth = 10;
  const depth = 13;
  const edgeLevel = 10;
  const peakLevel = 14;
  const mastHeight = 18;
  for (const centerX of getCellCenters(2, 2 * bayWidth)) {
    const getPoint = (u: number, v: number): Vec3 => {
      const distance = Math.min(1, Math.hypot(2 * u - 1, 2 * v - 1) / Math.SQRT2);
      return [
        centerX + (u - 0.5) * bayWidth,
        v * depth,
        interpolateValue(edgeLevel, peakLevel, (1 - distance) ** 2),
      ];
    };
    const mastTop: Vec3 = [centerX, depth, mastHeight];
    addSurface(model, { segments: [8, 8], getPoint, material: FINISHES.cream });
    addRod(model, {
      start: [centerX, depth, 0],
      end: mastTop,
      radius: 0.32,
      endRadius: 0.16,
      material: STEEL,
    });
    addRod(model, { start: mastTop, end: getPoint(0.5, 0.5), radius: 0.06, segments: 4, material: STEEL });
    addTube(model, {
      path: liftOutline(
        createRectangle({ size: [bayWidth, depth], center: [centerX, depth / 2] }),
        edgeLevel,
      ),
      radius: 0.14,
      closed: true,
      segments: 4,
      material: STEEL,
    });
  }
}

function buildStadiumArch(model: Model): void {
  const halfSpan = 85;
  const height = 62;
  const createChord = ({ y, outset }: { y: number; outset: number }): Vec3[] =>
    spaceEvenly(33, -1, 1).map((ratio) => [
      ratio * (halfSpan + outset),
      y,
      1 + (height + outset) * (1 - ratio ** 2),
    ]);
  const crown = createChord({ y: 0, outset: 4.5 });
  mirrorY(model, () =>
    addTruss(model, { chords: [createChord({ y: 2.5, outset: 0 }), crown], radius: 0.7, material: STEEL }),
  );
  mirrorX(model, () =>
    addBox(model, {
      size: [10, 9, 2.5],
      position: [halfSpan + 2, 0, 0],
      bevel: 0.5,
      material: FINISHES.concrete,
    }),
  );
}

export const stadiumCanopies: ModelFamily = {
  kind: 'stadium-canopy',
  category: 'architecture',
  traits: { ...TRAITS.architecture, planStyle: 'overhead' },
  name: { en: 'Stadium canopies', es: 'Cubiertas de estadio' },
  keywords: ['stadium', 'roof', 'estadio', 'marquesina', 'visera'],
  variants: [
    {
      id: 'canopy-cantilever',
      name: { en: 'Cantilever canopy', es: 'Visera en voladizo' },
      price: 520000,
      build: (model) => addCantileverCanopy(model, createStraightPlan({ width: 20, blockCount: 2 })),
    },
    {
      id: 'canopy-corner',
      name: { en: 'Corner canopy', es: 'Visera de esquina' },
      price: 690000,
      build: (model) => addCantileverCanopy(model, createCurvedPlan({ radius: 6, blockCount: 4 })),
    },
    {
      id: 'canopy-tensile',
      name: { en: 'Tensile canopy', es: 'Cubierta textil tensada' },
      price: 190000,
      build: buildTensileCanopy,
    },
    {
      id: 'canopy-arch',
      name: { en: 'Stadium arch', es: 'Arco de estadio' },
      price: 7500000,
      build: buildStadiumArch,
    },
  ],
};
