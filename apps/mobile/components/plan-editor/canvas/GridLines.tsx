import { Group, Path, Skia, type SkPath } from '@shopify/react-native-skia';
import { type ReactElement, useMemo } from 'react';
import { type SharedValue, useDerivedValue } from 'react-native-reanimated';

import { getGridLevel, type GridLevel, MIN_GRID_CELL_POINTS } from '@/lib/editor-tools/grid';
import type { Viewport } from '@/lib/editor-tools/viewport';
import { runGuarded } from '@/lib/workletGuard';

interface GridLinesProps {
  levels: GridLevel[];
  lineKind: keyof GridLevel;
  color: string;
  /** The longer side of the canvas, in points. */
  canvasExtent: number;
  liveViewport: SharedValue<Viewport>;
}

function createUnitGrid(cellCount: number): SkPath {
  const builder = Skia.PathBuilder.Make();
  for (let index = -1; index <= cellCount; index++) {
    builder.moveTo(index, -1).lineTo(index, cellCount).moveTo(-1, index).lineTo(cellCount, index);
  }
  return builder.detach();
}

/** An endless grid: one path of unit cells, which the UI thread scales and shifts by less than a cell. */
export function GridLines({
  levels,
  lineKind,
  color,
  canvasExtent,
  liveViewport,
}: GridLinesProps): ReactElement {
  const path = useMemo(
    () => createUnitGrid(Math.ceil(canvasExtent / MIN_GRID_CELL_POINTS) + 1),
    [canvasExtent],
  );
  const cellSize = useDerivedValue(() => {
    const { scale } = liveViewport.get();
    return runGuarded(() => getGridLevel(levels, scale)[lineKind] * scale) ?? MIN_GRID_CELL_POINTS;
  });
  const transform = useDerivedValue(() => [
    { translateX: liveViewport.get().originX % cellSize.get() },
    { translateY: liveViewport.get().originY % cellSize.get() },
    { scale: cellSize.get() },
  ]);
  const strokeWidth = useDerivedValue(() => 1 / cellSize.get());

  return (
    <Group transform={transform}>
      <Path path={path} style="stroke" strokeWidth={strokeWidth} color={color} antiAlias={false} />
    </Group>
  );
}
