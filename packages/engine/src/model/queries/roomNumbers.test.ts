import { addDividerPath, buildOpenPlan } from '@test/builders/openPlans';
import { GROUND_FLOOR_ID, unwrapProject } from '@test/builders/projects';

import { duplicateElements } from '../../commands/elements/elementCommands';
import { updateRoom } from '../../commands/rooms/roomCommands';
import { restoreDocument } from '../files/restoreDocument';

const project = addDividerPath(buildOpenPlan(), GROUND_FLOOR_ID, [7, 0], [7, 6]);

const getNumbers = ({ rooms }) => rooms.map((room) => room.number);
const changeRoom = (current, index, changes) =>
  unwrapProject(updateRoom(current, current.rooms[index].id, changes));

describe('room numbers', () => {
  it('count the rooms in the order of their creation', () => {
    expect(getNumbers(project)).toEqual([1, 2, 3]);
  });

  it('stay when another room gets a name', () => {
    expect(getNumbers(changeRoom(project, 0, { name: 'Lounge' })).slice(1)).toEqual([2, 3]);
  });

  it('count each type separately, without renumbering its earlier rooms', () => {
    const withBedroom = changeRoom(project, 2, { templateType: 'bedroom' });
    expect(getNumbers(changeRoom(withBedroom, 0, { templateType: 'bedroom' }))).toEqual([2, 2, 1]);
  });

  it('give a copy the next number', () => {
    const copied = unwrapProject(duplicateElements(project, [{ kind: 'room', id: project.rooms[0].id }]));
    expect(getNumbers(copied)).toEqual([1, 2, 3, 4]);
  });

  it('are added to a document without them', () => {
    const rooms = project.rooms.map((room) => ({ ...room, number: undefined }));
    expect(getNumbers(restoreDocument({ ...project, rooms }))).toEqual([1, 2, 3]);
  });
});
