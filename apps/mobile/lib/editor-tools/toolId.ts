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

/**
 * `trace` is activated from the floor's sheet and the empty floor, `kitchenRun` from the catalog, and `multiSelect` by
 * selecting several elements.
 */
export type ToolId = ToolbarToolId | 'trace' | 'kitchenRun' | 'multiSelect';

/** The button that the tool bar highlights for a tool that has none. */
export const PARENT_TOOL_IDS: Partial<Record<ToolId, ToolbarToolId>> = {
  multiSelect: 'select',
  kitchenRun: 'object',
};
