import type { ModelDefinition, ModelFamily } from '../../packages/asset-generator/src/models/kit';
import { buildItem } from '../../packages/asset-generator/src/models/pipeline/buildItem';

const NAME = { en: 'Test item', es: 'Objeto de prueba' };

/** Builds the only variant of a family that has `familyOverrides`. */
export function buildTestItem(build: ModelDefinition['build'], familyOverrides: Partial<ModelFamily> = {}) {
  const definition = { id: 'test-item', name: NAME, price: 1, build };
  const family: ModelFamily = {
    kind: 'test',
    category: 'living',
    name: NAME,
    variants: [definition],
    ...familyOverrides,
  };
  return buildItem({ section: { id: 'test-section', name: NAME, families: [family] }, family, definition });
}
