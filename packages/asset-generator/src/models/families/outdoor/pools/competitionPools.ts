import { addBox, addRod, createRectangle, FINISHES, getCellCenters, mirrorX } from '../../../kit';
import { TRAITS, type Model, type ModelFamily } from '../../../kit';
import { addSunkenBasin, addPoolLadder, WATER_LEVEL } from './parts/basin';

const LENGTH = 25;
const LANE_WIDTH = 2.1;
const LANE_COUNT = 6;
const DEPTH = 1.8;
const END_ZONE_LENGTH = 5;

function buildCompetitionPool(model: Model): void {
  const width = LANE_COUNT * LANE_WIDTH;
  const zoneX = LENGTH / 2 - END_ZONE_LENGTH;
  addSunkenBasin(model, {
    outline: createRectangle({ size: [LENGTH, width] }),
    depth: DEPTH,
    copingWidth: 1.2,
  });
  for (const y of getCellCenters(LANE_COUNT, width)) {
    addBox(model, { size: [LENGTH - 4, 0.25, 0.05], position: [0, y, -DEPTH], material: FINISHES.navy });
    addBox(model, { size: [0.4, 0.4, 0.6], position: [-LENGTH / 2 - 0.35, y, 0], material: FINISHES.white });
    addBox(model, {
      size: [0.65, 0.55, 0.08],
      position: [-LENGTH / 2 - 0.3, y, 0.56],
      rotation: [0, 10, 0],
      material: FINISHES.blue,
    });
  }
  for (const y of getCellCenters(LANE_COUNT - 1, width - LANE_WIDTH)) {
    addRod(model, {
      start: [-zoneX, y, WATER_LEVEL],
      end: [zoneX, y, WATER_LEVEL],
      radius: 0.08,
      material: FINISHES.white,
    });
    mirrorX(model, () =>
      addRod(model, {
        start: [zoneX, y, WATER_LEVEL],
        end: [LENGTH / 2, y, WATER_LEVEL],
        radius: 0.08,
        material: FINISHES.red,
      }),
    );
  }
  mirrorX(model, () => addPoolLadder(model, { position: [LENGTH / 2 - 1.5, width / 2, 0] }));
}

export const competitionPools: ModelFamily = {
  kind: 'competition-pool',
  category: 'pools',
  traits: TRAITS.pool,
  name: { en: 'Competition pools', es: 'Piscinas de competición' },
  keywords: ['swimming pool', 'lanes', 'piscina', 'natación'],
  variants: [
    {
      id: 'pool-competition',
      name: { en: '25 m pool', es: 'Piscina de 25 m' },
      price: 420000,
      build: buildCompetitionPool,
    },
  ],
};
