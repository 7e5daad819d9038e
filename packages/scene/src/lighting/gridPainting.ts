import {
  expandBounds,
  getBounds,
  getDirection,
  getDistance,
  getUnitVector,
  getVolumeOutline,
  type Segment,
  type Volume,
} from '@atrio/engine';

import { CHANNEL_COUNT, MAX_CHANNEL_VALUE, type PlanGrid } from './planGrid';

/** Visits the cells within `maxDistance` of `segment`. */
export function visitSegment(
  grid: PlanGrid,
  segment: Segment,
  maxDistance: number,
  visitCell: (offset: number, distance: number) => void,
): void {
  const [[originX, originY]] = segment;
  const [cosine, sine] = getDirection(...segment);
  const length = getDistance(...segment);
  const alongStep = grid.cellSize * cosine;
  const acrossStep = -grid.cellSize * sine;
  grid.visitBounds(expandBounds(getBounds(segment), maxDistance), (startOffset, endOffset, x, y) => {
    let along = (x - originX) * cosine + (y - originY) * sine;
    let across = (y - originY) * cosine - (x - originX) * sine;
    for (let offset = startOffset; offset < endOffset; offset += CHANNEL_COUNT) {
      let distance = Math.abs(across);
      if (along < 0) distance = Math.hypot(across, along);
      else if (along > length) distance = Math.hypot(across, along - length);
      if (distance < maxDistance) visitCell(offset, distance);
      along += alongStep;
      across += acrossStep;
    }
  });
}

interface ContactShadowOptions {
  channel: number;
  /** The shadow fades over this distance on each side of the footprint's edge. */
  blurRadius: number;
  strength: number;
}

/** Darkens the cells under an volume. */
export function paintContactShadow(
  grid: PlanGrid,
  volume: Volume,
  { channel, blurRadius, strength }: ContactShadowOptions,
): void {
  const { values } = grid;
  const { width, depth } = volume;
  const [cosine, sine] = getUnitVector(volume.rotation);
  // Lengths are in multiples of the distance over which the shadow fades.
  const scale = 1 / (2 * blurRadius);
  const coreHalfWidth = (width / 2 - blurRadius) * scale;
  const coreHalfDepth = (depth / 2 - blurRadius) * scale;
  const stepX = grid.cellSize * cosine * scale;
  const stepY = -grid.cellSize * sine * scale;
  const peakValue = strength * MAX_CHANNEL_VALUE;
  grid.visitBounds(
    expandBounds(getBounds(getVolumeOutline(volume)), blurRadius),
    (startOffset, endOffset, x, y) => {
      let localX = ((x - volume.x) * cosine + (y - volume.y) * sine) * scale;
      let localY = ((y - volume.y) * cosine - (x - volume.x) * sine) * scale;
      for (let index = startOffset + channel; index < endOffset; index += CHANNEL_COUNT) {
        const excessX = Math.abs(localX) - coreHalfWidth;
        const excessY = Math.abs(localY) - coreHalfDepth;
        const ratio =
          1 - (excessX > 0 && excessY > 0 ? Math.hypot(excessX, excessY) : Math.max(excessX, excessY, 0));
        const value = ratio > 0 ? ratio * ratio * (3 - 2 * ratio) * peakValue : 0;
        if (value > values[index]) values[index] = value;
        localX += stepX;
        localY += stepY;
      }
    },
  );
}
