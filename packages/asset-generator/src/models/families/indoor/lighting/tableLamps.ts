import {
  addCylinder,
  addLoft,
  addRod,
  addSphere,
  addTorus,
  asPrimary,
  FINISHES,
  setLightPosition,
  spaceEvenly,
  TRAITS,
  type Model,
  type ModelFamily,
} from '../../../kit';
import { addVase } from '../parts/contents';
import { INDOOR_FINISHES } from '../parts/indoorFinishes';
import { addBulb, addFabricShade, addMetalShade } from '../parts/lamps';
import { addPedestal } from '../parts/legs';
import { createLobedOutline, createScaledSections } from '../parts/outlines';

function buildCeramicLamp(model: Model): void {
  addVase(model, { radius: 0.095, height: 0.27, material: asPrimary(FINISHES.teal) });
  addRod(model, { start: [0, 0, 0.22], end: [0, 0, 0.36], radius: 0.012, material: FINISHES.brass });
  addFabricShade(model, { radius: 0.16, topRadius: 0.115, height: 0.2, position: [0, 0, 0.31] });
}

function buildMushroomLamp(model: Model): void {
  addCylinder(model, {
    radius: 0.07,
    topRadius: 0.03,
    height: 0.26,
    bevel: 0.006,
    material: asPrimary(FINISHES.rust),
  });
  addMetalShade(model, {
    shape: 'dome',
    radius: 0.16,
    height: 0.13,
    position: [0, 0, 0.39],
    material: asPrimary(FINISHES.rust),
  });
  addTorus(model, {
    radius: 0.155,
    tubeRadius: 0.008,
    segments: 20,
    tubeSegments: 4,
    position: [0, 0, 0.258],
    material: INDOOR_FINISHES.bulb,
  });
}

function buildGlobeLamp(model: Model): void {
  const globeRadius = 0.11;
  addPedestal(model, { radius: 0.08, height: 0.14, stemRadius: 0.018, material: asPrimary(FINISHES.brass) });
  addBulb(model, { radius: globeRadius, position: [0, 0, 0.13 + globeRadius] });
}

function buildPleatedLamp(model: Model): void {
  const shadeBottom = 0.25;
  const shadeHeight = 0.16;
  const pleats = createLobedOutline({ radius: 0.17, amplitude: 0.008, lobeCount: 20 });
  for (const z of spaceEvenly(3, 0.055, 0.21))
    addSphere(model, { radius: 0.05, segments: 10, position: [0, 0, z], material: asPrimary(FINISHES.oak) });
  addCylinder(model, { radius: 0.07, height: 0.018, bevel: 0.004, material: asPrimary(FINISHES.oak) });
  addLoft(model, {
    sections: createScaledSections(pleats, [
      [1, shadeBottom],
      [0.35, shadeBottom + shadeHeight],
    ]),
    creaseAngle: 15,
    material: INDOOR_FINISHES.lampshade,
  });
  setLightPosition(model, [0, 0, shadeBottom + shadeHeight / 2]);
}

export const tableLamps: ModelFamily = {
  kind: 'table-lamp',
  category: 'lighting',
  traits: TRAITS.solidObject,
  planMarks: 'lamp',
  name: { en: 'Table lamp', es: 'Lámpara de mesa' },
  keywords: ['light', 'bedside lamp', 'luz', 'sobremesa'],
  mounting: { type: 'surface' },
  variants: [
    {
      id: 'table-lamp',
      name: { en: 'Ceramic table lamp', es: 'Lámpara de mesa de cerámica' },
      price: 75,
      build: buildCeramicLamp,
    },
    {
      id: 'table-lamp-mushroom',
      name: { en: 'Mushroom lamp', es: 'Lámpara seta' },
      price: 90,
      build: buildMushroomLamp,
    },
    {
      id: 'table-lamp-globe',
      name: { en: 'Globe table lamp', es: 'Lámpara de mesa de globo' },
      price: 65,
      build: buildGlobeLamp,
    },
    {
      id: 'table-lamp-pleated',
      name: { en: 'Pleated table lamp', es: 'Lámpara de mesa plisada' },
      price: 70,
      build: buildPleatedLamp,
    },
  ],
};
