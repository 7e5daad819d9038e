import {
  addCylinder,
  addTube,
  asPrimary,
  createArc,
  FINISHES,
  repeatRadially,
  spaceEvenly,
  TRAITS,
  type Model,
  type ModelFamily,
} from '../../../kit';
import { addCandle } from '../parts/lamps';
import { addPedestal } from '../parts/legs';
import { createFrontPath } from '../parts/outlines';
import { addFrontRing } from '../parts/panels';
import { addRack } from '../parts/tables';

function buildCandelabra(model: Model): void {
  const cupHeight = 0.26;
  addPedestal(model, {
    radius: 0.07,
    height: cupHeight,
    stemRadius: 0.009,
    material: asPrimary(FINISHES.brass),
  });
  for (const radius of [0.08, 0.16])
    addTube(model, {
      path: createFrontPath(createArc({ radius, center: [0, cupHeight], startAngle: 180, endAngle: 360 })),
      radius: 0.006,
      material: asPrimary(FINISHES.brass),
    });
  for (const x of spaceEvenly(5, -0.16, 0.16)) {
    addCylinder(model, {
      radius: 0.01,
      topRadius: 0.02,
      height: 0.02,
      segments: 8,
      position: [x, 0, cupHeight - 0.005],
      material: asPrimary(FINISHES.brass),
    });
    addCandle(model, { radius: 0.011, height: 0.14, position: [x, 0, cupHeight + 0.015] });
  }
}

function buildPillarCandles(model: Model): void {
  const trayHeight = 0.015;
  addCylinder(model, {
    radius: 0.14,
    height: trayHeight,
    bevel: 0.004,
    segments: 20,
    material: asPrimary(FINISHES.walnut),
  });
  repeatRadially(model, 3, (index) =>
    addCandle(model, { radius: 0.04, height: [0.09, 0.19, 0.13][index], position: [0.065, 0, trayHeight] }),
  );
}

function buildLantern(model: Model): void {
  const side = 0.17;
  const height = 0.28;
  addRack(model, {
    size: [side, side, height],
    shelfHeights: [0.025, height],
    material: asPrimary(FINISHES.charcoal),
    postMaterial: asPrimary(FINISHES.charcoal),
  });
  addCylinder(model, {
    radius: 0.13,
    topRadius: 0.03,
    height: 0.07,
    segments: 4,
    position: [0, 0, height],
    rotation: [0, 0, 45],
    creaseAngle: 0,
    material: asPrimary(FINISHES.charcoal),
  });
  addFrontRing(model, {
    radius: 0.035,
    tubeRadius: 0.005,
    segments: 12,
    position: [0, 0, height + 0.1],
    material: FINISHES.brass,
  });
  addCandle(model, { radius: 0.035, height: 0.11, position: [0, 0, 0.025] });
}

export const candles: ModelFamily = {
  kind: 'candle',
  category: 'lighting',
  traits: TRAITS.solidObject,
  name: { en: 'Candle', es: 'Vela' },
  keywords: ['light', 'candlestick', 'luz', 'portavelas'],
  mounting: { type: 'surface' },
  variants: [
    {
      id: 'candelabra',
      name: { en: 'Candelabra', es: 'Candelabro' },
      price: 65,
      build: buildCandelabra,
    },
    {
      id: 'pillar-candles',
      name: { en: 'Pillar candles', es: 'Velas en bandeja' },
      price: 25,
      build: buildPillarCandles,
    },
    {
      id: 'candle-lantern',
      name: { en: 'Candle lantern', es: 'Farol con vela' },
      price: 35,
      build: buildLantern,
    },
  ],
};
