import { addBox, addWalkableSurface, createModel, FINISHES, setLightPosition, withTransform } from '.';

function buildOakColors(seed) {
  const model = createModel(seed);
  addBox(model, { size: [1, 1, 1], material: FINISHES.oak });
  return model.parts[0].colors;
}

describe('createModel', () => {
  it('repeats the color variation for the same seed', () => {
    expect(buildOakColors('bench')).toEqual(buildOakColors('bench'));
  });

  it('changes the color variation with the seed', () => {
    expect(buildOakColors('bench')).not.toEqual(buildOakColors('table'));
  });
});

describe('withTransform', () => {
  it('applies the inner transform before the outer one', () => {
    const model = createModel('lamp');
    withTransform(model, { rotation: [0, 0, 90] }, () =>
      withTransform(model, { position: [2, 0, 1] }, () => setLightPosition(model, [0, 0, 0])),
    );
    expect(model.lightPosition).toEqual([expect.closeTo(0), expect.closeTo(2), expect.closeTo(1)]);
  });

  it('restores the previous transform', () => {
    const model = createModel('lamp');
    withTransform(model, { position: [2, 0, 1] }, () => {});
    setLightPosition(model, [0, 0, 3]);
    expect(model.lightPosition).toEqual([0, 0, 3]);
  });

  it('moves walkable surfaces with the geometry', () => {
    const model = createModel('deck');
    withTransform(model, { position: [10, 20, 1] }, () =>
      addWalkableSurface(model, {
        outline: [
          [0, 0],
          [1, 0],
          [0, 1],
        ],
        height: 0.5,
      }),
    );
    expect(model.walkableSurfaces).toEqual([
      {
        outline: [
          [10, 20],
          [11, 20],
          [10, 21],
        ],
        height: 1.5,
      },
    ]);
  });
});
