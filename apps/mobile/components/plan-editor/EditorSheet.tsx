import type { ReactNode } from 'react';

import { useEditorStore } from '@/lib/stores/editorStore';

import { ELEMENT_EDITORS } from './elementEditors';
import { LengthEditSheet } from './properties/LengthEditSheet';
import { useActiveTool } from './useActiveTool';
import { useSelection } from './useSelection';

/** The one sheet that is open over the canvas: a typed length, the tool's sheet or the selection's properties. */
export function EditorSheet(): ReactNode {
  const { definition, ...toolProps } = useActiveTool();
  const lengthEdit = useEditorStore((state) => state.lengthEdit);
  const selection = useSelection();

  if (lengthEdit) return <LengthEditSheet lengthEdit={lengthEdit} />;
  if (definition.Sheet) return <definition.Sheet {...toolProps} />;
  const elementEditor = selection && ELEMENT_EDITORS[selection.kind];
  return elementEditor && <elementEditor.Properties elementId={selection.id} floorId={toolProps.floorId} />;
}
