import { findMinimum, groupItems } from '../../foundation/math/collections';
import { isInInterval } from '../../foundation/math/interval';
import { createConstantForm, scaleForm, subtractForms } from '../../foundation/math/linearSystem';
import type { Point } from '../../foundation/math/point';
import { getPolygonEdges } from '../../foundation/math/polygon';
import {
  areParallel,
  areTransverse,
  getCrossProduct,
  getDirection,
  getDistance,
  getDotProduct,
  interpolatePoint,
} from '../../foundation/math/vector';
import type { Room } from '../../model/schemas/roomSchema';
import { getSpans, isSpanLocked } from '../rooms/spanLocks';
import { findFaceContacts, type FaceContact } from '../walls/wallFaces';
import { searchWallBodies, type WallBody, type WallGraph } from '../walls/wallGraph';
import {
  getCenterLine,
  getIntersectionShift,
  getJoint,
  getJointExtension,
  type MovingLine,
  type OffsetForm,
} from './wallOffsets';

/** An edge or a span of a room's polygon, as a function of the walls' offsets. */
export interface MovingEdge {
  room: Room;
  index: number;
  length: number;
  isLocked: boolean;
  /** True if the outline turns by about 45° at both ends, as along a cut corner or a canted bay. */
  isChamfer: boolean;
  /** The wall faces along the edge. The end of a wall has none. */
  contacts: FaceContact[];
  /** The distance that the edge moves into the room. */
  inset: OffsetForm;
  lengthChange: OffsetForm;
  /** The steps that open between the faces along this edge, or along one of the two edges that it runs between. */
  faceSteps: OffsetForm[];
}

/** Turns from about 20° to 70°. */
const CHAMFER_TURN_COSINES = { start: 0.34, end: 0.94 };

/** The new thickness of each wall that gets one, by id. */
export type Thicknesses = ReadonlyMap<string, number>;

/** Returns the distance that each face of `body` moves away from its center line. */
export function getFaceGrowth({ wall }: WallBody, thicknesses: Thicknesses): number {
  return ((thicknesses.get(wall.id) ?? wall.thickness) - wall.thickness) / 2;
}

/** Returns the face of `body` that has the room to its left when it is followed along `heading`. */
function getFaceLine(body: WallBody, heading: Point, thicknesses: Thicknesses): MovingLine {
  const { direction, offset } = getCenterLine(body, heading);
  return { direction, offset: { terms: offset.terms, constant: getFaceGrowth(body, thicknesses) } };
}

/** Returns the line of an edge that is the end of a wall. */
function getWallEndLine(graph: WallGraph, start: Point, end: Point): MovingLine {
  const direction = getDirection(start, end);
  const center = interpolatePoint(start, end, 0.5);
  const isBehindEdge = (wallDirection: Point): boolean =>
    areTransverse(direction, wallDirection) && getCrossProduct(direction, wallDirection) < 0;
  const endpoint = findMinimum(
    searchWallBodies(graph, center, 0)
      .flatMap(({ endpoints }) => endpoints)
      .filter((candidate) => isBehindEdge(candidate.direction)),
    ({ point }) => getDistance(point, center),
  );
  return { direction, offset: endpoint ? getJointExtension(getJoint(endpoint)) : createConstantForm(0) };
}

function isChamferCorner(line: MovingLine, nextLine: MovingLine): boolean {
  return isInInterval(getDotProduct(line.direction, nextLine.direction), CHAMFER_TURN_COSINES);
}

function getCornerShift(line: MovingLine, crossLine: MovingLine): OffsetForm {
  return areParallel(line.direction, crossLine.direction)
    ? createConstantForm(0)
    : getIntersectionShift(line, crossLine);
}

function getMovingSpans(room: Room, sides: { line: MovingLine; steps: OffsetForm[] }[]): MovingEdge[] {
  return getSpans(room.polygon).map((span) => {
    const [nearInset, farInset] = span.sideEdgeIndices.map(([index]) => sides[index].line.offset);
    return {
      room,
      index: span.index,
      length: span.length,
      isLocked: isSpanLocked(room, span),
      isChamfer: false,
      contacts: [],
      inset: createConstantForm(0),
      lengthChange: subtractForms(scaleForm(nearInset, -1), farInset),
      faceSteps: span.sideEdgeIndices.flatMap((indices) =>
        indices.flatMap((index) => [
          ...sides[index].steps,
          subtractForms(sides[index].line.offset, sides[indices[0]].line.offset),
        ]),
      ),
    };
  });
}

/** Returns the edges of `room`, followed by its spans if one of those is locked. */
export function getMovingEdges(graph: WallGraph, room: Room, thicknesses: Thicknesses): MovingEdge[] {
  const contactsByEdge = groupItems(findFaceContacts(graph, room.polygon), ({ edgeIndex }) => edgeIndex);
  const sides = getPolygonEdges(room.polygon).map(([start, end], index) => {
    const direction = getDirection(start, end);
    // At a shallow corner, the next wall touches the last millimeters of the edge.
    const contacts = (contactsByEdge.get(index) ?? []).filter(({ body }) =>
      areParallel(body.direction, direction),
    );
    const faces = contacts.map(({ body }) => getFaceLine(body, direction, thicknesses));
    const line = faces[0] ?? getWallEndLine(graph, start, end);
    const steps = faces.slice(1).map(({ offset }) => subtractForms(offset, line.offset));
    return { length: getDistance(start, end), contacts, line, steps };
  });
  const edges = sides.map(({ length, contacts, line, steps }, index): MovingEdge => {
    const previous = sides[(index + sides.length - 1) % sides.length];
    const next = sides[(index + 1) % sides.length];
    return {
      room,
      index,
      length,
      isLocked: room.lockedEdgeIndices.includes(index),
      isChamfer: isChamferCorner(previous.line, line) && isChamferCorner(line, next.line),
      contacts,
      inset: line.offset,
      lengthChange: subtractForms(getCornerShift(line, next.line), getCornerShift(line, previous.line)),
      faceSteps: steps.concat(previous.steps, next.steps),
    };
  });
  return room.lockedSpanLengths.length > 0 ? edges.concat(getMovingSpans(room, sides)) : edges;
}
