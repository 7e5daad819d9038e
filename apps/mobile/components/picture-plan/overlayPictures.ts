import { drawOpenings, drawWalls, type Palette, PALETTES, type Primitive } from '@atrio/drawing';
import {
  getFloorEntities,
  getFloorGeometry,
  getOpeningOutline,
  getWallOpenings,
  type Layer,
  type Point,
  type Project,
  type Region,
} from '@atrio/engine';
import type { SkPicture } from '@shopify/react-native-skia';

import { recordPreviewPicture } from '@/components/plan-editor/canvas/recordPreviewPicture';
import { recordPlanPicture } from '@/components/plan-editor/rendering/recordPlanPicture';
import { overlayColors, pictureColors, themes } from '@/constants/theme';
import type { ToolPreview } from '@/lib/editor-tools/editorTool';
import { createLinePreview } from '@/lib/editor-tools/previewShapes';
import { getCropHandles } from '@/lib/picture-plan/cropInput';
import { getQuadPoint } from '@/lib/picture-plan/perspective';

/** In screen points. */
const HANDLE_RADII = { corner: 12, side: 7 };
const HANDLE_BORDER_WIDTH = 3;
const GRID_POSITIONS = [1 / 3, 2 / 3];

const OVERLAY_PALETTE: Palette = {
  ...PALETTES.standard,
  layerColors: {
    ...PALETTES.standard.layerColors,
    walls: overlayColors.walls,
    doors: overlayColors.doors,
    windows: overlayColors.windows,
    rooms: overlayColors.rooms,
    annotations: overlayColors.walls,
  },
};

function fillRegion({ polygon, holes }: Region, layer: Layer): Primitive {
  return { type: 'polygon', layer, points: polygon, holes, fill: 'layer' };
}

/** Dims `pictureOutline` outside the crop with `corners`, and paints its grid and handles. */
export function recordCropOverlay(pictureOutline: Point[], corners: Point[], scale: number): SkPicture {
  const drawGridLine = (...ends: Point[]): Primitive =>
    createLinePreview(
      ends.map((end) => getQuadPoint(corners, end)),
      'hairline',
    );
  const palette = { ...OVERLAY_PALETTE, mask: overlayColors.shade };
  return recordPlanPicture({ palette, scale, typefaces: null }, (painter) => {
    painter.paintPrimitives([
      { type: 'polygon', layer: 'annotations', points: pictureOutline, holes: [corners], fill: 'background' },
      ...GRID_POSITIONS.flatMap((position) => [
        drawGridLine([position, 0], [position, 1]),
        drawGridLine([0, position], [1, position]),
      ]),
      createLinePreview([...corners, corners[0]]),
    ]);
    for (const { kind, position } of getCropHandles(corners)) {
      const [x, y] = painter.toCanvasPoint(position);
      const radius = HANDLE_RADII[kind];
      painter.canvas.drawCircle(x, y, radius, painter.getFillPaint(overlayColors.walls));
      painter.canvas.drawCircle(
        x,
        y,
        radius - HANDLE_BORDER_WIDTH,
        painter.getFillPaint(pictureColors.paper),
      );
    }
  });
}

/** Paints rooms, walls, doors and windows in colors that stand out from any picture. */
export function recordHighlightedPlan(project: Project, floorId: string, scale: number): SkPicture {
  const openingFills = getFloorEntities(project.walls, floorId).flatMap((wall) =>
    getWallOpenings(project, wall.id).map((opening) =>
      fillRegion(
        { polygon: getOpeningOutline(opening, wall), holes: [] },
        opening.kind === 'door' ? 'doors' : 'windows',
      ),
    ),
  );
  return recordPlanPicture({ palette: OVERLAY_PALETTE, scale, typefaces: null }, (painter) =>
    painter.paintPrimitives([
      ...getFloorGeometry(project, floorId).rooms.map(({ room }) => fillRegion(room, 'rooms')),
      ...drawWalls(project, floorId),
      ...drawOpenings(project, floorId),
      ...openingFills,
    ]),
  );
}

/** Returns the plan in its usual colors, and `preview` over it. A picture is light in both themes. */
export function recordPlanWithPreview(
  project: Project,
  floorId: string,
  preview: ToolPreview,
  scale: number,
): SkPicture[] {
  const options = { scale, typefaces: null };
  return [
    recordPlanPicture({ ...options, palette: PALETTES.standard }, (painter) =>
      painter.paintPrimitives([...drawWalls(project, floorId), ...drawOpenings(project, floorId)]),
    ),
    recordPreviewPicture(preview, [], themes.light, options),
  ];
}
