import { catalogItems } from './catalogItems';
import { getPlanSymbol } from './planSymbols';

describe('getPlanSymbol', () => {
  it('has a silhouette for every item', () => {
    expect(catalogItems.filter(({ id }) => !getPlanSymbol(id)?.regions.length)).toEqual([]);
  });

  it('keeps every symbol within its footprint', () => {
    const oversizedItems = catalogItems.filter(({ id, footprint: { w, d } }) => {
      const { regions, detailLines } = getPlanSymbol(id);
      const points = [...regions.map((region) => region.polygon), ...detailLines].flat();
      const tolerance = 0.02 * Math.max(w, d);
      return points.some(([x, y]) => Math.abs(x) > w / 2 + tolerance || Math.abs(y) > d / 2 + tolerance);
    });

    expect(oversizedItems.map((item) => item.id)).toEqual([]);
  });

  it('returns coordinates in meters', () => {
    const [{ polygon }] = getPlanSymbol('dining-table').regions;

    expect(polygon).toContainEqual([0.8, -0.45]);
  });

  it('returns the same object on every call', () => {
    expect(getPlanSymbol('bed-double')).toBe(getPlanSymbol('bed-double'));
  });

  it.each(['unknown', '__proto__'])('returns undefined for "%s"', (id) => {
    expect(getPlanSymbol(id)).toBeUndefined();
  });
});
