import { createTestSource } from '@test/catalog/buildTestItem';
import { addBox, FINISHES } from '../kit';
import { buildItem } from './buildItem';
import { buildThumbnailSubject } from './thumbnailSubject';

const source = createTestSource({
  build: (model) => addBox(model, { size: [1, 1, 1], material: FINISHES.red }),
  thumbnail: {
    addContext: (model) => addBox(model, { size: [1, 1, 2], position: [0, 0, -2], material: FINISHES.red }),
  },
});

describe('the context of a thumbnail', () => {
  it('is not part of the model', () => {
    expect(buildItem(source).item.footprint.h).toBe(1);
  });

  it('is part of the subject', () => {
    expect(buildThumbnailSubject(source).item.footprint.h).toBe(3);
  });

  it('loses its finish, while the item keeps its own', () => {
    const { parts } = buildThumbnailSubject(source);

    expect(parts.map(({ finish }) => finish === FINISHES.red)).toEqual([true, false]);
  });
});
