import { createModel } from '../../../kit';
import { countTriangles, getModelBounds } from '../../../pipeline/partGeometry';
import { shadeTrees } from './shadeTrees';

describe.each(shadeTrees.variants)('$id', ({ id, build }) => {
  const model = createModel(id);
  beforeAll(() => {
    build(model);
  });

  it('has branches that span most of its crown when the leaves are hidden', () => {
    const branches = getModelBounds(model.parts.filter((part) => part.finish.material !== 'deciduous'));
    const crown = getModelBounds(model.parts);
    expect(branches.max.x - branches.min.x).toBeGreaterThan(0.75 * (crown.max.x - crown.min.x));
  });

  it('has at most 4,500 triangles', () => {
    expect(countTriangles(model.parts)).toBeLessThanOrEqual(4500);
  });
});
