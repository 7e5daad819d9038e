import {
  addFrontProfile,
  addPrism,
  asPrimary,
  createCircle,
  createEllipse,
  createRectangle,
  FINISHES,
  mirrorX,
  TRAITS,
  withTransform,
  type Finish,
  type Model,
  type ModelFamily,
} from '../../../kit';
import { addCabinet, addLowCabinet } from '../parts/cabinet';
import { INDOOR_FINISHES } from '../parts/indoorFinishes';
import { addLegs, addRadialLegs } from '../parts/legs';
import { addFrontDisc, createArchedOutline } from '../parts/panels';
import { addTableTop } from '../parts/tables';

function addBunnyChair(model: Model, material: Finish): void {
  const seatHeight = 0.28;
  addLegs(model, {
    shape: 'splayed',
    span: [0.2, 0.2],
    height: seatHeight,
    thickness: 0.034,
    material: FINISHES.pine,
  });
  // Seat
  addPrism(model, {
    outline: createRectangle({ size: [0.3, 0.29], radius: 0.05 }),
    height: 0.022,
    bevel: 0.005,
    position: [0, 0, seatHeight - 0.01],
    material,
  });
  withTransform(model, { position: [0, 0.13, seatHeight], rotation: [-7, 0, 0] }, () => {
    // Head
    addFrontProfile(model, {
      outline: createArchedOutline({ width: 0.25, height: 0.2 }),
      depth: 0.018,
      material,
    });
    mirrorX(model, () => {
      // Ear
      addFrontProfile(model, {
        outline: createEllipse({ size: [0.07, 0.2], segments: 10 }),
        depth: 0.016,
        position: [0.065, 0, 0.25],
        rotation: [0, 12, 0],
        material,
      });
      // Eye
      addFrontDisc(model, {
        radius: 0.01,
        depth: 0.012,
        position: [0.04, 0, 0.13],
        material: FINISHES.charcoal,
      });
    });
  });
}

function buildPlayTable(model: Model): void {
  const radius = 0.33;
  const height = 0.48;
  addRadialLegs(model, {
    count: 4,
    height: height - 0.02,
    topRadius: 0.22,
    footRadius: 0.28,
    thickness: 0.045,
    rotation: [0, 0, 45],
    material: FINISHES.pine,
  });
  addTableTop(model, { outline: createCircle({ radius }), height, material: asPrimary(FINISHES.pine) });
  withTransform(model, { position: [-radius - 0.12, 0, 0], rotation: [0, 0, 90] }, () =>
    addBunnyChair(model, INDOOR_FINISHES.mint),
  );
  withTransform(model, { position: [radius + 0.12, 0, 0], rotation: [0, 0, -90] }, () =>
    addBunnyChair(model, FINISHES.blush),
  );
}

function buildStudyDesk(model: Model): void {
  const width = 0.95;
  const depth = 0.55;
  const height = 0.66;
  const hutchDepth = 0.2;
  addLowCabinet(model, {
    size: [width, depth, height],
    columns: [['drawer'], ['drawer']],
    material: asPrimary(FINISHES.pine),
    front: { material: INDOOR_FINISHES.sky, handle: { shape: 'knob', material: FINISHES.white } },
    legs: { shape: 'tapered', height: height - 0.13, material: FINISHES.pine },
  });
  addCabinet(model, {
    size: [width, hutchDepth, 0.3],
    columns: [['books'], ['open'], ['drawer', 'drawer']],
    position: [0, (depth - hutchDepth) / 2, height],
    material: asPrimary(FINISHES.pine),
    front: { material: FINISHES.mustard, handle: { shape: 'knob', material: FINISHES.white } },
  });
}

export const childrensTables: ModelFamily = {
  kind: 'childrens-furniture',
  category: 'children',
  traits: TRAITS.solidObject,
  name: { en: 'Children’s furniture', es: 'Mueble infantil' },
  keywords: ['kids', 'niños'],
  variants: [
    {
      id: 'play-table',
      name: { en: 'Play table with chairs', es: 'Mesa infantil con sillas' },
      price: 130,
      build: buildPlayTable,
    },
    {
      id: 'childrens-chair',
      name: { en: 'Bunny chair', es: 'Silla infantil de conejo' },
      price: 45,
      build: (model) => addBunnyChair(model, asPrimary(FINISHES.blush)),
    },
    {
      id: 'childrens-desk',
      name: { en: 'Children’s desk', es: 'Escritorio infantil' },
      price: 190,
      snapsToWall: true,
      build: buildStudyDesk,
    },
  ],
};
