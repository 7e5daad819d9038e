import { FIXTURE_APPEARANCES } from '@atrio/catalog';

import { getBoundsCenter } from '../../foundation/math/bounds';
import type { Point } from '../../foundation/math/point';
import { getUnitVector } from '../../foundation/math/vector';
import { GLASS_THICKNESS } from './glazingParts';
import { createDepthRange, type OpeningPart } from './openingPart';
import { clipOutline, countDivisions, getPanelOutline, insetPanel, type Panel } from './panel';

interface Pane {
  outline: Point[];
  materialId: string;
}

const { amberGlass, blueGlass, darkSteel, greenGlass, redGlass } = FIXTURE_APPEARANCES;
const RING_COLORS = [amberGlass.id, redGlass.id, blueGlass.id, greenGlass.id, blueGlass.id];
const LEAD_HALF_WIDTH = 0.006;
const LEAD_THICKNESS = 0.02;
const LATTICE_COLUMN_COUNT = 4;
const DIAMOND_ASPECT_RATIO = 1.5;
const PETAL_COUNT = 12;
/** Radii of the petals' vertices, as fractions of the window's radius. */
const PETAL_RADII = [0, 0.3, 0.52, 0.76, 1, 1.3];

/** Returns diamonds whose colors radiate from the center of `panel`. */
function createLatticePanes({ bounds }: Panel): Pane[] {
  const [centerX, centerY] = getBoundsCenter(bounds);
  const halfWidth = (bounds.maxX - centerX) / LATTICE_COLUMN_COUNT;
  const rowCount = countDivisions(bounds.maxY - centerY, halfWidth * DIAMOND_ASPECT_RATIO);
  const halfHeight = (bounds.maxY - centerY) / rowCount;
  const getVertex = (column: number, row: number): Point => [
    centerX + column * halfWidth,
    centerY + row * halfHeight,
  ];
  const panes: Pane[] = [];
  for (let row = -rowCount; row <= rowCount; row++) {
    for (let column = -LATTICE_COLUMN_COUNT; column <= LATTICE_COLUMN_COUNT; column++) {
      if ((row + column) % 2 !== 0) continue;
      const ringIndex = (Math.abs(row) + Math.abs(column)) / 2;
      panes.push({
        outline: [
          getVertex(column + 1, row),
          getVertex(column, row + 1),
          getVertex(column - 1, row),
          getVertex(column, row - 1),
        ],
        materialId: RING_COLORS[ringIndex % RING_COLORS.length],
      });
    }
  }
  return panes;
}

/** Returns concentric rings of interlocking petals. */
function createPetalPanes({ bounds }: Panel): Pane[] {
  const [centerX, centerY] = getBoundsCenter(bounds);
  const getVertex = (radiusIndex: number, petalPosition: number): Point => {
    const [x, y] = getUnitVector((360 * petalPosition) / PETAL_COUNT);
    const radius = PETAL_RADII[radiusIndex];
    return [centerX + x * radius * (bounds.maxX - centerX), centerY + y * radius * (bounds.maxY - centerY)];
  };
  return PETAL_RADII.slice(2).flatMap((_, ringIndex) =>
    Array.from({ length: PETAL_COUNT }, (_, petalIndex) => {
      const position = petalIndex + ringIndex / 2;
      const outline = [
        getVertex(ringIndex, position),
        getVertex(ringIndex + 1, position - 0.5),
        getVertex(ringIndex + 2, position),
        getVertex(ringIndex + 1, position + 0.5),
      ];
      return { outline, materialId: RING_COLORS[ringIndex] };
    }),
  );
}

/** Returns colored panes that fill `panel`, and the lead between them. */
export function createStainedGlassParts(panel: Panel): OpeningPart[] {
  const boundary = getPanelOutline(panel);
  const panes = (panel.shape === 'ellipse' ? createPetalPanes(panel) : createLatticePanes(panel))
    .map(({ outline, materialId }) => ({
      outline: clipOutline(boundary, outline, LEAD_HALF_WIDTH),
      depth: createDepthRange(0, GLASS_THICKNESS),
      materialId,
    }))
    .filter(({ outline }) => outline.length > 0);
  const lead: OpeningPart = {
    outline: getPanelOutline(insetPanel(panel, -LEAD_HALF_WIDTH)),
    holes: panes.map(({ outline }) => outline),
    depth: createDepthRange(0, LEAD_THICKNESS),
    materialId: darkSteel.id,
  };
  return [lead, ...panes];
}
