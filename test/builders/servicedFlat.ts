import { addRoomTemplate, DEFAULT_WAINSCOT, type Point, type Project, updateRoom } from '@atrio/engine';

import { buildFittedKitchen } from './kitchens';
import { addTestObject } from './objects';
import { buildRectangleOutline } from './outlines';
import { GROUND_FLOOR_ID, unwrapProject } from './projects';

const INSTALLATION: [catalogId: string, position: Point, rotation: number][] = [
  ['socket-double', [0.11, 1], 90],
  ['socket-double', [3, 0.11], 180],
  ['switch-single', [2, 0.11], 180],
  ['pendant-dome', [2, 1.6], 0],
  ['floor-lamp', [0.6, 2], 0],
];

/** Returns a fitted kitchen with two double sockets, a switch and lamps, beside a bathroom that is tiled to 1.2 m. */
export function buildServicedFlat(): Project {
  const outline = buildRectangleOutline(4.4, 0, 6.8, 3.8);
  const flat = unwrapProject(
    addRoomTemplate(buildFittedKitchen(), {
      name: 'Bathroom',
      roomType: 'bathroom',
      floorId: GROUND_FLOOR_ID,
      outline,
    }),
  );
  const finishedFlat = flat.rooms.reduce((project, { id, name }) => {
    const changes =
      name === 'Bathroom' ? { wallPaintId: 'paint-sage', wainscot: DEFAULT_WAINSCOT } : { name: 'Kitchen' };
    return unwrapProject(updateRoom(project, id, changes));
  }, flat);
  return INSTALLATION.reduce(
    (project, [catalogId, position, rotation]) => addTestObject(project, catalogId, position, { rotation }),
    finishedFlat,
  );
}
