import { interpolateValue } from '@atrio/engine';
import {
  addFrontProfile,
  addSurface,
  addTube,
  createFinish,
  FINISHES,
  getCellCenters,
  mirrorY,
  repeatRadially,
  spaceEvenly,
  withTransform,
} from '../../../kit';
import { TRAITS, type Model, type ModelFamily, type Vec3 } from '../../../kit';
import { addGableRoof } from '../../construction/roofing';
import { createGableOutline } from '../../construction/shapes';
import { GILDING } from '../parts/stonework';

const TILES = createFinish('#59616B', 'primary');
const RIDGE_TILES = createFinish('#7B838C');
const EAVE_THICKNESS = 0.25;

interface SweptRoof {
  /** Width between opposite eaves. */
  width: number;
  /** Width of the square at the top of the slopes. */
  topWidth: number;
  rise: number;
}

/** Adds four concave tiled slopes with upturned corners, on a soffit of red rafters. */
function addSweptRoof(model: Model, { width, topWidth, rise }: SweptRoof): void {
  const cornerLift = width * 0.055;
  const ribCount = 13;
  /** `across` runs from -1 to 1 along the front eave; `up` runs from 0 at the eave to 1 at the top. */
  const getSlopePoint = (across: number, up: number, drop = 0): Vec3 => {
    const halfWidth = interpolateValue(width, topWidth, up) / 2;
    const z =
      EAVE_THICKNESS +
      rise * (0.45 * up + 0.55 * up ** 2) +
      cornerLift * Math.abs(across) ** 3 * (1 - up) ** 2;
    return [across * halfWidth, -halfWidth, z - drop];
  };
  const getSoffitPoint = (across: number, inward: number): Vec3 => {
    const [x, y] = getSlopePoint(across, inward);
    return [x, y, getSlopePoint(across, 0, EAVE_THICKNESS)[2] * (1 - inward) ** 2 + 0.06];
  };
  repeatRadially(model, 4, () => {
    addSurface(model, { segments: [8, 4], getPoint: (u, v) => getSlopePoint(2 * u - 1, v), material: TILES });
    addSurface(model, {
      segments: [8, 1],
      getPoint: (u, v) => getSlopePoint(2 * u - 1, 0, v * EAVE_THICKNESS),
      material: FINISHES.cream,
    });
    addSurface(model, {
      segments: [8, 2],
      getPoint: (u, v) => getSoffitPoint(2 * u - 1, v),
      material: FINISHES.red,
    });
    addTube(model, {
      path: spaceEvenly(5, 0, 1).map((up) => getSlopePoint(1, up)),
      radius: 0.18,
      segments: 4,
      material: RIDGE_TILES,
    });
    for (const x of getCellCenters(ribCount, width)) {
      const ribTop = Math.min(1, (width - 2 * Math.abs(x)) / (width - topWidth));
      const path = spaceEvenly(4, 0, ribTop).map((up) =>
        getSlopePoint((2 * x) / interpolateValue(width, topWidth, up), up),
      );
      addTube(model, {
        path,
        radius: 0.1,
        segments: 3,
        capped: false,
        creaseAngle: 180,
        material: RIDGE_TILES,
      });
    }
  });
}

function buildHipAndGableRoof(model: Model): void {
  const skirt = { width: 13, topWidth: 7, rise: 1.6 };
  const gableRise = 2.8;
  addSweptRoof(model, skirt);
  withTransform(model, { position: [0, 0, EAVE_THICKNESS + skirt.rise - 0.1] }, () => {
    addFrontProfile(model, {
      outline: createGableOutline({ width: skirt.topWidth, eaveHeight: 0, rise: gableRise }),
      depth: skirt.topWidth,
      material: FINISHES.white,
    });
    addGableRoof(model, {
      size: [skirt.topWidth + 0.2, skirt.topWidth + 0.9, gableRise],
      thickness: 0.14,
      material: TILES,
    });
    mirrorY(model, () =>
      addTube(model, {
        path: [
          [0, 3.3, 0],
          [0, 3.8, 0.35],
          [0, 3.6, 1.1],
        ],
        position: [0, 0, gableRise],
        radius: 0.26,
        endRadius: 0.05,
        subdivisions: 2,
        material: GILDING,
      }),
    );
  });
}

export const pagodaRoofs: ModelFamily = {
  kind: 'pagoda-roof',
  category: 'architecture',
  traits: { ...TRAITS.architecture, planStyle: 'overhead' },
  name: { en: 'Japanese roofs', es: 'Cubiertas japonesas' },
  keywords: ['pagoda', 'temple', 'roof', 'asian', 'templo', 'tejado'],
  variants: [
    {
      id: 'roof-pagoda-tier',
      name: { en: 'Pagoda roof tier', es: 'Alero de pagoda' },
      price: 86000,
      build: (model) => addSweptRoof(model, { width: 14.4, topWidth: 5.2, rise: 1.75 }),
    },
    {
      id: 'roof-pagoda-top',
      name: { en: 'Pagoda top roof', es: 'Cubierta superior de pagoda' },
      price: 74000,
      build: (model) => addSweptRoof(model, { width: 10.6, topWidth: 0.2, rise: 3 }),
    },
    {
      id: 'roof-hip-and-gable',
      name: { en: 'Japanese hip-and-gable roof', es: 'Cubierta japonesa irimoya' },
      price: 98000,
      keywords: ['castle', 'castillo'],
      build: buildHipAndGableRoof,
    },
  ],
};
