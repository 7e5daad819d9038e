import {
  addLathe,
  addRod,
  addWalkableSurface,
  asPrimary,
  createArc,
  createRectangle,
  FINISHES,
  getCellCenters,
} from '../../../kit';
import { TRAITS, type Finish, type Model, type ModelFamily, type Vec2 } from '../../../kit';
import { addMasonry } from '../../construction/masonry';
import { addRegion } from '../../construction/regions';
import { createRingSector } from '../../construction/shapes';
import { addArrowSlit, addCorbels, addParapet, CASTLE_STONE_SIZE } from '../parts/fortification';
import { CASTLE_STONE, STONE_TRIM } from '../parts/stonework';

const LENGTH = 10;
const THICKNESS = 2.2;
const WALK_LEVEL = 7;

function createFrontPath(projection: number): Vec2[] {
  const y = -THICKNESS / 2 - projection;
  return [
    [-LENGTH / 2, y],
    [LENGTH / 2, y],
  ];
}

function addRampart(model: Model, outline: Vec2[], material: Finish): void {
  addMasonry(model, { outline, height: WALK_LEVEL, stoneSize: CASTLE_STONE_SIZE, capped: false, material });
  addRegion(model, { region: outline, position: [0, 0, WALK_LEVEL], material: STONE_TRIM });
  addWalkableSurface(model, { outline, height: WALK_LEVEL });
}

function addStraightRampart(model: Model, material: Finish): void {
  addRampart(model, createRectangle({ size: [LENGTH, THICKNESS] }), material);
  for (const x of getCellCenters(3, LENGTH)) addArrowSlit(model, [x, -THICKNESS / 2, WALK_LEVEL / 2]);
}

function buildCurtainWall(model: Model): void {
  addStraightRampart(model, CASTLE_STONE);
  addCorbels(model, createFrontPath(0), WALK_LEVEL);
  addParapet(model, { path: createFrontPath(0.22), level: WALK_LEVEL });
}

function buildSwallowtailWall(model: Model): void {
  const material = asPrimary(FINISHES.brick);
  addStraightRampart(model, material);
  addParapet(model, { path: createFrontPath(-0.22), level: WALK_LEVEL, isSwallowtail: true, material });
}

function buildCurvedWall(model: Model): void {
  const outerRadius = 10;
  const arc = { startAngle: -90, endAngle: 0, segments: 10 };
  addRampart(
    model,
    createRingSector({ ...arc, innerRadius: outerRadius - THICKNESS, outerRadius }),
    CASTLE_STONE,
  );
  addParapet(model, { path: createArc({ ...arc, radius: outerRadius - 0.23 }), level: WALK_LEVEL });
}

function buildPalisade(model: Model): void {
  const length = 5;
  const logCount = 17;
  const radius = length / logCount / 2;
  for (const x of getCellCenters(logCount, length)) {
    const height = model.random(3, 3.4);
    addLathe(model, {
      profile: [
        [radius, 0],
        [radius, height - 0.4],
        [0, height],
      ],
      position: [x, 0, 0],
      segments: 6,
      creaseAngle: 70,
      material: { ...asPrimary(FINISHES.teak), partVariation: 0.25 },
    });
  }
  for (const z of [0.7, 2.2])
    addRod(model, {
      start: [-length / 2, -radius, z],
      end: [length / 2, -radius, z],
      radius: 0.08,
      material: FINISHES.walnut,
    });
}

export const battlements: ModelFamily = {
  kind: 'battlement',
  category: 'architecture',
  traits: TRAITS.architecture,
  name: { en: 'Battlements', es: 'Murallas y almenas' },
  keywords: ['castle', 'wall', 'rampart', 'castillo', 'muralla', 'almena'],
  variants: [
    {
      id: 'battlement-wall',
      name: { en: 'Curtain wall', es: 'Lienzo de muralla' },
      price: 95000,
      build: buildCurtainWall,
    },
    {
      id: 'battlement-swallowtail',
      name: { en: 'Swallowtail battlement', es: 'Muralla de almenas gibelinas' },
      price: 88000,
      build: buildSwallowtailWall,
    },
    {
      id: 'battlement-curved',
      name: { en: 'Curved curtain wall', es: 'Muralla curva' },
      price: 140000,
      build: buildCurvedWall,
    },
    {
      id: 'battlement-parapet',
      name: { en: 'Crenellated parapet', es: 'Parapeto almenado' },
      price: 4200,
      build: (model) =>
        addParapet(model, {
          path: [
            [0, 0],
            [LENGTH / 2, 0],
          ],
          level: 0,
        }),
    },
    {
      id: 'battlement-palisade',
      name: { en: 'Palisade', es: 'Empalizada' },
      price: 1900,
      build: buildPalisade,
    },
  ],
};
