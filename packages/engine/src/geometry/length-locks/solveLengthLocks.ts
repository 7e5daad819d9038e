import { evaluateForm, solveEquations, subtractForms } from '../../foundation/math/linearSystem';
import type { Point } from '../../foundation/math/point';
import { offsetRingEdges } from '../../foundation/math/ringOffset';
import { TOLERANCE } from '../../foundation/math/scalar';
import { getVectorLength, roundPoint } from '../../foundation/math/vector';
import { getFloorEntities } from '../../model/queries/entities';
import type { Project } from '../../model/schemas/projectSchema';
import { getLinkedEdgeIndices, type EdgeRef, type LockConflict } from '../rooms/edgeLocks';
import { getBoundaryGraph } from '../walls/boundaryGraph';
import { hasVolume, type Endpoint } from '../walls/wallGraph';
import {
  getAlignmentEquations,
  getCurveEquations,
  getJoinEquations,
  getPierContactEquations,
  getPierWidthEquations,
  getRadiusEquations,
} from './jointEquations';
import { createMoveCosts, findInnerWalls } from './moveCosts';
import { getMovingEdges, type MovingEdge, type Thicknesses } from './movingEdges';
import {
  getJoint,
  getJointDisplacement,
  type OffsetForm,
  type Offsets,
  type OffsetVariable,
} from './wallOffsets';

/** What is about to change on a floor. */
interface LengthChange {
  /** Replaces the lock of its edge. */
  typedLength?: EdgeRef & { length: number };
  thicknesses?: Thicknesses;
}

export interface LockSolution {
  floorId: string;
  /** The vector of each endpoint that moves. */
  displacements: Map<Endpoint, Point>;
  /** The expected polygon of each room that changes, by id. Its edges keep their indices. */
  polygons: Map<string, Point[]>;
  /** The locks that have to hold, and those of them that cannot. */
  keptLocks: EdgeRef[];
  conflicts: LockConflict[];
  /** True if the joins of the walls alone rule out the typed length. */
  isBlocked: boolean;
}

const MIN_DISPLACEMENT = 1e-7;
/** Absorbs the rounding of several room polygons, but not a typed millimeter. */
const MAX_DISAGREEMENT = 0.9 * TOLERANCE;
/** An unlocked edge gives way down to this length, or to half of its own if that is less. */
const MIN_YIELDED_LENGTH = 0.6;

function getLengthEquation(edge: MovingEdge, length: number): OffsetForm {
  const { terms, constant } = edge.lengthChange;
  return { terms, constant: constant + (edge.length - length) };
}

function getLockEquations(edge: MovingEdge, length: number = edge.length): OffsetForm[] {
  return [...edge.faceSteps, getLengthEquation(edge, length)];
}

/** Keeps equal `edges` of a room equal, and then their lengths, so that the longest ones absorb a change. */
function getShapeEquations(edges: MovingEdge[]): OffsetForm[] {
  const sortedEdges = [...edges].sort((a, b) => a.length - b.length);
  const symmetryEquations = sortedEdges.slice(1).flatMap((edge, index) => {
    const shorterEdge = sortedEdges[index];
    return edge.length - shorterEdge.length < TOLERANCE
      ? subtractForms(edge.lengthChange, shorterEdge.lengthChange)
      : [];
  });
  return [...symmetryEquations, ...sortedEdges.map(({ lengthChange }) => lengthChange)];
}

function getMinLength({ length }: MovingEdge): number {
  return Math.min(MIN_YIELDED_LENGTH, length / 2);
}

function isCollapsed(edge: MovingEdge, offsets: Offsets): boolean {
  return edge.length + evaluateForm(edge.lengthChange, offsets) < getMinLength(edge) - TOLERANCE;
}

/**
 * Solves `equations`. Each of the `edges` that would collapse keeps its length instead and pushes the next wall. Where
 * the locks leave no space for that, those edges get their minimum lengths.
 */
function solveWithoutCollapse(
  equations: OffsetForm[],
  edges: MovingEdge[],
  getCost: (variable: OffsetVariable) => number,
): Offsets {
  function holdEdges(heldEdges: MovingEdge[], getLength: (edge: MovingEdge) => number): Offsets {
    const heldEquations = heldEdges.map((edge) => getLengthEquation(edge, getLength(edge)));
    const offsets = solveEquations([...equations, ...heldEquations], getCost);
    const collapsedEdges = edges.filter((edge) => isCollapsed(edge, offsets) && !heldEdges.includes(edge));
    return collapsedEdges.length > 0 ? holdEdges([...heldEdges, ...collapsedEdges], getLength) : offsets;
  }

  const offsets = holdEdges([], ({ length }) => length);
  return edges.some((edge) => isCollapsed(edge, offsets)) ? holdEdges([], getMinLength) : offsets;
}

function getDisagreement(equations: OffsetForm[], offsets: Offsets): number {
  return Math.max(0, ...equations.map((equation) => Math.abs(evaluateForm(equation, offsets))));
}

function toEdgeRef({ room, index }: MovingEdge): EdgeRef {
  return { roomId: room.id, edgeIndex: index };
}

function findConflicts(lockedEdges: MovingEdge[], offsets: Offsets): LockConflict[] {
  return lockedEdges
    .map((edge) => ({
      ...toEdgeRef(edge),
      disagreement: getDisagreement(getLockEquations(edge), offsets),
    }))
    .filter(({ disagreement }) => disagreement > MAX_DISAGREEMENT);
}

function getChangedPolygons(edgesByRoom: MovingEdge[][], offsets: Offsets): Map<string, Point[]> {
  const polygons = new Map<string, Point[]>();
  for (const edges of edgesByRoom) {
    const { id, polygon } = edges[0].room;
    const insets = edges.map(({ inset }) => evaluateForm(inset, offsets));
    if (insets.some((inset) => Math.abs(inset) > MIN_DISPLACEMENT))
      polygons.set(id, offsetRingEdges(polygon, (index) => -insets[index]).map(roundPoint));
  }
  return polygons;
}

/**
 * Returns the wall motion with which a change keeps the locked lengths of a floor. Walls keep their directions, so
 * each length is linear in their offsets. By priority: walls stay joined, the typed length holds, the locks hold,
 * walls stay in line, curves keep their radius, bays keep their shape, no edge collapses, and the cheapest walls move.
 */
export function solveLengthLocks(
  project: Project,
  floorId: string,
  { typedLength, thicknesses = new Map() }: LengthChange,
): LockSolution {
  const graph = getBoundaryGraph(project, floorId);
  const joints = graph.bodies.filter(hasVolume).flatMap(({ endpoints }) => endpoints.map(getJoint));
  const edgesByRoom = getFloorEntities(project.rooms, floorId).map((room) =>
    getMovingEdges(graph, room, thicknesses),
  );
  const edges = edgesByRoom.flat();
  const ownEdges = edges.filter(({ room }) => room.id === typedLength?.roomId);
  const otherEdges = edges.filter(({ room }) => room.id !== typedLength?.roomId);
  const isTyped = ({ room, index }: MovingEdge): boolean =>
    getLinkedEdgeIndices(room, index).some((linkedIndex) => linkedIndex === typedLength?.edgeIndex);
  // The last lock of a contradiction is reported, and one in the edited room is the easiest to check.
  const untypedEdges = [...otherEdges, ...ownEdges.filter((edge) => !isTyped(edge))];
  const lockedEdges = untypedEdges.filter(({ isLocked }) => isLocked);
  const typedEquations = typedLength
    ? getLockEquations(ownEdges[typedLength.edgeIndex], typedLength.length)
    : [];
  const isSpanTyped = ownEdges.some((edge) => isTyped(edge) && edge.index >= edge.room.polygon.length);
  const innerWalls = findInnerWalls(edges);

  const offsets = solveWithoutCollapse(
    [
      ...getCurveEquations(joints),
      ...getPierContactEquations(graph, thicknesses),
      ...joints.flatMap((joint) => getJoinEquations(joint, thicknesses)),
      ...typedEquations,
      ...getPierWidthEquations(graph, thicknesses),
      ...lockedEdges.flatMap((edge) => getLockEquations(edge)),
      ...getAlignmentEquations(joints, innerWalls),
      ...getRadiusEquations(joints),
      ...edgesByRoom.flatMap((roomEdges) =>
        getShapeEquations(roomEdges.filter(({ isChamfer }) => isChamfer)),
      ),
      ...(isSpanTyped ? getShapeEquations(ownEdges) : []),
    ],
    untypedEdges.filter(({ contacts }) => contacts.length > 0),
    createMoveCosts(innerWalls, otherEdges),
  );

  return {
    floorId,
    displacements: new Map(
      joints
        .map((joint) => [joint.endpoint, getJointDisplacement(joint, offsets)] as const)
        .filter(([, displacement]) => getVectorLength(displacement) > MIN_DISPLACEMENT),
    ),
    polygons: getChangedPolygons(edgesByRoom, offsets),
    keptLocks: lockedEdges.map(toEdgeRef),
    conflicts: findConflicts(lockedEdges, offsets),
    isBlocked: getDisagreement(typedEquations, offsets) > MAX_DISAGREEMENT,
  };
}
