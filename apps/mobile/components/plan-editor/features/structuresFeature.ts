import type { EditorFeature } from './editorFeature';

export const structuresFeature: EditorFeature = {};
