import { roofTool } from '@/lib/editor-tools/site/roofTool';
import { getRoofHandles, getTerrainHandles } from '@/lib/editor-tools/site/siteHandles';
import { terrainTool } from '@/lib/editor-tools/site/terrainTool';

import { RoofOptionsBar } from '../site/RoofOptionsBar';
import { RoofProperties } from '../site/RoofProperties';
import { TerrainOptionsBar } from '../site/TerrainOptionsBar';
import { TerrainProperties } from '../site/TerrainProperties';
import type { EditorFeature } from './editorFeature';

export const siteFeature: EditorFeature = {
  tools: {
    roof: { tool: roofTool, OptionsBar: RoofOptionsBar },
    terrain: { tool: terrainTool, OptionsBar: TerrainOptionsBar, groundMargin: 4 },
  },
  elementEditors: {
    roof: { Properties: RoofProperties, getHandles: getRoofHandles },
    terrainFeature: { Properties: TerrainProperties, getHandles: getTerrainHandles },
  },
};
