import {
  DEFAULT_WALL_MATERIAL_ID,
  DEFAULT_WALL_THICKNESS,
  type BuildingSystem,
  type Wall,
} from '../../model/schemas/wallSchema';

/** The material and thickness that a wall gets with each system. A framed wall's material is its infill. */
export const BUILDING_SYSTEM_DEFAULTS: Record<BuildingSystem, Pick<Wall, 'materialId' | 'thickness'>> = {
  conventional: { materialId: DEFAULT_WALL_MATERIAL_ID, thickness: DEFAULT_WALL_THICKNESS },
  log: { materialId: 'pine-log', thickness: 0.24 },
  timberFrame: { materialId: 'lime-plaster', thickness: DEFAULT_WALL_THICKNESS },
  postBeam: { materialId: 'pine-boards', thickness: DEFAULT_WALL_THICKNESS },
  adobe: { materialId: 'adobe-plaster', thickness: 0.4 },
  rammedEarth: { materialId: 'rammed-earth', thickness: 0.4 },
  quincha: { materialId: 'adobe-plaster', thickness: 0.16 },
};
