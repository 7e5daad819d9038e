/** The tools of the tool bar, in display order. */
export const TOOLBAR_TOOL_IDS = [
  'select',
  'wall',
  'parallelWall',
  'room',
  'door',
  'window',
  'stair',
  'ramp',
  'elevator',
  'roof',
  'terrain',
  'object',
  'measure',
] as const;
export type ToolbarToolId = (typeof TOOLBAR_TOOL_IDS)[number];

/** `trace` is activated from the floor's sheet and the empty floor. */
export type ToolId = ToolbarToolId | 'trace';
