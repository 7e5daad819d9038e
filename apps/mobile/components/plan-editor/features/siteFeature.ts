import type { EditorFeature } from './editorFeature';

export const siteFeature: EditorFeature = {};
