import { FIXTURE_APPEARANCES, type RoofWindowStyle } from '@atrio/catalog';

import type { Point } from '../../foundation/math/point';
import { toRadians } from '../../foundation/math/scalar';
import { getOpeningRectangle } from '../roofs/openingSites';
import type { RoofCut } from '../roofs/roofCuts';
import { getSurfaceElevation } from '../roofs/roofPlacement';
import { createPrism } from '../solids/primitives';
import type { Face } from '../solids/solid';

/** A part that is parallel to the roof, between two distances above its surface. */
interface WindowLayer {
  materialId: string;
  bottom: number;
  top: number;
}

const { darkFrame, glass, whiteTrim } = FIXTURE_APPEARANCES;
const FLASHING: WindowLayer = { materialId: 'zinc', bottom: -0.01, top: 0.02 };
const FRAME: WindowLayer = { materialId: darkFrame.id, bottom: 0.005, top: 0.09 };
const SASH: WindowLayer = { materialId: whiteTrim.id, bottom: -0.05, top: 0.005 };
const PANE: WindowLayer = { materialId: glass.id, bottom: 0.055, top: 0.07 };
const FLASHING_WIDTH = 0.1;
/** The frame covers the edge of the hole by this width. */
const FRAME_OVERLAP = 0.02;
const SASH_WIDTH = 0.05;

export function createRoofWindowFaces({ opening, site }: RoofCut, { paneCount }: RoofWindowStyle): Face[][] {
  const { width, height } = opening;
  const [host] = site.hosts;
  const cosine = Math.cos(toRadians(host.pitch));
  const createRing = (margin: number, minX = -width / 2, maxX = width / 2): Point[] =>
    getOpeningRectangle(opening, host, {
      minX: minX - margin,
      maxX: maxX + margin,
      minY: -margin * cosine,
      maxY: (height + margin) * cosine,
    });
  const createLayer = (
    { materialId, bottom, top }: WindowLayer,
    polygon: Point[],
    holes: Point[][],
  ): Face[] =>
    createPrism({
      outline: { polygon, holes },
      bottom: (point) => getSurfaceElevation(site.roof, host, point) + bottom / cosine,
      top: (point) => getSurfaceElevation(site.roof, host, point) + top / cosine,
      materialId,
    });
  const getPaneEdge = (index: number): number => width * (index / paneCount - 0.5);
  const panes = Array.from({ length: paneCount }, (_, index) =>
    createRing(-SASH_WIDTH, getPaneEdge(index), getPaneEdge(index + 1)),
  );
  return [
    createLayer(FLASHING, createRing(FLASHING_WIDTH), [createRing(FRAME_OVERLAP / 2)]),
    createLayer(FRAME, createRing(FRAME_OVERLAP), panes),
    createLayer(SASH, createRing(FRAME_OVERLAP / 2), panes),
    ...panes.map((pane) => createLayer(PANE, pane, [])),
  ];
}
