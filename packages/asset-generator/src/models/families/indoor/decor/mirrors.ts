import {
  addBeam,
  addRod,
  addTube,
  asPrimary,
  createCircle,
  createRectangle,
  FINISHES,
  mirrorX,
  repeatRadially,
  TRAITS,
  withTransform,
  type Model,
  type ModelFamily,
} from '../../../kit';
import { addMirror } from '../parts/mirror';
import { createSidePath } from '../parts/outlines';
import {
  addFrontDisc,
  addRail,
  addUprights,
  createArchedOutline,
  createUprightRectangle,
} from '../parts/panels';

function buildStrapMirror(model: Model): void {
  const radius = 0.32;
  const pegHeight = 0.58;
  addMirror(model, {
    outline: createCircle({ radius, segments: 32 }),
    border: 0.02,
    material: asPrimary(FINISHES.blackMetal),
  });
  mirrorX(model, () =>
    addBeam(model, {
      start: [0.27, 0, 0.18],
      end: [0, 0, pegHeight],
      width: 0.025,
      height: 0.012,
      material: FINISHES.leather,
    }),
  );
  addFrontDisc(model, {
    radius: 0.025,
    depth: 0.04,
    position: [0, 0.015, pegHeight - 0.01],
    material: FINISHES.brass,
  });
}

function buildSunburstMirror(model: Model): void {
  const radius = 0.2;
  addMirror(model, { outline: createCircle({ radius }), border: 0.025, material: asPrimary(FINISHES.brass) });
  withTransform(model, { rotation: [90, 0, 0] }, () =>
    repeatRadially(model, 28, (index) =>
      addRod(model, {
        start: [radius - 0.005, 0, 0],
        end: [index % 2 === 0 ? 0.42 : 0.33, 0, 0],
        radius: 0.014,
        endRadius: 0.004,
        segments: 4,
        material: asPrimary(FINISHES.brass),
      }),
    ),
  );
}

function buildChevalMirror(model: Model): void {
  const width = 0.52;
  const pivotHeight = 0.95;
  addMirror(model, {
    outline: createRectangle({ size: [width, 1.5], radius: 0.25, segments: 6 }),
    border: 0.035,
    position: [0, 0, pivotHeight],
    rotation: [-6, 0, 0],
    material: asPrimary(FINISHES.walnut),
  });
  addUprights(model, {
    count: 2,
    width: width + 0.035,
    height: pivotHeight - 0.05,
    radius: 0.02,
    position: [0, 0, 0.12],
    material: asPrimary(FINISHES.walnut),
  });
  addRail(model, {
    length: width + 0.035,
    radius: 0.014,
    position: [0, 0, 0.14],
    material: asPrimary(FINISHES.walnut),
  });
  mirrorX(model, () =>
    addTube(model, {
      path: createSidePath(
        [
          [-0.24, 0.015],
          [0, 0.13],
          [0.24, 0.015],
        ],
        width / 2 + 0.018,
      ),
      radius: 0.02,
      subdivisions: 3,
      material: asPrimary(FINISHES.walnut),
    }),
  );
}

export const mirrors: ModelFamily = {
  kind: 'mirror',
  category: 'decor',
  traits: TRAITS.solidObject,
  name: { en: 'Mirror', es: 'Espejo' },
  keywords: ['looking glass', 'bathroom', 'baño'],
  mounting: { type: 'wall', elevation: 1.1 },
  variants: [
    {
      id: 'mirror-rectangular',
      name: { en: 'Rectangular mirror', es: 'Espejo rectangular' },
      price: 80,
      build: (model) =>
        addMirror(model, {
          outline: createUprightRectangle(0.9, 0.7),
          border: 0.045,
          material: asPrimary(FINISHES.oak),
        }),
    },
    {
      id: 'mirror-round',
      name: { en: 'Round mirror', es: 'Espejo redondo' },
      price: 95,
      build: buildStrapMirror,
    },
    {
      id: 'mirror-arched',
      name: { en: 'Arched mirror', es: 'Espejo de arco' },
      price: 140,
      build: (model) =>
        addMirror(model, {
          outline: createArchedOutline({ width: 0.6, height: 0.95 }),
          border: 0.02,
          material: asPrimary(FINISHES.brass),
        }),
    },
    {
      id: 'mirror-sunburst',
      name: { en: 'Sunburst mirror', es: 'Espejo sol' },
      price: 120,
      build: buildSunburstMirror,
    },
    {
      id: 'mirror-standing',
      name: { en: 'Standing mirror', es: 'Espejo de pie' },
      price: 180,
      mounting: { type: 'floor' },
      build: buildChevalMirror,
    },
  ],
};
