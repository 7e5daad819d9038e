import { buildOpenPlan, getRoomAt, WEST_POINT } from '@test/builders/openPlans';

import { createRoomShell } from './roomShell';

describe('the shell of a room with a divider', () => {
  const project = buildOpenPlan();
  const shell = createRoomShell(project, getRoomAt(project, WEST_POINT));

  it('has sides along its walls only', () => {
    expect(shell.sides.map(({ length }) => length)).toEqual(
      [2.9, 2.9, 5.8].map((length) => expect.closeTo(length)),
    );
  });

  it('has an entrance at the middle of the divider', () => {
    expect(shell.entrances).toMatchObject([{ x: 2.625, y: expect.closeTo(3), width: 0.9 }]);
  });
});
