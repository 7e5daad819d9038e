import { rotatePoint } from '@atrio/engine';
import {
  addBox,
  addCylinder,
  addPrism,
  addSideProfile,
  asPrimary,
  createArc,
  createCircle,
  createFinish,
  createRectangle,
  createSymmetricOutline,
  FINISHES,
  getCellCenters,
  mirrorX,
  mirrorY,
  offsetOutline,
  repeatRadially,
  TRAITS,
  withTransform,
  type Finish,
  type Model,
  type ModelFamily,
  type Vec2,
} from '../../../kit';
import {
  addFacade,
  BAY_WIDTH,
  FACADE_STYLES,
  STORY_HEIGHT,
  type FacadeStyle,
} from '../../construction/facades';
import { addCasement, WINDOW_GLASS } from '../../construction/panels';
import { addGableRoof, addPolygonalLathe } from '../../construction/roofing';
import { closePath, createGableOutline, repeatAlongEdges } from '../../construction/shapes';

/** A building in a row, with blank party walls at its sides. */
const ROW_BUILDING = { width: 12, depth: 10, storyCount: 3 };
const ROW_OUTLINE = createRectangle({ size: [ROW_BUILDING.width, ROW_BUILDING.depth] });
const ROOF_SLATE: Finish = { color: '#66717F', material: 'matte', partVariation: 0.14 };

/** `addRoof` adds its parts from z = 0 at the eaves. */
function addRowBuilding(model: Model, style: FacadeStyle, addRoof: (model: Model) => void): void {
  const { width, depth, storyCount } = ROW_BUILDING;
  const height = storyCount * STORY_HEIGHT;
  addPrism(model, { outline: ROW_OUTLINE, height, material: style.wall });
  mirrorY(model, () =>
    withTransform(model, { position: [0, -depth / 2, 0] }, () => {
      addFacade(model, { style, width, storyCount });
      // Cornice
      addBox(model, {
        size: [width, 0.3, 0.22],
        position: [0, -0.15, height - 0.22],
        material: FINISHES.marble,
      });
    }),
  );
  withTransform(model, { position: [0, 0, height] }, () => addRoof(model));
}

function addChimneyStacks(model: Model, height: number): void {
  const x = ROW_BUILDING.width / 2 - 0.5;
  const length = 2;
  mirrorX(model, () => {
    addBox(model, { size: [0.6, length, height], position: [x, 0, 0], material: FINISHES.sandstone });
    for (const y of getCellCenters(4, length))
      addCylinder(model, {
        radius: 0.13,
        height: 0.45,
        segments: 6,
        position: [x, y, height],
        material: FINISHES.terracotta,
      });
  });
}

function addMansardRoof(model: Model): void {
  const { width, depth } = ROW_BUILDING;
  const outline = createSymmetricOutline([
    [depth / 2, 0],
    [depth / 2 - 1, 2.5],
    [0, 3.3],
  ]);
  addSideProfile(model, { outline, width, material: ROOF_SLATE });
  mirrorY(model, () => {
    for (const x of getCellCenters(width / BAY_WIDTH, width)) {
      addBox(model, { size: [1.3, 1, 1.7], position: [x, 0.6 - depth / 2, 0.3], material: FINISHES.marble });
      addCasement(model, { size: [1, 1.35], position: [x, 0.1 - depth / 2, 0.5] });
    }
  });
  addChimneyStacks(model, 4);
}

function addPitchedRoof(model: Model): void {
  const { width, depth } = ROW_BUILDING;
  const rise = 3.2;
  addSideProfile(model, {
    outline: createGableOutline({ width: depth, eaveHeight: 0, rise }),
    width,
    material: FACADE_STYLES.brick.wall,
  });
  addGableRoof(model, {
    size: [depth + 0.6, width, rise + 0.1],
    courseCount: 16,
    thickness: 0.08,
    rotation: [0, 0, 90],
    material: ROOF_SLATE,
  });
  addChimneyStacks(model, rise + 0.8);
}

/** Adds a flat roof with a parapet and a stair bulkhead. */
function addFlatRoof(
  model: Model,
  { outline, wall, deck }: { outline: Vec2[]; wall: Finish; deck: Finish },
): void {
  const deckOutline = offsetOutline(outline, -0.25);
  addPrism(model, { outline, holes: [deckOutline], height: 0.9, material: wall });
  addPrism(model, { outline: deckOutline, height: 0.1, material: deck });
  addBox(model, { size: [3, 2.6, 2.2], position: [-2, 1, 0], material: FINISHES.cream });
  addBox(model, { size: [3.3, 2.9, 0.12], position: [-2, 1, 2.2], material: deck });
  addBox(model, { size: [0.9, 0.1, 1.9], position: [-2, -0.3, 0.1], material: FINISHES.green });
}

function buildStuccoBuilding(model: Model): void {
  const wall = createFinish('#E3C388', 'primary');
  addRowBuilding(model, { ...FACADE_STYLES.classical, wall }, () =>
    addFlatRoof(model, { outline: ROW_OUTLINE, wall, deck: createFinish('#BC977F') }),
  );
}

function buildGlassTower(model: Model): void {
  const storyCount = 8;
  const style = FACADE_STYLES.glazed;
  const height = storyCount * STORY_HEIGHT;
  const outline = createRectangle({ size: [5 * BAY_WIDTH, 4 * BAY_WIDTH] });
  addPrism(model, { outline, height, material: style.wall });
  repeatAlongEdges(model, closePath(outline), (width) => addFacade(model, { style, width, storyCount }));
  withTransform(model, { position: [0, 0, height] }, () =>
    addFlatRoof(model, { outline, wall: style.wall, deck: FINISHES.concrete }),
  );
}

/** Adds a tower on columns, with a petal-shaped balcony on each bay. */
function buildRoundTower(model: Model): void {
  const bayCount = 15;
  const storyCount = 6;
  const glassRadius = 12.8;
  const slabThickness = 0.3;
  const height = storyCount * STORY_HEIGHT;
  const concrete = asPrimary(FINISHES.white);
  const petal = createArc({ radius: 2.93, center: [0, -12.2], startAngle: -162, endAngle: -42, segments: 5 });
  const outline = Array.from({ length: bayCount }, (_, bay) =>
    petal.map((point) => rotatePoint(point, (360 * bay) / bayCount)),
  ).flat();
  for (let story = 1; story < storyCount; story++)
    withTransform(model, { position: [0, 0, story * STORY_HEIGHT] }, () => {
      addPrism(model, {
        outline,
        height: slabThickness,
        position: [0, 0, -slabThickness],
        material: concrete,
      });
      addPrism(model, { outline, holes: [offsetOutline(outline, -0.12)], height: 0.7, material: concrete });
    });
  // Roof slab, with a gravel field inside its rim
  const roofField = createCircle({ radius: glassRadius, segments: 30 });
  const roofSlab = { height: slabThickness, position: [0, 0, height - slabThickness] } as const;
  addPrism(model, { ...roofSlab, outline, holes: [roofField], material: concrete });
  addPrism(model, { ...roofSlab, outline: roofField, material: FINISHES.concrete });
  addPolygonalLathe(model, {
    profile: [
      [glassRadius, STORY_HEIGHT],
      [glassRadius, height - slabThickness],
    ],
    sideCount: bayCount,
    creaseAngle: 0,
    material: WINDOW_GLASS,
  });
  repeatRadially(model, bayCount, () =>
    addBox(model, {
      size: [0.6, 0.8, height - slabThickness],
      position: [0, glassRadius + 0.3, 0],
      material: concrete,
    }),
  );
}

export const cityBuildings: ModelFamily = {
  kind: 'city-building',
  category: 'garden',
  traits: TRAITS.solidObject,
  name: { en: 'Buildings', es: 'Edificios' },
  keywords: ['neighbour', 'neighbor', 'apartments', 'vecino', 'ciudad'],
  variants: [
    {
      id: 'building-mansard',
      name: { en: 'Mansard building', es: 'Edificio con mansarda' },
      price: 1100000,
      build: (model) => addRowBuilding(model, FACADE_STYLES.classical, addMansardRoof),
    },
    {
      id: 'building-brick',
      name: { en: 'Brick building', es: 'Edificio de ladrillo' },
      price: 720000,
      build: (model) => addRowBuilding(model, FACADE_STYLES.brick, addPitchedRoof),
    },
    {
      id: 'building-stucco',
      name: { en: 'Building with roof terrace', es: 'Edificio con azotea' },
      price: 780000,
      build: buildStuccoBuilding,
    },
    {
      id: 'building-glass',
      name: { en: 'Glass high-rise', es: 'Edificio acristalado' },
      price: 4200000,
      build: buildGlassTower,
    },
    {
      id: 'building-round',
      name: { en: 'Round high-rise', es: 'Edificio circular' },
      price: 6500000,
      build: buildRoundTower,
    },
  ],
};
