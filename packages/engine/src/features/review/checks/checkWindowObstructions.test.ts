import { buildRectangleProject, buildTwoRoomProject, buildWall, buildWindow } from '@test/builders/projects';
import { appendWalls, fixFirstIssue, getIssues } from '@test/builders/reviewCases';
import { addOneTapRoof, buildWingedHouse } from '@test/builders/sites';

describe('a wall at a window', () => {
  const dividedWindowPlan = { ...buildTwoRoomProject(), openings: [buildWindow({ offset: 2.5 })] };

  it('is reported if it ends in the window', () => {
    expect(getIssues(dividedWindowPlan, 'blockedWindow')).toMatchObject([
      { elementId: 'window', relatedElementId: 'wall-4' },
    ]);
  });

  it('is fixed by sliding the window aside', () => {
    expect(fixFirstIssue(dividedWindowPlan, 'blockedWindow').openings).toMatchObject([
      { offset: expect.closeTo(3.1), width: 1.2 },
    ]);
  });

  it.each([
    ['at the jamb', buildWall([0.9, 0], [0.9, 2])],
    ['below the sill', buildWall([1.6, 0], [1.6, 2], { height: 0.9 })],
  ])('is accepted %s', (_, wall) => {
    const project = { ...appendWalls(buildRectangleProject(), wall), openings: [buildWindow()] };
    expect(getIssues(project, 'blockedWindow')).toEqual([]);
  });
});

describe('the roof of a wing', () => {
  const openings = [1.6, 3.2].map((offset) =>
    buildWindow({ id: `window-${offset}`, wallId: 'wall-8', offset }),
  );
  const house = { ...buildWingedHouse(), openings };

  it('is reported once if it crosses two upper windows', () => {
    const project = addOneTapRoof(house, { type: 'gable', direction: 90 });
    expect(getIssues(project, 'roofAcrossWindow')).toMatchObject([{ elementId: project.roofs[0].id }]);
  });

  it('is accepted below the sills', () => {
    expect(getIssues(addOneTapRoof(house, { type: 'flat' }), 'roofAcrossWindow')).toEqual([]);
  });
});
