import { elevatorTool } from '@/lib/editor-tools/structures/elevatorTool';
import { rampTool } from '@/lib/editor-tools/structures/rampTool';
import { stairTool } from '@/lib/editor-tools/structures/stairTool';
import {
  elevatorManipulator,
  rampManipulator,
  stairManipulator,
} from '@/lib/editor-tools/structures/structureManipulators';

import { ElevatorProperties } from '../structures/ElevatorProperties';
import { NewFloorDialog } from '../structures/NewFloorDialog';
import { RampProperties } from '../structures/RampProperties';
import { StairOptionsBar } from '../structures/StairOptionsBar';
import { StairProperties } from '../structures/StairProperties';
import type { EditorFeature } from './editorFeature';

export const structuresFeature: EditorFeature = {
  tools: {
    stair: { tool: stairTool, OptionsBar: StairOptionsBar, Sheet: NewFloorDialog },
    ramp: { tool: rampTool },
    elevator: { tool: elevatorTool },
  },
  elementEditors: {
    stair: { ...stairManipulator, Properties: StairProperties },
    ramp: { ...rampManipulator, Properties: RampProperties },
    elevator: { ...elevatorManipulator, Properties: ElevatorProperties },
  },
};
