import type { ElementKind } from '@atrio/engine';

import { createSelectTool } from '@/lib/editor-tools/select/selectTool';
import type { ToolId } from '@/lib/editor-tools/toolId';

import { buildingFeature } from './buildingFeature';
import type { EditorFeature, ElementEditor, ToolDefinition } from './editorFeature';
import { objectsFeature } from './objectsFeature';
import { siteFeature } from './siteFeature';
import { structuresFeature } from './structuresFeature';
import { traceFeature } from './traceFeature';

export const EDITOR_FEATURES: EditorFeature[] = [
  buildingFeature,
  structuresFeature,
  siteFeature,
  objectsFeature,
  traceFeature,
];

export function findElementEditor(kind: ElementKind): ElementEditor | undefined {
  return EDITOR_FEATURES.map((feature) => feature.elementEditors?.[kind]).find(Boolean);
}

const SELECT_TOOL_DEFINITION: ToolDefinition = { tool: createSelectTool(findElementEditor) };

export function getToolDefinition(toolId: ToolId): ToolDefinition {
  return EDITOR_FEATURES.map((feature) => feature.tools?.[toolId]).find(Boolean) ?? SELECT_TOOL_DEFINITION;
}
