import { FIXTURE_APPEARANCES } from '@atrio/catalog';
import {
  createPrism,
  findEntity,
  getFloor,
  getWallOpenings,
  isDeepEqual,
  memoizeByReference,
  type Opening,
  type Project,
  type Solid,
  type WallGeometry,
} from '@atrio/engine';
import { BufferGeometry, Mesh, MeshBasicMaterial } from 'three';

import { addSrgbOutput } from '../materials/shaderExtension';
import type { MeshPart } from '../meshes/meshPart';
import { buildSolidMeshes } from '../meshes/solidMeshBuilder';
import { getWallPiers } from '../meshes/wallPiers';
import { findObjectMount } from '../objects/objectMount';
import type { CameraPose } from './cameraPose';
import type { DisplayOptions } from './displayOptions';
import { getDroppedWalls } from './droppedWalls';
import { setHiddenElements } from './hiddenElements';

/** The height that remains of a dropped wall, in meters. */
const BASE_HEIGHT = 0.06;

interface CutawaySubject extends Pick<DisplayOptions, 'floorId' | 'section' | 'selection'> {
  project: Project;
  parts: MeshPart[];
}

const getMountedObjects = memoizeByReference((project: Project) =>
  project.objects.flatMap((object) => {
    const mount = findObjectMount(project, object);
    return mount ? [{ object, mount }] : [];
  }),
);

const getBaseSolid = memoizeByReference(
  (geometry: WallGeometry, openings: Opening[], elevation: number): Solid => ({
    elementId: geometry.wall.id,
    layer: 'walls',
    faces: getWallPiers(geometry, openings).flatMap((outline) =>
      createPrism({
        outline,
        bottom: elevation,
        top: elevation + BASE_HEIGHT,
        materialId: FIXTURE_APPEARANCES.wallCap.id,
      }),
    ),
  }),
);

/** Returns the id of the wall that holds the opening or object with `elementId`. */
function findHostWallId(project: Project, elementId: string): string | undefined {
  const object = findEntity(project, 'objects', elementId);
  const mount = object && findObjectMount(project, object);
  return mount?.type === 'wall' ? mount.wallId : findEntity(project, 'openings', elementId)?.wallId;
}

/** Returns the ids of the dropped walls and of everything that has lost its wall or ceiling. */
function getHiddenIds({ project, floorId, selection }: CutawaySubject, wallIds: string[]): Set<string> {
  const hiddenIds = new Set(wallIds);
  if (floorId === null) return hiddenIds;
  for (const { id, wallId } of project.openings) if (hiddenIds.has(wallId)) hiddenIds.add(id);
  for (const { object, mount } of getMountedObjects(project)) {
    const isUnsupported =
      mount.type === 'wall' ? hiddenIds.has(mount.wallId) : object.floorId === floorId || !mount.isUnderSlab;
    if (isUnsupported && object.id !== selection?.id) hiddenIds.add(object.id);
  }
  return hiddenIds;
}

/** Opens a floor's view towards the camera. It edits the merged geometries, and adds one draw call for the walls' bases. */
export class Cutaway {
  readonly baseMesh = new Mesh(
    new BufferGeometry(),
    addSrgbOutput(new MeshBasicMaterial({ color: FIXTURE_APPEARANCES.wallCap.color })),
  );
  private subject: CutawaySubject | null = null;
  /** Null until `subject` has been applied. */
  private droppedWallIds: string[] | null = null;

  setSubject(subject: CutawaySubject): void {
    const hasEffect = subject.floorId !== null || this.baseMesh.visible;
    if (hasEffect) this.droppedWallIds = null;
    this.subject = subject;
    this.baseMesh.visible = subject.floorId !== null;
  }

  /** Returns true if the visible geometry may have changed. The wall that holds the selection stays, as all do in a section. */
  followCamera(pose: CameraPose): boolean {
    if (!this.subject) return false;
    const { project, parts, floorId, section, selection } = this.subject;
    const keptWallId = selection && findHostWallId(project, selection.id);
    const walls =
      floorId === null || section
        ? []
        : getDroppedWalls(project, floorId, pose).filter(({ wall }) => wall.id !== keptWallId);
    const wallIds = walls.map(({ wall }) => wall.id);
    if (isDeepEqual(wallIds, this.droppedWallIds)) return false;
    this.droppedWallIds = wallIds;

    const hiddenIds = getHiddenIds(this.subject, wallIds);
    for (const part of parts) setHiddenElements(part, hiddenIds);
    const baseSolids = walls.map((geometry) => {
      const { wall } = geometry;
      return getBaseSolid(
        geometry,
        getWallOpenings(project, wall.id),
        getFloor(project, wall.floorId).elevation,
      );
    });
    this.baseMesh.geometry.dispose();
    this.baseMesh.geometry = buildSolidMeshes(baseSolids)[0]?.geometry ?? new BufferGeometry();
    return true;
  }
}
