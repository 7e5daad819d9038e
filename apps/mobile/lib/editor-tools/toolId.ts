/** The tools of the tool bar, in display order. */
export const TOOLBAR_TOOL_IDS = [
  'select',
  'wall',
  'room',
  'door',
  'window',
  'object',
  'measure',
  'stair',
  'roof',
  'terrain',
  'parallelWall',
  'ramp',
  'elevator',
] as const;
export type ToolbarToolId = (typeof TOOLBAR_TOOL_IDS)[number];

/** `trace` is activated from the floor's sheet and the empty floor, `multiSelect` by selecting several elements. */
export type ToolId = ToolbarToolId | 'trace' | 'multiSelect';
