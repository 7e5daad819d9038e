import {
  addBox,
  addCylinder,
  asPrimary,
  FINISHES,
  getCellCenters,
  setLightPosition,
  withTransform,
} from '../../../kit';
import { TRAITS, type Model, type ModelFamily } from '../../../kit';
import { addLatticeMast } from '../parts/trusses';

const STEEL = asPrimary(FINISHES.gray);

interface LampBank {
  level: number;
  columnCount: number;
  rowCount: number;
  lampSize: number;
}

/** Adds a frame of lamps at `level` that faces the front and down. */
function addLampBank(model: Model, { level, columnCount, rowCount, lampSize }: LampBank): void {
  const width = columnCount * lampSize;
  withTransform(model, { position: [0, -lampSize * 0.2, level - lampSize / 2], rotation: [15, 0, 0] }, () => {
    addBox(model, {
      size: [width, lampSize * 0.3, rowCount * lampSize],
      bevel: lampSize * 0.08,
      material: FINISHES.charcoal,
    });
    for (const x of getCellCenters(columnCount, width)) {
      for (let row = 0; row < rowCount; row++) {
        addCylinder(model, {
          radius: lampSize * 0.3,
          topRadius: lampSize * 0.4,
          height: lampSize * 0.35,
          position: [x, 0, (row + 0.5) * lampSize],
          rotation: [90, 0, 0],
          segments: 8,
          material: FINISHES.light,
        });
      }
    }
  });
  setLightPosition(model, [0, -2 * lampSize, level]);
}

function addPoleFloodlight(model: Model, bank: LampBank): void {
  const radius = bank.level * 0.02;
  addCylinder(model, { radius: radius * 2.2, height: radius, segments: 8, material: FINISHES.concrete });
  addCylinder(model, { radius, topRadius: radius / 2, height: bank.level, segments: 10, material: STEEL });
  addLampBank(model, bank);
}

function buildLatticeFloodlight(model: Model): void {
  const height = 26;
  addLatticeMast(model, { baseWidth: 4, topWidth: 1, height, bayCount: 8, radius: 0.16, material: STEEL });
  addLampBank(model, { level: height + 0.4, columnCount: 4, rowCount: 4, lampSize: 1.4 });
}

export const floodlights: ModelFamily = {
  kind: 'floodlight',
  category: 'architecture',
  traits: TRAITS.architecture,
  name: { en: 'Floodlights', es: 'Torres de iluminación' },
  keywords: ['stadium', 'light', 'estadio', 'foco', 'proyector'],
  variants: [
    {
      id: 'floodlight-mast',
      name: { en: 'Floodlight mast', es: 'Mástil de focos' },
      price: 85000,
      build: (model) => addPoleFloodlight(model, { level: 30, columnCount: 6, rowCount: 3, lampSize: 1.35 }),
    },
    {
      id: 'floodlight-lattice',
      name: { en: 'Lattice floodlight tower', es: 'Torre de focos de celosía' },
      price: 96000,
      build: buildLatticeFloodlight,
    },
    {
      id: 'floodlight-court',
      name: { en: 'Court floodlight', es: 'Foco de pista' },
      price: 2600,
      build: (model) => addPoleFloodlight(model, { level: 7, columnCount: 3, rowCount: 1, lampSize: 0.6 }),
    },
  ],
};
