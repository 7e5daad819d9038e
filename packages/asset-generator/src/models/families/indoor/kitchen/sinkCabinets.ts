import {
  addBox,
  addPrism,
  createRectangle,
  createSymmetricOutline,
  FINISHES,
  getCellCenters,
  TRAITS,
  type Model,
  type ModelFamily,
} from '../../../kit';
import { addCabinet } from '../parts/cabinet';
import {
  addSinkUnit,
  KITCHEN_STYLES,
  PLINTH_HEIGHT,
  UNIT_DEPTH,
  WORKTOP_HEIGHT,
  WORKTOP_THICKNESS,
} from '../parts/kitchenUnits';
import { addArchedFaucet, addBasin } from '../parts/plumbing';
import { addTableTop } from '../parts/tables';

function buildDrainerSink(model: Model): void {
  const drainerX = 0.24;
  addSinkUnit(model, {
    width: 1.2,
    columns: [['door'], ['door'], ['drawer', 'drawer', 'drawer']],
    bowlPositions: [-0.22],
  });
  addBox(model, {
    size: [0.48, 0.4, 0.005],
    position: [drainerX, -0.035, WORKTOP_HEIGHT],
    material: FINISHES.steel,
  });
  for (const y of getCellCenters(5, 0.34))
    addBox(model, {
      size: [0.4, 0.014, 0.005],
      position: [drainerX, y - 0.035, WORKTOP_HEIGHT + 0.005],
      material: FINISHES.chrome,
    });
}

function buildFarmhouseSink(model: Model): void {
  const width = 0.9;
  const sinkWidth = 0.74;
  const sinkDepth = 0.5;
  const sinkHeight = 0.25;
  const cabinetHeight = WORKTOP_HEIGHT - sinkHeight;
  const { front, worktop } = KITCHEN_STYLES.standard;
  const sinkBack = sinkDepth - UNIT_DEPTH / 2 - 0.04;
  const surround = createSymmetricOutline([
    [sinkWidth / 2, sinkBack],
    [sinkWidth / 2, -UNIT_DEPTH / 2],
    [width / 2, -UNIT_DEPTH / 2],
    [width / 2, UNIT_DEPTH / 2],
  ]);
  addCabinet(model, {
    size: [width, UNIT_DEPTH, cabinetHeight],
    columns: [['door'], ['door']],
    material: front.material,
    front,
    plinthHeight: PLINTH_HEIGHT,
  });
  addPrism(model, {
    outline: surround,
    height: sinkHeight - WORKTOP_THICKNESS,
    position: [0, 0, cabinetHeight],
    material: front.material,
  });
  addTableTop(model, {
    outline: surround,
    height: WORKTOP_HEIGHT,
    thickness: WORKTOP_THICKNESS,
    material: worktop,
  });
  addBasin(model, {
    outline: createRectangle({ size: [sinkWidth, sinkDepth], radius: 0.04 }),
    height: sinkHeight + 0.01,
    rimWidth: 0.03,
    baseScale: 1,
    position: [0, sinkBack - sinkDepth / 2, cabinetHeight],
    material: FINISHES.ceramic,
  });
  addArchedFaucet(model, { position: [0, 0.23, WORKTOP_HEIGHT], material: FINISHES.brass });
}

export const sinkCabinets: ModelFamily = {
  kind: 'kitchen-sink',
  category: 'kitchen',
  traits: TRAITS.openPlanFixture,
  name: { en: 'Kitchen sink', es: 'Fregadero' },
  keywords: ['sink cabinet', 'faucet', 'tap', 'pileta', 'tarja', 'grifo'],
  snapsToWall: true,
  variants: [
    {
      id: 'kitchen-sink',
      name: { en: 'Kitchen sink', es: 'Fregadero de un seno' },
      price: 430,
      build: (model) => addSinkUnit(model, {}),
    },
    {
      id: 'kitchen-sink-double',
      name: { en: 'Double kitchen sink', es: 'Fregadero de dos senos' },
      price: 640,
      build: (model) => addSinkUnit(model, { width: 1.2, bowlPositions: [-0.235, 0.235] }),
    },
    {
      id: 'kitchen-sink-drainer',
      name: { en: 'Sink with drainer', es: 'Fregadero con escurridor' },
      price: 610,
      build: buildDrainerSink,
    },
    {
      id: 'kitchen-sink-farmhouse',
      name: { en: 'Farmhouse sink', es: 'Fregadero cerámico' },
      price: 890,
      build: buildFarmhouseSink,
    },
  ],
};
