import { drawNoteArrow, getNoteBounds, type Primitive } from '@atrio/drawing';
import { addVectors, findEntity, getBoundsCorners, type Note, roundPoint, updateNote } from '@atrio/engine';

import type { EditorContext } from '../editorTool';
import type { DragResult, ElementManipulator } from '../elementHandle';
import { getPlanTextSize } from '../planTextSize';
import { createOutlinePreview } from '../previewShapes';

function getHighlight(note: Note, { metersPerPoint }: EditorContext): Primitive[] {
  const textSize = getPlanTextSize(metersPerPoint);
  return [
    createOutlinePreview(getBoundsCorners(getNoteBounds(note, textSize))),
    ...drawNoteArrow(note, textSize),
  ];
}

function getChangeResult(note: Note, changes: Partial<Note>, context: EditorContext): DragResult {
  return {
    command: (project) => updateNote(project, note.id, changes),
    preview: { primitives: getHighlight({ ...note, ...changes }, context) },
  };
}

export const noteManipulator: ElementManipulator = {
  getHandles(noteId, context) {
    const note = findEntity(context.project, 'notes', noteId);
    if (!note?.arrowTip) return [];
    return [
      {
        type: 'vertex',
        position: note.arrowTip,
        getDragResult: (target) => getChangeResult(note, { arrowTip: roundPoint(target) }, context),
      },
    ];
  },

  getHighlight(noteId, context) {
    const note = findEntity(context.project, 'notes', noteId);
    return note ? getHighlight(note, context) : [];
  },

  getLabels: null,

  /** Moves only the text, so that the arrow keeps its target. */
  getMoveResult(noteId, offset, context) {
    const note = findEntity(context.project, 'notes', noteId);
    if (!note) return null;
    return getChangeResult(note, { position: roundPoint(addVectors(note.position, offset)) }, context);
  },
};
