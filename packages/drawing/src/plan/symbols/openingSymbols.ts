import type { Project } from '@atrio/engine';

import type { Primitive } from '../../primitives/primitive';
import type { SymbolOptions } from '../planOptions';

export function drawOpenings(_project: Project, _floorId: string, _options: SymbolOptions): Primitive[] {
  return [];
}
