import { buildApartment } from '@test/builders/apartments';
import { buildRectangleProject } from '@test/builders/projects';

import { computeBom, getReviewCoverage, getTerrainSolid, type Project, reviewProject } from '../../index';

function setElevation(project: Project, elevation: number): Project {
  return { ...project, floors: project.floors.map((floor) => ({ ...floor, elevation })) };
}

function getQuantity(project: Project, itemId: string) {
  return computeBom(project).find((line) => line.itemId === itemId)?.quantity;
}

describe('a part of a building', () => {
  it('has no ground', () => {
    expect(getTerrainSolid(buildApartment()).faces).toEqual([]);
  });

  it('has paint on the inside of its walls only', () => {
    expect(getQuantity(buildApartment(buildRectangleProject()), 'paint-white')).toBeCloseTo((14 * 2.7) / 5);
  });

  it('prices a finish that the user gave to an outer face', () => {
    const project = buildApartment(buildRectangleProject());
    const walls = project.walls.with(0, { ...project.walls[0], rightFinishId: 'paint-sage' });

    expect(getQuantity({ ...project, walls }, 'paint-sage')).toBeCloseTo((4 * 2.7) / 5);
  });

  it.each(['foundations', 'ground-slab'])('has no %s', (itemId) => {
    expect(getQuantity(buildApartment(), itemId)).toBeUndefined();
  });

  it('has no earthworks below the street', () => {
    expect(getQuantity(setElevation(buildApartment(), -3), 'earthwork-cut')).toBeUndefined();
  });

  it.each([-3, 9])('passes Review with its entrance at an elevation of %d m', (elevation) => {
    expect(reviewProject({ ...setElevation(buildApartment(), elevation), objects: [] })).toEqual([]);
  });

  it('is asked for no roof', () => {
    expect(getReviewCoverage(buildApartment()).skipsRoofs).toBe(false);
  });
});
