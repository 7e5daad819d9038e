import { openingManipulator } from '@/lib/editor-tools/openings/openingManipulator';
import { createOpeningTool } from '@/lib/editor-tools/openings/openingTool';
import { measureTool } from '@/lib/editor-tools/measure/measureTool';
import { roomManipulator } from '@/lib/editor-tools/rooms/roomManipulator';
import { roomTool } from '@/lib/editor-tools/rooms/roomTool';
import { parallelWallTool } from '@/lib/editor-tools/walls/parallelWallTool';
import { wallManipulator } from '@/lib/editor-tools/walls/wallManipulator';
import { wallTool } from '@/lib/editor-tools/walls/wallTool';

import { OpeningOptionsBar } from '../openings/OpeningOptionsBar';
import { OpeningProperties } from '../openings/OpeningProperties';
import { RoomOptionsBar } from '../rooms/RoomOptionsBar';
import { RoomProperties } from '../rooms/RoomProperties';
import { ParallelWallSheet } from '../walls/ParallelWallSheet';
import { WallProperties } from '../walls/WallProperties';
import type { EditorFeature } from './editorFeature';

export const buildingFeature: EditorFeature = {
  tools: {
    wall: { tool: wallTool },
    parallelWall: { tool: parallelWallTool, Sheet: ParallelWallSheet },
    room: { tool: roomTool, OptionsBar: RoomOptionsBar },
    door: { tool: createOpeningTool('door'), OptionsBar: OpeningOptionsBar },
    window: { tool: createOpeningTool('window'), OptionsBar: OpeningOptionsBar },
    measure: { tool: measureTool },
  },
  elementEditors: {
    wall: { ...wallManipulator, Properties: WallProperties },
    opening: { ...openingManipulator, Properties: OpeningProperties },
    room: { ...roomManipulator, Properties: RoomProperties },
  },
};
