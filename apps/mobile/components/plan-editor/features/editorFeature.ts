import type { ElementKind } from '@atrio/engine';
import type { ComponentType, ReactNode } from 'react';

import type { EditorTool } from '@/lib/editor-tools/editorTool';
import type { ElementManipulator } from '@/lib/editor-tools/elementHandle';
import type { ToolId } from '@/lib/editor-tools/toolId';

export interface FloorProps {
  floorId: string;
}

export interface ToolOptionsProps<Options> extends FloorProps {
  options: Options;
  onOptionsChange(options: Options): void;
}

export interface ToolDefinition<Options = unknown> {
  tool: EditorTool<unknown, Options>;
  /** Ground around the building that the canvas zooms out to show with `OptionsBar`, in meters. */
  groundMargin?: number;
  /** A compact panel above the tool bar, shown while the tool is active. */
  OptionsBar?(props: ToolOptionsProps<Options>): ReactNode;
  /** A sheet or dialog over the whole screen, mounted while the tool is active. */
  Sheet?(props: ToolOptionsProps<Options>): ReactNode;
}

export interface ElementPropertiesProps extends FloorProps {
  elementId: string;
}

export interface ElementEditor extends ElementManipulator {
  /** Renders an `ElementSheet` with the element's fields. */
  Properties: ComponentType<ElementPropertiesProps>;
}

/** Everything that one subject, such as stairs or roofs, adds to the plan editor. */
export interface EditorFeature {
  tools?: Partial<Record<ToolId, ToolDefinition>>;
  elementEditors?: Partial<Record<ElementKind, ElementEditor>>;
  /** An additional way to start, offered on a floor without elements. */
  EmptyFloorAction?: ComponentType<FloorProps>;
  /** Additional rows in the floor's sheet. */
  FloorSheetSection?: ComponentType<FloorProps & { onClose: () => void }>;
}
