import type { EditorFeature } from './editorFeature';

export const traceFeature: EditorFeature = {};
