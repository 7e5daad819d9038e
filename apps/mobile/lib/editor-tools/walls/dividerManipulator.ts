import type { ElementManipulator } from '../elementHandle';

export const dividerManipulator: ElementManipulator = {
  getHandles: null,
  getHighlight: null,
  getLabels: null,
  getMoveResult: null,
};
