import { getPresentedFloors } from '@atrio/drawing';
import {
  findMinimum,
  type Floor,
  getRegionArea,
  getRoomUsages,
  groupItems,
  isUsableIndoorRoom,
  type Project,
  type Room,
} from '@atrio/engine';
import { CameraRig, getRoomViewpoint, type ProjectScene, type Viewpoint } from '@atrio/scene';

/** A camera that a brochure takes a picture from. */
export interface BrochureView {
  /** Unique in a project. */
  key: string;
  title: string;
  getViewpoint(scene: ProjectScene, aspect: number): Viewpoint;
}

const MAX_ROOM_VIEW_COUNT = 6;
/** The usages that get a picture, in order. `undefined` is a room whose name states none. */
const PICTURED_USAGES = ['livingRoom', 'kitchen', 'diningRoom', 'bedroom', 'bathroom', 'office', undefined];

/** Returns the presented floor that is nearest to the ground. Of two, it is the upper one. */
export function getMainFloor(project: Project): Floor {
  const floors = [...getPresentedFloors(project)].reverse();
  return findMinimum(floors, ({ index }) => Math.abs(index)) ?? floors[0];
}

/** Returns the largest room of each usage, then the second largest of each, and so on. */
function selectPicturedRooms(project: Project): Room[] {
  const rooms = project.rooms.filter(isUsableIndoorRoom).sort((a, b) => getRegionArea(b) - getRegionArea(a));
  const roomsByUsage = groupItems(rooms, (room): string | undefined => getRoomUsages(room)[0]);
  return PICTURED_USAGES.flatMap((usage) =>
    (roomsByUsage.get(usage) ?? []).map((room, rank) => ({ room, rank })),
  )
    .sort((a, b) => a.rank - b.rank)
    .slice(0, MAX_ROOM_VIEW_COUNT)
    .map(({ room }) => room);
}

/** Returns the views of a brochure. The first is its cover: the exterior, or an apartment from above. */
export function getBrochureViews(project: Project, getRoomName: (room: Room) => string): BrochureView[] {
  const cover: BrochureView = {
    key: 'cover',
    title: project.name,
    getViewpoint(scene, aspect) {
      const rig = new CameraRig(scene, aspect);
      rig.frameFloor(project.isPartOfBuilding ? getMainFloor(project).id : null);
      return rig.getViewpoint();
    },
  };
  const roomViews = selectPicturedRooms(project).map((room): BrochureView => ({
    key: `room ${room.id}`,
    title: getRoomName(room),
    getViewpoint: ({ contents }, aspect) => getRoomViewpoint(contents, room, 'inside', aspect),
  }));
  return [cover, ...roomViews];
}
