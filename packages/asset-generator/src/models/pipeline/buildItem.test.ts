import { buildTestItem, createTestSource } from '@test/catalog/buildTestItem';
import { addBox, createRectangle, FINISHES, setGroundCut, setLightPosition, TRAITS } from '../kit';
import { buildItem } from './buildItem';
import { getModelBounds } from './partGeometry';

function addOffsetBox(model) {
  addBox(model, { size: [2, 1, 0.5], position: [5, 3, -0.25], material: FINISHES.oak });
}

describe('buildItem', () => {
  it('measures the footprint from the geometry', () => {
    expect(buildTestItem(addOffsetBox).item.footprint).toEqual({ w: 2, d: 1, h: 0.5 });
  });

  it('scales the geometry to the footprint of the definition', () => {
    const { parts } = buildItem(createTestSource({ build: addOffsetBox, footprint: { w: 4, d: 1, h: 2 } }));

    expect(getModelBounds(parts).max.toArray()).toEqual([2, 0.5, 2]);
  });

  it('moves the origin to the center of the base', () => {
    expect(getModelBounds(buildTestItem(addOffsetBox).parts).min.toArray()).toEqual([-1, -0.5, 0]);
  });

  it('moves the light position with the geometry', () => {
    const { item } = buildTestItem((model) => {
      addOffsetBox(model);
      setLightPosition(model, [5.5, 3, 0]);
    });

    expect(item.lightPosition).toEqual([0.5, 0, 0.25]);
  });

  it('keeps an item with a ground cut below z = 0', () => {
    const { parts } = buildTestItem((model) => {
      addOffsetBox(model);
      setGroundCut(model, { outline: createRectangle({ size: [2, 1], center: [5, 3] }), depth: 0.25 });
    });

    expect(getModelBounds(parts).min.z).toBe(-0.25);
  });

  it('overrides the traits of the family with those of the variant', () => {
    const source = createTestSource(
      { build: addOffsetBox, traits: { obstacle: 'stem' } },
      { traits: TRAITS.tree },
    );

    expect(buildItem(source).item.traits).toEqual({ ...TRAITS.tree, obstacle: 'stem' });
  });

  it('snaps a wall-mounted item to walls by default', () => {
    expect(buildTestItem(addOffsetBox, { mounting: { type: 'wall', elevation: 1 } }).item.snapsToWall).toBe(
      true,
    );
  });
});
