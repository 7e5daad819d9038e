import { UPPER_FLOOR_ID } from '@test/builders/projects';
import { buildHall, buildStair } from '@test/builders/structures';

import { intersectSegments } from '../../foundation/math/segment';
import { toPlanPoint } from '../../foundation/math/vector3';
import { getStairGeometry } from '../stairs/stairGeometry';
import { getRailings } from './floorRailings';

it.each(['straight', 'L', 'U'] as const)(
  'puts no guard across a %s stair that is stacked on another',
  (shape) => {
    const upperStair = buildStair({
      id: 'upper-stair',
      shape,
      floorId: UPPER_FLOOR_ID,
      toFloorId: 'floor-2',
    });
    const project = { ...buildHall(), stairs: [buildStair({ shape }), upperStair] };
    const path = getStairGeometry(project, upperStair).walkLine.map(toPlanPoint);
    const crossingRailings = getRailings(project, UPPER_FLOOR_ID).filter(({ start, end }) =>
      path
        .slice(1)
        .some((point, index) => intersectSegments(path[index], point, toPlanPoint(start), toPlanPoint(end))),
    );

    expect(crossingRailings).toEqual([]);
  },
);

it('puts no guard across the entry of a spiral stair that starts where the landing below ends', () => {
  const landingEnd = { x: 9.951, y: 10.232, rotation: 24 };
  const upperStair = buildStair({
    id: 'upper-stair',
    shape: 'spiral',
    floorId: UPPER_FLOOR_ID,
    toFloorId: 'floor-2',
    ...landingEnd,
  });
  const project = { ...buildHall(), stairs: [buildStair({ shape: 'spiral' }), upperStair] };
  const [entry, firstStep] = getStairGeometry(project, upperStair).walkLine.map(toPlanPoint);
  const crossingRailings = getRailings(project, UPPER_FLOOR_ID).filter(({ start, end }) =>
    intersectSegments(entry, firstStep, toPlanPoint(start), toPlanPoint(end)),
  );

  expect(crossingRailings).toEqual([]);
});
