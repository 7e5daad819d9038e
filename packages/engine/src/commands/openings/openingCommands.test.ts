import {
  buildDoor,
  buildRectangleProject,
  buildWall,
  buildWindow,
  unwrapProject,
} from '@test/builders/projects';

import { computeNetWallArea } from '../../geometry/openings/openingQueries';
import { duplicateElements } from '../elements/elementCommands';
import { addOpening, setOpeningStyle, updateOpening } from './openingCommands';

const project = { ...buildRectangleProject(), openings: [buildDoor({ offset: 1 })] };
const FIT_ERROR = { error: { code: 'openingDoesNotFit' } };

describe('addOpening', () => {
  it('uses the default size of the style', () => {
    const { openings } = unwrapProject(
      addOpening(project, { wallId: 'wall-2', kind: 'door', styleId: 'door-double', offset: 1 }),
    );
    expect(openings[1]).toMatchObject({ width: 1.5, height: 2.1, sill: 0 });
  });

  it('rejects an opening that overlaps another', () => {
    expect(addOpening(project, buildWindow({ offset: 1.5 }))).toMatchObject(FIT_ERROR);
  });

  it('accepts a window above a door', () => {
    expect(addOpening(project, buildWindow({ sill: 2.1, height: 0.4 })).ok).toBe(true);
  });
});

describe('updateOpening', () => {
  it('accepts an opening that ends exactly at the end of the wall', () => {
    expect(updateOpening(project, 'door', { offset: 3.1 }).ok).toBe(true);
  });

  it('rejects an opening when offset + width exceeds the wall length', () => {
    expect(updateOpening(project, 'door', { width: 3.001 })).toMatchObject(FIT_ERROR);
  });

  it('rejects an opening when sill + height exceeds the wall height', () => {
    expect(updateOpening(project, 'door', { sill: 0.7 })).toMatchObject(FIT_ERROR);
  });

  it('changes the swing of an imported opening that does not fit', () => {
    expect(
      updateOpening({ ...project, openings: [buildDoor({ width: 9 })] }, 'door', { swingSide: 'right' }).ok,
    ).toBe(true);
  });
});

describe('setOpeningStyle', () => {
  it('applies the default size of the style around the same center', () => {
    expect(unwrapProject(setOpeningStyle(project, 'door', 'door-double')).openings).toMatchObject([
      { offset: 0.7, width: 1.5 },
    ]);
  });

  it('keeps a size that the user set', () => {
    const resized = unwrapProject(updateOpening(project, 'door', { width: 1.1 }));
    expect(unwrapProject(setOpeningStyle(resized, 'door', 'door-double')).openings).toMatchObject([
      { offset: 1, width: 1.1 },
    ]);
  });
});

describe('duplicateOpening', () => {
  it('adds the copy beside the original', () => {
    expect(
      unwrapProject(duplicateElements(project, [{ kind: 'opening', id: project.openings[0].id }])).openings[1]
        .offset,
    ).toBe(2.2);
  });

  it('rejects a copy that has no space', () => {
    const door = buildDoor({ width: 2.5 });
    expect(
      duplicateElements({ ...project, openings: [door] }, [{ kind: 'opening', id: door.id }]),
    ).toMatchObject(FIT_ERROR);
  });
});

describe('computeNetWallArea', () => {
  const wall = buildWall([0, 0], [4, 0], { height: 2.5 });

  it('gives 8.11 m² for a 4 × 2.5 m wall with a 0.9 × 2.1 m door', () => {
    expect(computeNetWallArea(wall, [buildDoor()])).toBeCloseTo(8.11, 9);
  });

  it('subtracts only the part of an opening that is inside the wall', () => {
    expect(computeNetWallArea(wall, [buildWindow({ offset: 3.5 })])).toBeCloseTo(9.4, 9);
  });
});
