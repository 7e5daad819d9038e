import { addPrism, createFinish, FINISHES, offsetOutline } from '../../../kit';
import { TRAITS, type Model, type ModelFamily, type Vec2 } from '../../../kit';
import { addPolygonalLathe } from '../../construction/roofing';
import { addPlatform } from '../../construction/steps';
import { addCornice, createPolygonPlan } from '../parts/stonework';

const PEDESTAL_WIDTH = 2;
const PEDESTAL_HEIGHT = 2.4;
const SHAFT_PROFILE: Vec2[] = [
  [0.7, 0],
  [0.45, 8.6],
  [0, 9.6],
];

function buildObelisk(model: Model): void {
  const outline = createPolygonPlan({ width: PEDESTAL_WIDTH, sideCount: 4 });
  [1, 0.5].forEach((offset, index) =>
    addPlatform(model, {
      outline: offsetOutline(outline, offset),
      top: 0.2 * (index + 1),
      material: FINISHES.limestone,
    }),
  );
  addPrism(model, { outline, height: PEDESTAL_HEIGHT - 0.2, material: FINISHES.limestone });
  addCornice(model, { outline, top: PEDESTAL_HEIGHT, size: 0.2, material: FINISHES.limestone });
  addPolygonalLathe(model, {
    profile: SHAFT_PROFILE,
    sideCount: 4,
    position: [0, 0, PEDESTAL_HEIGHT],
    creaseAngle: 10,
    material: createFinish('#BE9580', 'primary'),
  });
}

export const obelisks: ModelFamily = {
  kind: 'obelisk',
  category: 'architecture',
  traits: TRAITS.architecture,
  name: { en: 'Obelisks', es: 'Obeliscos' },
  keywords: ['monument', 'egyptian', 'monumento', 'egipcio'],
  variants: [{ id: 'obelisk', name: { en: 'Obelisk', es: 'Obelisco' }, price: 65000, build: buildObelisk }],
};
