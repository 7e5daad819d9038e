import { Color } from 'three';
import { createFinish, type Model, type ThumbnailOptions } from '../kit';
import { buildItem, type BuiltItem } from './buildItem';
import type { ItemSource } from './itemSources';

const CONTEXT_FINISH = createFinish('#DCE5F5');

export function getThumbnailOptions({ family, definition }: ItemSource): ThumbnailOptions {
  return { ...family.thumbnail, ...definition.thumbnail };
}

/** Builds the item together with the context of its thumbnail. */
export function buildThumbnailSubject(source: ItemSource): BuiltItem {
  const { addContext } = getThumbnailOptions(source);
  if (!addContext) return buildItem(source);

  const contextColor = new Color(CONTEXT_FINISH.color).toArray();
  const buildWithContext = (model: Model): void => {
    source.definition.build(model);
    const itemPartCount = model.parts.length;
    addContext(model);
    for (const part of model.parts.slice(itemPartCount)) {
      part.finish = CONTEXT_FINISH;
      part.colors = part.colors.map((_, index) => contextColor[index % 3]);
    }
  };
  return buildItem({
    ...source,
    definition: { ...source.definition, footprint: undefined, build: buildWithContext },
  });
}
