import fc from 'fast-check';

import { outlinedHomeWithSketch, roomByRoomHomeWithSketch } from '@test/arbitraries/measuredHomes';
import { getLockedLengths, getNamedRoom, typeLength, typeLengths } from '@test/builders/lockedLengths';
import { unwrapProject } from '@test/builders/projects';

import { getDirection, getDistance, subtractVectors } from '../../foundation/math/vector';
import { getRoomEdges } from '../../geometry/rooms/roomEdges';
import { updateWall } from '../walls/wallCommands';
import { releaseLengthLocks } from './setRoomEdgeLength';

const RUN_COUNT = 20;

const sortKeys = fc.array(fc.noBias(fc.nat()), { minLength: 40, maxLength: 40 });

/** Returns the edges of a room in `project`, in the order of the edges of that room in `home`. */
function getMatchingEdges(project, home, roomName) {
  const [edges, homeEdges] = [project, home].map((plan) => getRoomEdges(plan, getNamedRoom(plan, roomName)));
  const haveSameDirection = (a, b) =>
    getDistance(getDirection(a.start, a.end), getDirection(b.start, b.end)) < 0.01;
  return edges
    .map((_, shift) => [...edges.slice(shift), ...edges.slice(0, shift)])
    .find((shifted) => shifted.every((edge, index) => haveSameDirection(edge, homeEdges[index])));
}

/** Types the first `count` inside lengths of `home` into `sketch`, in the order of `keys`. */
function typeTapeFigures({ home, sketch }, keys, count = Infinity) {
  return home.rooms
    .flatMap((room) => getRoomEdges(home, room).map((edge) => ({ ...edge, roomName: room.name })))
    .map((figure, index) => ({ ...figure, key: keys[index] }))
    .sort((a, b) => a.key - b.key)
    .slice(0, count)
    .reduce(
      (project, { roomName, index, length }) =>
        typeLengths(project, [roomName, getMatchingEdges(project, home, roomName)[index].index, length]),
      sketch,
    );
}

/** Returns the largest distance between the corners of `project` and of `home`, apart from a translation. */
function getDeviation(project, home) {
  const offsets = home.rooms.flatMap(({ name, polygon }) =>
    getMatchingEdges(project, home, name).map(({ start }, index) => subtractVectors(start, polygon[index])),
  );
  return Math.max(...offsets.map((offset) => getDistance(offset, offsets[0])));
}

function getAllLockedLengths(project) {
  return project.rooms.flatMap(({ name }) => getLockedLengths(project, name)).sort((a, b) => a - b);
}

describe('locked lengths in irregular homes', () => {
  it.each([
    ['an outline with partitions', outlinedHomeWithSketch],
    ['rooms drawn one by one', roomByRoomHomeWithSketch],
  ])('turn a sketch of %s into the exact home, in any order', (_, homeWithSketch) => {
    const property = fc.property(homeWithSketch, sortKeys, (plans, keys) => {
      expect(getDeviation(typeTapeFigures(plans, keys), plans.home)).toBeLessThan(0.001);
    });
    fc.assert(property, { seed: 1, numRuns: RUN_COUNT, endOnFailure: true });
  });

  it('hold through a change of thickness, once the locks that it reports are released', () => {
    const property = fc.property(outlinedHomeWithSketch, sortKeys, fc.nat(13), (plans, keys, wallIndex) => {
      const typed = typeTapeFigures(plans, keys, 10);
      const thickenWall = (project) => updateWall(project, typed.walls[wallIndex].id, { thickness: 0.25 });
      const released = unwrapProject(releaseLengthLocks(typed, thickenWall(typed).error?.conflicts ?? []));

      expect(getAllLockedLengths(unwrapProject(thickenWall(released)))).toEqual(
        getAllLockedLengths(released).map((length) => expect.closeTo(length, 3)),
      );
    });
    fc.assert(property, { seed: 2, numRuns: RUN_COUNT, endOnFailure: true });
  });

  it('accept a contradicting length, once the locks that it reports are released', () => {
    const property = fc.property(outlinedHomeWithSketch, sortKeys, fc.nat(6), (plans, keys, roomIndex) => {
      const typed = typeTapeFigures(plans, keys);
      const room = typed.rooms[roomIndex];
      const figure = [room.name, 0, getRoomEdges(typed, room)[0].length + 0.05];
      const released = unwrapProject(
        releaseLengthLocks(typed, typeLength(typed, figure).error?.conflicts ?? []),
      );

      expect(typeLength(released, figure).ok).toBe(true);
    });
    fc.assert(property, { seed: 3, numRuns: RUN_COUNT, endOnFailure: true });
  });
});
