import { drawElevator } from '@atrio/drawing';
import { addElevator, elevatorSchema, getElevatorOutline } from '@atrio/engine';

import type { EditorTool } from '../editorTool';
import { getPlacedPosition, getPlacementState, type PlacementState } from './placementInput';

const OUTLINE_AT_ORIGIN = getElevatorOutline({ x: 0, y: 0, rotation: 0 });

export const elevatorTool: EditorTool<PlacementState> = {
  initialState: null,
  defaultOptions: null,

  handleEvent(_pointer, event, context) {
    if (event.type !== 'pointerUp') return { state: getPlacementState(event) };
    const position = getPlacedPosition(OUTLINE_AT_ORIGIN, event.point, context);
    return { state: null, command: (project) => addElevator(project, position), createdKind: 'elevator' };
  },

  getFeedback(pointer, context) {
    if (!pointer) return { hint: 'structures:hints.placeElevator' };
    const { project, floorId } = context;
    const position = getPlacedPosition(OUTLINE_AT_ORIGIN, pointer, context);
    const elevator = {
      ...elevatorSchema.parse({ id: 'preview', x: 0, y: 0, floorIds: [floorId] }),
      ...position,
    };
    return {
      hint: 'structures:hints.liftToPlace',
      preview: { primitives: drawElevator(project, floorId, elevator) },
    };
  },
};
