import type { ExportFormat } from './exportOptions';

export const AUDIENCES = ['builder', 'agent', 'family', 'modeler'] as const;
export type Audience = (typeof AUDIENCES)[number];

/** The formats that suit each audience. The first is its default. */
export const AUDIENCE_FORMATS: Record<Audience, ExportFormat[]> = {
  builder: ['pdf', 'dxf'],
  agent: ['png', 'brochure'],
  family: ['brochure', 'png', 'json'],
  modeler: ['glb', 'obj', 'stl'],
};
