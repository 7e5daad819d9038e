import {
  asPrimary,
  createCircle,
  FINISHES,
  mirrorX,
  TRAITS,
  type Model,
  type ModelFamily,
} from '../../../kit';
import { addLowCabinet } from '../parts/cabinet';
import { addMirror } from '../parts/mirror';
import { createArchedOutline } from '../parts/panels';

const HEIGHT = 0.76;
const DEPTH = 0.44;

function buildRoundMirrorTable(model: Model): void {
  const mirrorRadius = 0.3;
  addLowCabinet(model, {
    size: [1, DEPTH, HEIGHT],
    columns: [['drawer'], ['drawer']],
    material: asPrimary(FINISHES.oak),
    front: { material: FINISHES.blush, handle: { shape: 'knob', material: FINISHES.brass } },
    legs: { shape: 'tapered', height: 0.6, material: FINISHES.oak },
  });
  addMirror(model, {
    outline: createCircle({ radius: mirrorRadius, center: [0, mirrorRadius] }),
    border: 0.02,
    position: [0, DEPTH / 2 - 0.03, HEIGHT - 0.01],
    material: FINISHES.brass,
  });
}

function buildTripleMirrorTable(model: Model): void {
  const centerWidth = 0.46;
  const wingWidth = 0.26;
  const material = asPrimary(FINISHES.cream);
  addLowCabinet(model, {
    size: [1.15, DEPTH, HEIGHT],
    columns: [['drawer', 'drawer'], ['drawer'], ['drawer', 'drawer']],
    columnWeights: [1, 2, 1],
    material,
    front: { handle: { shape: 'knob', material: FINISHES.brass } },
    legs: { shape: 'turned', height: 0.53, thickness: 0.06, material },
    top: { material, thickness: 0.025, overhang: 0.02 },
  });
  addMirror(model, {
    outline: createArchedOutline({ width: centerWidth, height: 0.68 }),
    border: 0.035,
    position: [0, 0.18, HEIGHT],
    material,
  });
  mirrorX(model, () =>
    addMirror(model, {
      outline: createArchedOutline({ width: wingWidth, height: 0.52 }),
      border: 0.03,
      position: [centerWidth / 2 + 0.115, 0.125, HEIGHT],
      rotation: [0, 0, -25],
      material,
    }),
  );
}

export const dressingTables: ModelFamily = {
  kind: 'dressing-table',
  category: 'bedroom',
  traits: TRAITS.openPlanFixture,
  name: { en: 'Dressing table', es: 'Tocador' },
  keywords: ['vanity', 'makeup', 'maquillaje'],
  snapsToWall: true,
  variants: [
    {
      id: 'dressing-table',
      name: { en: 'Dressing table', es: 'Tocador' },
      price: 280,
      build: buildRoundMirrorTable,
    },
    {
      id: 'dressing-table-classic',
      name: { en: 'Classic dressing table', es: 'Tocador con tres espejos' },
      price: 460,
      build: buildTripleMirrorTable,
    },
  ],
};
