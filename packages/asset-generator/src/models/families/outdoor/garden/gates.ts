import {
  addBeam,
  addBox,
  addSphere,
  addTorus,
  asPrimary,
  createRectangle,
  FINISHES,
  mirrorX,
  spaceEvenly,
  withTransform,
} from '../../../kit';
import { TRAITS, type Model, type ModelFamily } from '../../../kit';
import { addMasonry } from '../../construction/masonry';
import { addFencePosts, addFenceRails, addPickets, addSpearBars } from './parts/fencing';

function buildPicketGate(model: Model): void {
  const leaf = { width: 1, material: asPrimary(FINISHES.white) };
  addFencePosts(model, { ...leaf, height: 1.25, thickness: 0.12 });
  addPickets(model, { ...leaf, getHeight: (x) => 1.18 - x * x });
  addBeam(model, {
    start: [-0.46, 0.02, 0.28],
    end: [0.46, 0.02, 0.68],
    width: 0.03,
    height: 0.07,
    material: leaf.material,
  });
  for (const z of [0.24, 0.68])
    addBox(model, { size: [0.34, 0.02, 0.035], position: [-0.35, -0.02, z], material: FINISHES.black });
  addTorus(model, {
    radius: 0.04,
    tubeRadius: 0.008,
    position: [0.42, -0.02, 0.7],
    rotation: [90, 0, 0],
    segments: 10,
    tubeSegments: 4,
    material: FINISHES.black,
  });
}

function buildDrivewayGate(model: Model): void {
  const width = 3.4;
  const pierSize = 0.5;
  const pierHeight = 2.1;
  const iron = asPrimary(FINISHES.black);
  addSpearBars(model, {
    width,
    getHeight: (x) => 1.95 + 0.25 * Math.cos((2 * Math.PI * x) / width),
    material: iron,
  });
  mirrorX(model, () => {
    addBox(model, { size: [0.05, 0.05, 2.1], position: [0.035, 0, 0.06], material: iron });
    withTransform(model, { position: [(width + pierSize) / 2, 0, 0] }, () => {
      addMasonry(model, {
        outline: createRectangle({ size: [pierSize, pierSize] }),
        height: pierHeight,
        stoneSize: [0.25, 0.12],
        material: FINISHES.brick,
      });
      addBox(model, {
        size: [pierSize + 0.12, pierSize + 0.12, 0.12],
        position: [0, 0, pierHeight],
        bevel: 0.03,
        material: FINISHES.limestone,
      });
      addSphere(model, {
        radius: 0.17,
        position: [0, 0, pierHeight + 0.27],
        segments: 10,
        material: FINISHES.limestone,
      });
    });
  });
}

function buildFieldGate(model: Model): void {
  const leaf = { width: 3, material: asPrimary(FINISHES.oak) };
  addFencePosts(model, { ...leaf, height: 1.35, thickness: 0.18 });
  addFenceRails(model, { ...leaf, levels: spaceEvenly(5, 0.14, 1.1), height: 0.085 });
  mirrorX(model, () => {
    addBeam(model, {
      start: [leaf.width / 2 - 0.08, -0.01, 0.18],
      end: [0, -0.01, 1.13],
      width: 0.03,
      height: 0.08,
      material: leaf.material,
    });
    addBox(model, {
      size: [0.09, 0.08, 1.15],
      position: [leaf.width / 2 - 0.08, 0.01, 0.1],
      material: leaf.material,
    });
  });
}

export const gates: ModelFamily = {
  kind: 'gate',
  category: 'garden',
  traits: { ...TRAITS.passableObject, groundFit: 'footed' },
  name: { en: 'Gates', es: 'Cancelas' },
  keywords: ['entrance', 'door', 'puerta', 'portón', 'entrada'],
  variants: [
    {
      id: 'gate-picket',
      name: { en: 'Picket gate', es: 'Cancela de estacas' },
      price: 140,
      build: buildPicketGate,
    },
    {
      id: 'gate-driveway',
      name: { en: 'Iron driveway gate', es: 'Portón de forja' },
      price: 3800,
      build: buildDrivewayGate,
    },
    {
      id: 'gate-field',
      name: { en: 'Field gate', es: 'Portón de campo' },
      price: 360,
      build: buildFieldGate,
    },
  ],
};
