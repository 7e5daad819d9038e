import type { ElementKind } from '@atrio/engine';
import type { ComponentType } from 'react';

import type { ElementManipulator } from '@/lib/editor-tools/elementHandle';
import { kitchenManipulator } from '@/lib/editor-tools/kitchen/kitchenManipulator';
import { dimensionManipulator } from '@/lib/editor-tools/measure/dimensionManipulator';
import { noteManipulator } from '@/lib/editor-tools/measure/noteManipulator';
import { objectManipulator } from '@/lib/editor-tools/objects/objectManipulator';
import { openingManipulator } from '@/lib/editor-tools/openings/openingManipulator';
import { roofOpeningManipulator } from '@/lib/editor-tools/openings/roofOpeningManipulator';
import { roomManipulator } from '@/lib/editor-tools/rooms/roomManipulator';
import { plotManipulator } from '@/lib/editor-tools/site/plotManipulator';
import { roofManipulator, terrainManipulator } from '@/lib/editor-tools/site/siteManipulators';
import {
  elevatorManipulator,
  rampManipulator,
  stairManipulator,
} from '@/lib/editor-tools/structures/structureManipulators';
import { dividerManipulator } from '@/lib/editor-tools/walls/dividerManipulator';
import { wallManipulator } from '@/lib/editor-tools/walls/wallManipulator';

import { DimensionProperties } from './annotations/DimensionProperties';
import { NoteProperties } from './annotations/NoteProperties';
import type { ElementPropertiesProps } from './editorProps';
import { KitchenRunProperties } from './kitchen/KitchenRunProperties';
import { ObjectProperties } from './objects/ObjectProperties';
import { OpeningProperties } from './openings/OpeningProperties';
import { RoofOpeningProperties } from './openings/RoofOpeningProperties';
import { RoomProperties } from './rooms/RoomProperties';
import { PlotProperties } from './site/PlotProperties';
import { RoofProperties } from './site/RoofProperties';
import { TerrainProperties } from './site/TerrainProperties';
import { ElevatorProperties } from './structures/ElevatorProperties';
import { RampProperties } from './structures/RampProperties';
import { StairProperties } from './structures/StairProperties';
import { DividerProperties } from './walls/DividerProperties';
import { WallProperties } from './walls/WallProperties';

interface ElementEditor {
  manipulator: ElementManipulator;
  /** Renders an `ElementSheet` with the element's fields. */
  Properties: ComponentType<ElementPropertiesProps>;
}

export const ELEMENT_EDITORS: Record<ElementKind, ElementEditor> = {
  wall: { manipulator: wallManipulator, Properties: WallProperties },
  divider: { manipulator: dividerManipulator, Properties: DividerProperties },
  room: { manipulator: roomManipulator, Properties: RoomProperties },
  opening: { manipulator: openingManipulator, Properties: OpeningProperties },
  stair: { manipulator: stairManipulator, Properties: StairProperties },
  ramp: { manipulator: rampManipulator, Properties: RampProperties },
  elevator: { manipulator: elevatorManipulator, Properties: ElevatorProperties },
  roof: { manipulator: roofManipulator, Properties: RoofProperties },
  roofOpening: { manipulator: roofOpeningManipulator, Properties: RoofOpeningProperties },
  terrainFeature: { manipulator: terrainManipulator, Properties: TerrainProperties },
  plot: { manipulator: plotManipulator, Properties: PlotProperties },
  kitchenRun: { manipulator: kitchenManipulator, Properties: KitchenRunProperties },
  object: { manipulator: objectManipulator, Properties: ObjectProperties },
  note: { manipulator: noteManipulator, Properties: NoteProperties },
  dimension: { manipulator: dimensionManipulator, Properties: DimensionProperties },
};
