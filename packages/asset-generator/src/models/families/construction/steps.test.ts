import { createModel, FINISHES } from '../../kit';
import { addSteps } from './steps';

describe('addSteps', () => {
  it('divides height into equal walkable risers of at most 0.19 m', () => {
    const model = createModel('steps');
    addSteps(model, { width: 1, height: 0.6, material: FINISHES.concrete });
    const expectedHeights = [0.6, 0.45, 0.3, 0.15].map((height) => expect.closeTo(height));
    expect(model.walkableSurfaces.map((surface) => surface.height)).toEqual(expectedHeights);
  });
});
