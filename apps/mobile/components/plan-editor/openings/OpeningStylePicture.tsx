import { getAppearance, type OpeningStyle } from '@atrio/catalog';
import { DEFAULT_WALL_THICKNESS, getOpeningParts } from '@atrio/engine';
import type { ReactElement } from 'react';

import { type ColoredPolygon, PolygonPicture } from '../pictures/PolygonPicture';

function createElevation(openingStyle: OpeningStyle): ColoredPolygon[] {
  const parts = getOpeningParts(openingStyle, {
    ...openingStyle.defaultSize,
    wallThickness: DEFAULT_WALL_THICKNESS,
  });
  return [...parts]
    .sort((a, b) => a.depth[1] - b.depth[1])
    .map(({ outline, holes, materialId }) => ({ outline, holes, color: getAppearance(materialId).color }));
}

/** The front view of a door or window style's 3D model. It fills its parent. */
export function OpeningStylePicture({ openingStyle }: { openingStyle: OpeningStyle }): ReactElement {
  return <PolygonPicture pictureKey={openingStyle.id} createPolygons={() => createElevation(openingStyle)} />;
}
