import {
  findMinimum,
  formatElevation,
  formatPercent,
  getFeatureCenter,
  getFeatureSurface,
  getTerrainContours,
  getTerrainHeight,
  getTerrainMaterialId,
  getUnitVector,
  type Point,
  type Project,
  showsSite,
  TERRAIN_KIND_TRAITS,
  type TerrainContour,
  type TerrainFeature,
  TOLERANCE,
} from '@atrio/engine';

import type { Primitive, TextPrimitive } from '../../primitives/primitive';
import type { SymbolOptions } from '../planOptions';
import { drawSlopeMark } from './slopeMark';

const CONTOUR_TEXT_SCALE = 0.85;
/** In meters. A shallower cut is a path or a terrace, whose edge is not a drop. */
const MAX_PAVING_DEPTH = 0.1;

function drawElevation(elevation: number, position: Point, options: SymbolOptions): TextPrimitive {
  return {
    type: 'text',
    layer: 'terrain',
    text: formatElevation(elevation, options.displayFormat),
    position,
    size: options.textSize,
    rotation: 0,
    alignment: 'center',
    emphasis: 'regular',
  };
}

/** Returns the line, with its elevation above its northernmost point. */
function drawContour({ elevation, points }: TerrainContour, options: SymbolOptions): Primitive[] {
  const textSize = options.textSize * CONTOUR_TEXT_SCALE;
  const [x, y] = findMinimum(points, (point) => -point[1]) ?? points[0];
  return [
    { type: 'polyline', layer: 'terrain', points, lineWeight: 'hairline' },
    drawElevation(elevation, [x, y + options.textSize / 2], { ...options, textSize }),
  ];
}

function drawFeature(project: Project, feature: TerrainFeature, options: SymbolOptions): Primitive[] {
  const { isCut, hasDirection } = TERRAIN_KIND_TRAITS[feature.kind];
  const {
    regions,
    elevation: bottomElevation,
    direction,
    gradientPercent,
  } = getFeatureSurface(project, feature);
  const tag = { layer: 'terrain', elementId: feature.id } as const;
  const isPaving = Math.abs(feature.depthOrHeight) < MAX_PAVING_DEPTH;
  const fill = isCut ? { materialId: getTerrainMaterialId(feature) } : undefined;
  const style = isCut
    ? ({ lineWeight: isPaving ? 'hairline' : 'medium', fill } as const)
    : ({ lineWeight: 'thin', isDashed: true } as const);
  const outlines = regions.map(({ polygon, holes }): Primitive => ({
    ...tag,
    ...style,
    type: 'polygon',
    points: polygon,
    holes,
  }));
  if (regions.length === 0 || bottomElevation === 0 || feature.kind === 'paving') return outlines;
  const center = getFeatureCenter(project, feature);
  if (hasDirection) {
    const text = formatPercent(Math.round(gradientPercent), options.displayFormat.language);
    return [
      ...outlines,
      ...drawSlopeMark(
        { ...tag, center, downhill: getUnitVector(direction), text, backing: fill },
        options.textSize,
      ),
    ];
  }
  const elevation = getTerrainHeight(project, center);
  return Math.abs(elevation) < TOLERANCE
    ? outlines
    : [...outlines, { ...drawElevation(elevation, center, options), backing: fill }];
}

/** Returns the terrain features and contour lines, which appear on the ground floor and the basements. */
export function drawTerrain(project: Project, floorId: string, options: SymbolOptions): Primitive[] {
  if (!showsSite(project, floorId)) return [];
  return [
    ...project.terrainFeatures.flatMap((feature) => drawFeature(project, feature, options)),
    ...getTerrainContours(project, options.displayFormat.unitSystem).flatMap((contour) =>
      drawContour(contour, options),
    ),
  ];
}
