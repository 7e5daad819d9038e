import type { ItemTraits } from '@atrio/catalog';
import type { ModelSection } from '../families/modelSection';
import type { ModelDefinition, ModelFamily } from '../kit';

export interface ItemSource {
  section: ModelSection;
  family: ModelFamily;
  definition: ModelDefinition;
}

export function listItemSources(sections: ModelSection[]): ItemSource[] {
  return sections.flatMap((section) =>
    section.families.flatMap((family) =>
      family.variants.map((definition) => ({ section, family, definition })),
    ),
  );
}

export function getItemTraits({ family, definition }: ItemSource): ItemTraits {
  return { ...family.traits, ...definition.traits };
}

function matchesFilter({ section, family, definition }: ItemSource, filter: string): boolean {
  return [family.category, section.id, family.kind, definition.id].includes(filter);
}

/** Returns the sources whose category, section id, kind or item id is one of `filters`. */
export function filterItemSources(sources: ItemSource[], filters: string[]): ItemSource[] {
  const unknownFilters = filters.filter((filter) => !sources.some((source) => matchesFilter(source, filter)));
  if (filters.length === 0 || unknownFilters.length > 0)
    throw new Error(
      `filters must be categories, section ids, kinds or item ids; received [${unknownFilters.join(', ')}]`,
    );
  return sources.filter((source) => filters.some((filter) => matchesFilter(source, filter)));
}
