import { getItemSize } from '@atrio/engine';
import { addTestObject } from '@test/builders/objects';
import { buildRectangleProject, buildTwoRoomProject } from '@test/builders/projects';

import { isObjectHiddenInXray } from './xrayObjects';

const HALF_WALL_THICKNESS = 0.1;

function getWallOffset(catalogId: string) {
  return HALF_WALL_THICKNESS + getItemSize(catalogId).depth / 2;
}

function isLastObjectHidden(project) {
  return isObjectHiddenInXray(project, project.objects.at(-1));
}

function addToSouthWall(catalogId: string) {
  return addTestObject(buildTwoRoomProject(), catalogId, [5, getWallOffset(catalogId)], { rotation: 180 });
}

function addOutsideSouthWall(catalogId: string) {
  return addTestObject(buildTwoRoomProject(), catalogId, [5, -getWallOffset(catalogId)]);
}

describe('isObjectHiddenInXray', () => {
  it('hides curtains on the inside of a facade', () => {
    expect(isLastObjectHidden(addToSouthWall('curtains'))).toBe(true);
  });

  it('hides an awning on the outside of a facade', () => {
    expect(isLastObjectHidden(addOutsideSouthWall('awning-striped'))).toBe(true);
  });

  it('hides a television on a stand that hangs on a facade', () => {
    const project = addToSouthWall('tv-stand-floating');
    const [{ x, y }] = project.objects;

    expect(isLastObjectHidden(addTestObject(project, 'tv', [x, y]))).toBe(true);
  });

  it('keeps a picture on a partition, next to a facade', () => {
    const position = [3 + getWallOffset('picture-botanical'), 0.35];
    const project = addTestObject(buildTwoRoomProject(), 'picture-botanical', position, { rotation: 90 });

    expect(isLastObjectHidden(project)).toBe(false);
  });

  it('keeps a bed that stands against a facade', () => {
    expect(isLastObjectHidden(addToSouthWall('bed-double'))).toBe(false);
  });

  it('keeps a balcony', () => {
    expect(isLastObjectHidden(addOutsideSouthWall('balcony-iron'))).toBe(false);
  });

  it.each([
    { cover: 'a ceiling', floorCount: 1, expected: true },
    { cover: 'a slab', floorCount: 2, expected: false },
  ])('returns $expected for a pendant lamp under $cover', ({ floorCount, expected }) => {
    const project = addTestObject(buildRectangleProject({ floorCount }), 'pendant-dome', [2, 1.5]);

    expect(isLastObjectHidden(project)).toBe(expected);
  });
});
