import type { EditorFeature } from './editorFeature';

export const objectsFeature: EditorFeature = {};
