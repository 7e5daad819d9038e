import type { ElementRef } from '@atrio/engine';
import type { ReactNode } from 'react';

import type { EditorTool } from '@/lib/editor-tools/editorTool';
import { kitchenTool } from '@/lib/editor-tools/kitchen/kitchenTool';
import { measureTool } from '@/lib/editor-tools/measure/measureTool';
import { objectTool } from '@/lib/editor-tools/objects/objectTool';
import { createOpeningTool } from '@/lib/editor-tools/openings/openingTool';
import { windowTool } from '@/lib/editor-tools/openings/windowTool';
import { roomTool } from '@/lib/editor-tools/rooms/roomTool';
import { type MultiSelectOptions, multiSelectTool } from '@/lib/editor-tools/select/multiSelectTool';
import { createSelectTool } from '@/lib/editor-tools/select/selectTool';
import { roofTool } from '@/lib/editor-tools/site/roofTool';
import { terrainTool } from '@/lib/editor-tools/site/terrainTool';
import { elevatorTool } from '@/lib/editor-tools/structures/elevatorTool';
import { rampTool } from '@/lib/editor-tools/structures/rampTool';
import { stairTool } from '@/lib/editor-tools/structures/stairTool';
import type { ToolId } from '@/lib/editor-tools/toolId';
import { traceTool } from '@/lib/editor-tools/trace/traceTool';
import { parallelWallTool } from '@/lib/editor-tools/walls/parallelWallTool';
import { wallTool } from '@/lib/editor-tools/walls/wallTool';
import type { OptionsKind } from '@/lib/layout/toolOptionsLayout';

import { MeasureOptionsBar } from './annotations/MeasureOptionsBar';
import type { OptionsBarProps, ToolOptionsProps } from './editorProps';
import { ELEMENT_EDITORS } from './elementEditors';
import { ObjectToolSheet } from './objects/ObjectToolSheet';
import { OpeningOptionsBar } from './openings/OpeningOptionsBar';
import { WindowOptionsBar } from './openings/WindowOptionsBar';
import { RoomOptionsBar } from './rooms/RoomOptionsBar';
import { SelectionBar } from './selection/SelectionBar';
import { SelectionSheet } from './selection/SelectionSheet';
import { RoofOptionsBar } from './site/RoofOptionsBar';
import { TerrainOptionsBar } from './site/TerrainOptionsBar';
import { NewFloorDialog } from './structures/NewFloorDialog';
import { StairOptionsBar } from './structures/StairOptionsBar';
import { TraceOptionsBar } from './trace/TraceOptionsBar';
import { ParallelWallSheet } from './walls/ParallelWallSheet';
import { WallOptionsBar } from './walls/WallOptionsBar';

export interface ToolDefinition<Options = unknown> {
  tool: EditorTool<unknown, Options>;
  /** Ground around the building that the canvas zooms out to show with `OptionsBar`, in meters. */
  groundMargin?: number;
  /** `OptionsBar` does not make the canvas frame the building, unless a keyboard is open too. */
  keepsView?: boolean;
  /** Returns an element while the canvas must keep the tool's preview in view. */
  getFramingSubject?(options: Options): ElementRef | undefined;
  /** A compact panel above the tool bar, shown while the tool is active. */
  OptionsBar?(props: ToolOptionsProps<Options> | OptionsBarProps<Options>): ReactNode;
  /** Decides where a phone in landscape places `OptionsBar`. Default: `form`. */
  optionsKind?: OptionsKind;
  /** A sheet or dialog over the whole screen, mounted while the tool is active. */
  Sheet?(props: ToolOptionsProps<Options>): ReactNode;
}

export const TOOL_DEFINITIONS: Record<ToolId, ToolDefinition> = {
  select: { tool: createSelectTool((kind) => ELEMENT_EDITORS[kind].manipulator) },
  multiSelect: {
    tool: multiSelectTool,
    OptionsBar: SelectionBar,
    Sheet: SelectionSheet,
    optionsKind: 'row',
    keepsView: true,
    getFramingSubject: ({ elements }: MultiSelectOptions) => elements[0],
  },
  wall: { tool: wallTool, OptionsBar: WallOptionsBar, optionsKind: 'row', keepsView: true },
  parallelWall: { tool: parallelWallTool, Sheet: ParallelWallSheet },
  room: { tool: roomTool, OptionsBar: RoomOptionsBar, optionsKind: 'pictures' },
  door: { tool: createOpeningTool('door'), OptionsBar: OpeningOptionsBar, optionsKind: 'pictures' },
  window: { tool: windowTool, OptionsBar: WindowOptionsBar, optionsKind: 'pictures' },
  stair: { tool: stairTool, OptionsBar: StairOptionsBar, Sheet: NewFloorDialog },
  ramp: { tool: rampTool },
  elevator: { tool: elevatorTool },
  roof: { tool: roofTool, OptionsBar: RoofOptionsBar },
  terrain: { tool: terrainTool, OptionsBar: TerrainOptionsBar, optionsKind: 'pictures', groundMargin: 4 },
  object: { tool: objectTool, Sheet: ObjectToolSheet },
  kitchenRun: { tool: kitchenTool },
  measure: { tool: measureTool, OptionsBar: MeasureOptionsBar, optionsKind: 'row' },
  trace: { tool: traceTool, OptionsBar: TraceOptionsBar },
};
