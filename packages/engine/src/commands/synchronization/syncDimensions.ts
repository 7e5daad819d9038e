import { groupItems } from '../../foundation/math/collections';
import type { Point } from '../../foundation/math/point';
import { TOLERANCE } from '../../foundation/math/scalar';
import { getProjectionRatio } from '../../foundation/math/segment';
import {
  addVectors,
  areParallel,
  getDirection,
  getDistance,
  getLeftNormal,
  getVectorAngle,
  interpolatePoint,
  rotatePoint,
  roundPoint,
  subtractVectors,
} from '../../foundation/math/vector';
import {
  isRoomBoundary,
  projectOntoEdges,
  trackAnchor,
  type FloorEdit,
} from '../../geometry/measuring/anchorTracking';
import { findAnchors, type AnchorPair } from '../../geometry/measuring/dimensionAnchors';
import { closeEndGaps, DIMENSION_ENDS } from '../../geometry/measuring/dimensionGeometry';
import {
  CONTACT_DISTANCE,
  findExposedEdges,
  getElementEdges,
  isPointOnEdge,
  searchEdges,
} from '../../geometry/measuring/measurableEdges';
import { findElement, toElementRefs } from '../../model/queries/elementRef';
import { findEntity, getFloorEntities } from '../../model/queries/entities';
import type { Dimension } from '../../model/schemas/annotationSchemas';
import type { Project } from '../../model/schemas/projectSchema';
import { MAX_WALL_THICKNESS } from '../../model/schemas/wallSchema';
import type { EditResult } from '../entities/editResult';
import { updateEntities } from '../entities/entityWriters';
import { getAffectedDimensions } from './affectedDimensions';

/** Returns the indices of the ends that may slide along their edges to keep `dimension` perpendicular, walls first. */
function getSlidingIndices(project: Project, dimension: Dimension, anchors: AnchorPair): number[] {
  const { floorId, start, end } = dimension;
  const isCollapsed = getDistance(start, end) <= CONTACT_DISTANCE;
  const runsAlongEdge = searchEdges(project, floorId, start).some((edge) => isPointOnEdge(end, edge));
  if (runsAlongEdge && !isCollapsed && anchors.every(({ edge }) => edge?.element.kind !== 'object'))
    return [];

  const normal = getLeftNormal(getDirection(start, end));
  const startEdge = anchors[0].edge;
  return (startEdge && isRoomBoundary(startEdge) ? [0, 1] : [1, 0]).filter((index) => {
    const { edge } = anchors[index];
    return edge && (isCollapsed || areParallel(edge.direction, normal));
  });
}

function trackEnds(dimension: Dimension, edit: FloorEdit): Point[] {
  const { previousProject, project, floorId } = edit;
  const previousAnchors = findAnchors(previousProject, dimension);
  const measuresSize = previousAnchors[0].edge?.element.id === previousAnchors[1].edge?.element.id;
  const axis = getDirection(dimension.start, dimension.end);
  const anchors = previousAnchors.map((anchor) => trackAnchor(anchor, edit, { axis, measuresSize }));
  const points = anchors.map(({ point }) => point);
  if (points.every((point, index) => getDistance(point, previousAnchors[index].point) < TOLERANCE))
    return points;

  for (const index of getSlidingIndices(previousProject, dimension, previousAnchors)) {
    const [edge, previousEdge] = [anchors[index].edge, previousAnchors[index].edge];
    if (!edge || !previousEdge || !areParallel(edge.direction, previousEdge.direction)) continue;
    const foot = interpolatePoint(...edge.segment, getProjectionRatio(points[1 - index], ...edge.segment));
    if (projectOntoEdges(foot, edge.direction, findExposedEdges(project, floorId, foot)))
      return index === 0 ? [foot, points[1]] : [points[0], foot];
  }
  return points;
}

/** Returns the ends of a `dimension` that `edit` did not change itself. Each keeps its gap to the edge that it follows. */
function followEdges(dimension: Dimension, edit: FloorEdit): Point[] {
  const contactDimension = closeEndGaps(edit.previousProject, dimension);
  const points = trackEnds(contactDimension, edit);
  return DIMENSION_ENDS.map((end, index) =>
    addVectors(points[index], subtractVectors(dimension[end], contactDimension[end])),
  );
}

/** Returns the ends of a `dimension` that moved with its room, whose walls may have merged into thicker ones. */
function reattachEnds(previousDimension: Dimension, dimension: Dimension, edit: FloorEdit): Point[] {
  const getAngle = ({ start, end }: Dimension): number => getVectorAngle(getDirection(start, end));
  const degrees = getAngle(dimension) - getAngle(previousDimension);
  return findAnchors(edit.previousProject, previousDimension).map(({ edge }, index) => {
    const point = dimension[DIMENSION_ENDS[index]];
    if (!edge) return point;
    const nearEdges = searchEdges(edit.project, edit.floorId, point, MAX_WALL_THICKNESS / 2).filter(
      (other) => isRoomBoundary(other) === isRoomBoundary(edge),
    );
    return projectOntoEdges(point, rotatePoint(edge.direction, degrees), nearEdges)?.point ?? point;
  });
}

function createFloorEdit(previousProject: Project, project: Project, floorId: string): FloorEdit {
  const addedEdges = [
    ...toElementRefs('wall', getFloorEntities(project.walls, floorId)),
    ...toElementRefs('divider', getFloorEntities(project.dividers, floorId)),
  ]
    .filter((element) => !findElement(previousProject, element))
    .flatMap((element) => getElementEdges(project, floorId, element));
  return { previousProject, project, floorId, addedEdges };
}

/** Keeps the ends of each dimension on the edges that they lay on in `previousProject`. */
export function syncDimensions(previousProject: Project, project: Project): EditResult {
  const affectedDimensions = getAffectedDimensions(previousProject, project);
  const changesById = new Map<string, Pick<Dimension, 'start' | 'end'>>();
  for (const [floorId, dimensions] of groupItems(affectedDimensions, (dimension) => dimension.floorId)) {
    const edit = createFloorEdit(previousProject, project, floorId);
    for (const dimension of dimensions) {
      const previousDimension = findEntity(previousProject, 'dimensions', dimension.id);
      if (!previousDimension) continue;
      const [start, end] =
        previousDimension === dimension
          ? followEdges(dimension, edit)
          : reattachEnds(previousDimension, dimension, edit);
      changesById.set(dimension.id, { start: roundPoint(start), end: roundPoint(end) });
    }
  }
  return updateEntities(project, 'dimensions', changesById);
}
