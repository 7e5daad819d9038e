import { createCircle, FINISHES, getPolarPoint, spaceEvenly } from '../../../kit';
import { TRAITS, type Model, type ModelFamily } from '../../../kit';
import { addPlatform, addStepProfile } from '../../construction/steps';
import { MARBLE, TRAVERTINE } from '../parts/stonework';
import {
  addSingleTierStand,
  addTier,
  addTwoTierStand,
  createCurvedPlan,
  LOWER_TIER,
  ROW_DEPTH,
  ROW_RISE,
} from './parts/seating';

const CORNER_PLAN = createCurvedPlan({ radius: 6, blockCount: 4 });
/** Fits around the bend of the 400 m track. */
const BEND_PLAN = createCurvedPlan({ radius: 50, blockCount: 8 });
const BENCH_WIDTH = 2.4;

function buildGreekTheater(model: Model): void {
  const orchestraRadius = 6;
  const rowCount = 10;
  const plan = createCurvedPlan({ radius: orchestraRadius, blockCount: 10, sweep: 180 });
  addTier(model, plan, { rowCount, setback: 0, level: 0, seats: MARBLE, structure: TRAVERTINE });
  addPlatform(model, {
    outline: createCircle({ radius: orchestraRadius, segments: 20 }),
    top: 0.12,
    material: MARBLE,
  });
  for (const angle of spaceEvenly(4, 36, 144)) {
    addStepProfile(model, {
      width: 0.9,
      height: rowCount * ROW_RISE + 0.1,
      stepCount: 2 * rowCount + 1,
      tread: ROW_DEPTH / 2,
      position: [...getPolarPoint(orchestraRadius + (rowCount - 0.6) * ROW_DEPTH, angle), 0],
      rotation: [0, 0, angle - 90],
      material: FINISHES.granite,
    });
  }
}

export const curvedStands: ModelFamily = {
  kind: 'curved-stand',
  category: 'architecture',
  traits: { ...TRAITS.architecture, role: 'stadiumStand' },
  name: { en: 'Curved stands', es: 'Gradas curvas' },
  keywords: ['stadium', 'corner', 'seating', 'estadio', 'esquina', 'graderío'],
  variants: [
    {
      id: 'stand-corner',
      name: { en: 'Corner stand', es: 'Grada de esquina' },
      price: 270000,
      build: (model) => addSingleTierStand(model, CORNER_PLAN),
    },
    {
      id: 'stand-corner-two-tier',
      name: { en: 'Two-tier corner stand', es: 'Grada de esquina de dos niveles' },
      price: 1200000,
      build: (model) => addTwoTierStand(model, CORNER_PLAN, 0.7),
    },
    {
      id: 'stand-track-bend',
      name: { en: 'Track bend stand', es: 'Grada de curva de atletismo' },
      price: 1100000,
      build: (model) => addSingleTierStand(model, BEND_PLAN, { ...LOWER_TIER, seatWidth: BENCH_WIDTH }),
    },
    {
      id: 'stand-greek-theater',
      name: { en: 'Greek theatre', es: 'Teatro griego' },
      price: 560000,
      build: buildGreekTheater,
    },
  ],
};
