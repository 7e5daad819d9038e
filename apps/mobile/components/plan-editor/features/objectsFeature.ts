import { objectManipulator } from '@/lib/editor-tools/objects/objectManipulator';
import { objectTool } from '@/lib/editor-tools/objects/objectTool';

import { ObjectProperties } from '../objects/ObjectProperties';
import { ObjectToolSheet } from '../objects/ObjectToolSheet';
import type { EditorFeature } from './editorFeature';

export const objectsFeature: EditorFeature = {
  tools: { object: { tool: objectTool, Sheet: ObjectToolSheet } },
  elementEditors: { object: { ...objectManipulator, Properties: ObjectProperties } },
};
