import {
  type ModelDefinition,
  type ModelFamily,
  TRAITS,
} from '../../packages/asset-generator/src/models/kit';
import { buildItem } from '../../packages/asset-generator/src/models/pipeline/buildItem';

const NAME = { en: 'Test item', es: 'Objeto de prueba' };

/** Returns the source of the only variant of a family that has `familyOverrides`. */
export function createTestSource(
  fields: Partial<ModelDefinition> & Pick<ModelDefinition, 'build'>,
  familyOverrides: Partial<ModelFamily> = {},
) {
  const definition = { id: 'test-item', name: NAME, price: 1, ...fields };
  const family: ModelFamily = {
    kind: 'test',
    category: 'living',
    traits: TRAITS.solidObject,
    name: NAME,
    variants: [definition],
    ...familyOverrides,
  };
  return { section: { id: 'test-section', name: NAME, families: [family] }, family, definition };
}

export function buildTestItem(build: ModelDefinition['build'], familyOverrides: Partial<ModelFamily> = {}) {
  return buildItem(createTestSource({ build }, familyOverrides));
}
