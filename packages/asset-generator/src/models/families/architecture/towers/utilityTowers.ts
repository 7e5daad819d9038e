import { interpolateValue } from '@atrio/engine';
import {
  addBeam,
  addBox,
  addCylinder,
  addTorus,
  asPrimary,
  createCircle,
  FINISHES,
  offsetOutline,
  repeatRadially,
  spaceEvenly,
  withTransform,
} from '../../../kit';
import { TRAITS, type Model, type ModelFamily } from '../../../kit';
import { addCornerPosts, addGrille, addLadder } from '../../construction/carpentry';
import { addMasonry } from '../../construction/masonry';
import { addRailing } from '../../construction/railings';
import { addPointedRoof } from '../../construction/roofing';
import { closePath } from '../../construction/shapes';
import { addPlatform } from '../../construction/steps';
import { addBlindArch, addCornice, createPolygonPlan, RECESS, STONE_TRIM } from '../parts/stonework';
import { addLatticeMast } from '../parts/trusses';

function buildLighthouse(model: Model): void {
  const height = 16;
  const bandCount = 5;
  const getRadius = (band: number): number => interpolateValue(2.8, 1.7, band / bandCount);
  for (let band = 0; band < bandCount; band++) {
    const z = (height * band) / bandCount;
    addCylinder(model, {
      radius: getRadius(band),
      topRadius: getRadius(band + 1),
      height: height / bandCount,
      position: [0, 0, z],
      material: band % 2 === 0 ? asPrimary(FINISHES.white) : FINISHES.red,
    });
    addBox(model, {
      size: band === 0 ? [1, 0.5, 2.1] : [0.5, 0.4, 0.9],
      position: [0, 0.2 - getRadius(band), band === 0 ? 0 : z + 1],
      material: RECESS,
    });
  }
  withTransform(model, { position: [0, 0, height] }, () => {
    addCornice(model, {
      outline: createCircle({ radius: 1.7, segments: 16 }),
      top: 0.1,
      size: 0.7,
      material: FINISHES.charcoal,
    });
    addRailing(model, {
      path: closePath(createCircle({ radius: 2.3, segments: 10 })),
      style: 'cross',
      material: FINISHES.charcoal,
    });
    addCylinder(model, { radius: 1.1, height: 2.4, segments: 8, material: FINISHES.light });
    repeatRadially(model, 8, () =>
      addBox(model, { size: [0.1, 0.1, 2.4], position: [1.1, 0, 0], material: FINISHES.charcoal }),
    );
    addPointedRoof(model, {
      width: 2.8,
      rise: 1.4,
      sideCount: 12,
      courseCount: 1,
      position: [0, 0, 2.4],
      material: FINISHES.red,
    });
  });
}

function buildWindmill(model: Model): void {
  const height = 9;
  const sailLength = 5.4;
  addCylinder(model, { radius: 3, topRadius: 2.3, height, material: asPrimary(FINISHES.cream) });
  addPointedRoof(model, {
    width: 5.1,
    rise: 2.8,
    sideCount: 16,
    courseCount: 4,
    position: [0, 0, height],
    material: FINISHES.slate,
  });
  addBlindArch(model, {
    shape: 'round',
    span: 1.1,
    springHeight: 1.7,
    position: [0, -2.95, 0],
    infill: FINISHES.walnut,
    material: STONE_TRIM,
  });
  withTransform(model, { position: [0, -3.2, height + 0.4], rotation: [90, 35, 0] }, () => {
    addCylinder(model, {
      radius: 0.3,
      height: 1.8,
      position: [0, 0, -1.5],
      segments: 8,
      material: FINISHES.walnut,
    });
    repeatRadially(model, 4, () => {
      addBeam(model, {
        start: [0, 0, 0],
        end: [0, sailLength + 1.2, 0],
        width: 0.2,
        material: FINISHES.walnut,
      });
      addGrille(model, {
        size: [1.5, sailLength],
        position: [0.75, 1.2, 0],
        rotation: [-90, 0, 0],
        spacing: 0.5,
        radius: 0.05,
        material: FINISHES.walnut,
      });
      addBox(model, {
        size: [1.4, sailLength, 0.02],
        position: [0.75, 1.2 + sailLength / 2, -0.06],
        material: FINISHES.linen,
      });
    });
  });
}

function buildWaterTower(model: Model): void {
  const height = 9;
  const radius = 2.2;
  const tankHeight = 3.6;
  addLatticeMast(model, {
    baseWidth: 4.4,
    topWidth: 3,
    height,
    bayCount: 3,
    radius: 0.12,
    material: FINISHES.charcoal,
  });
  withTransform(model, { position: [0, 0, height] }, () => {
    addCylinder(model, { radius: radius + 0.4, height: 0.15, material: FINISHES.charcoal });
    addMasonry(model, {
      outline: createCircle({ radius, segments: 32 }),
      height: tankHeight,
      stoneSize: [1, tankHeight],
      material: asPrimary(FINISHES.teak),
    });
    for (const z of spaceEvenly(3, 0.6, tankHeight - 0.7))
      addTorus(model, {
        radius,
        tubeRadius: 0.07,
        position: [0, 0, z],
        tubeSegments: 4,
        material: FINISHES.charcoal,
      });
    addPointedRoof(model, {
      width: 2 * radius + 0.4,
      rise: 1.3,
      sideCount: 16,
      courseCount: 2,
      position: [0, 0, tankHeight],
      material: FINISHES.slate,
    });
  });
}

function buildLookoutTower(model: Model): void {
  const height = 6;
  const width = 3.2;
  const timber = asPrimary(FINISHES.teak);
  const outline = createPolygonPlan({ width, sideCount: 4 });
  addLatticeMast(model, {
    baseWidth: 3.8,
    topWidth: 2.6,
    height,
    bayCount: 2,
    radius: 0.13,
    material: timber,
  });
  addLadder(model, {
    height,
    run: 1.2,
    width: 0.7,
    position: [0, -width / 2 - 1.3, 0],
    material: FINISHES.oak,
  });
  withTransform(model, { position: [0, 0, height] }, () => {
    addPlatform(model, {
      outline: offsetOutline(outline, 0.1),
      bottom: -0.15,
      top: 0.05,
      material: FINISHES.oak,
    });
    addRailing(model, { path: closePath(outline), style: 'cross', material: timber });
    addCornerPosts(model, { size: [width, width, 2.3], thickness: 0.14, material: timber });
    addPointedRoof(model, {
      width: width + 0.9,
      rise: 1.3,
      sideCount: 4,
      position: [0, 0, 2.3],
      material: FINISHES.weatheredWood,
    });
  });
}

export const utilityTowers: ModelFamily = {
  kind: 'utility-tower',
  category: 'architecture',
  traits: TRAITS.architecture,
  name: { en: 'Working towers', es: 'Torres de servicio' },
  keywords: ['tower', 'torre'],
  variants: [
    { id: 'tower-lighthouse', name: { en: 'Lighthouse', es: 'Faro' }, price: 520000, build: buildLighthouse },
    {
      id: 'tower-windmill',
      name: { en: 'Windmill', es: 'Molino de viento' },
      price: 210000,
      build: buildWindmill,
    },
    {
      id: 'tower-water',
      name: { en: 'Water tower', es: 'Depósito elevado' },
      price: 62000,
      build: buildWaterTower,
    },
    {
      id: 'tower-lookout',
      name: { en: 'Lookout tower', es: 'Torre de vigilancia' },
      price: 24000,
      build: buildLookoutTower,
    },
  ],
};
