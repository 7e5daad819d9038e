import {
  findEntity,
  getFeatureCenter,
  getFeatureSurface,
  getLabelPosition,
  getRoofGeometry,
  TERRAIN_KIND_TRAITS,
  updateRoof,
  updateTerrainFeature,
} from '@atrio/engine';

import type { EditorContext } from '../editorTool';
import type { ElementHandle, ElementManipulator } from '../elementHandle';
import { createVertexHandles } from '../vertexHandles';
import { createDirectionHandle } from './directionHandle';

export function getRoofHandles(roofId: string, context: EditorContext): ElementHandle[] {
  const roof = findEntity(context.project, 'roofs', roofId);
  if (!roof) return [];
  const vertexHandles = createVertexHandles(
    {
      points: roof.outline,
      shape: 'polygon',
      createCommand: (outline) => (project) => updateRoof(project, roofId, { outline }),
    },
    context,
  );
  const { planes, direction } = getRoofGeometry(context.project, roof);
  if (planes.length === 0 || (roof.type !== 'modern' && roof.type !== 'flat')) return vertexHandles;
  const directionHandle = createDirectionHandle(
    {
      center: getLabelPosition(planes[0].region),
      outline: roof.outline,
      direction,
      createCommand: (angle) => (project) => updateRoof(project, roofId, { direction: angle }),
    },
    context,
  );
  return [...vertexHandles, directionHandle];
}

export function getTerrainHandles(featureId: string, context: EditorContext): ElementHandle[] {
  const feature = findEntity(context.project, 'terrainFeatures', featureId);
  if (!feature) return [];
  const vertexHandles = createVertexHandles(
    {
      points: feature.polygon,
      shape: 'polygon',
      createCommand: (polygon) => (project) => updateTerrainFeature(project, featureId, { polygon }),
    },
    context,
  );
  if (!TERRAIN_KIND_TRAITS[feature.kind].hasDirection) return vertexHandles;
  const { direction } = getFeatureSurface(context.project, feature);
  const center = getFeatureCenter(context.project, feature);
  const directionHandle = createDirectionHandle(
    {
      center,
      outline: feature.polygon,
      direction,
      createCommand: (angle) => (project) => updateTerrainFeature(project, featureId, { direction: angle }),
    },
    context,
  );
  return [...vertexHandles, directionHandle];
}

export const roofManipulator: ElementManipulator = {
  getHandles: getRoofHandles,
  getHighlight: null,
  getLabels: null,
  getMoveResult: null,
};

export const terrainManipulator: ElementManipulator = {
  getHandles: getTerrainHandles,
  getHighlight: null,
  getLabels: null,
  getMoveResult: null,
};
