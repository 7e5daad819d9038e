import { getDistance, interpolatePoint, interpolateValue, orientCounterClockwise } from '@atrio/engine';
import { addLoft, addMesh, createEllipse, getCellCenters, spaceEvenly } from '../../kit';
import type { Model, PartOptions, Vec2, Vec3 } from '../../kit';

/** Maximum change of brightness between the stones of a wall. */
const STONE_VARIATION = 0.2;

interface MasonryOptions extends PartOptions {
  outline: readonly Vec2[];
  height: number;
  /** Length and height of one stone. */
  stoneSize: Vec2;
  /** Size of the top divided by the size of the base. */
  taper?: number;
  capped?: boolean;
}

/** Returns the joints of one course in running bond, as fractions of the wall's length. */
function getJointRatios(stoneCount: number, course: number): number[] {
  if (course % 2 === 0) return spaceEvenly(stoneCount + 1, 0, 1);
  return [0, ...getCellCenters(stoneCount, 1).map((ratio) => ratio + 0.5), 1];
}

/** Adds a prism whose sides are divided into stones or bricks of varying brightness. */
export function addMasonry(model: Model, options: MasonryOptions): void {
  const {
    height,
    stoneSize: [stoneLength, stoneHeight],
    taper = 1,
    capped = true,
  } = options;
  const outline = orientCounterClockwise([...options.outline]);
  const courseCount = Math.max(1, Math.round(height / stoneHeight));
  const vertices: Vec3[] = [];
  const faces: number[][] = [];
  const brightness: number[] = [];
  const addFace = (corners: Vec3[], faceBrightness: number): void => {
    faces.push(corners.map((corner) => vertices.push(corner) - 1));
    brightness.push(...corners.map(() => faceBrightness));
  };
  const liftPoint = ([x, y]: Vec2, course: number): Vec3 => {
    const scale = interpolateValue(1, taper, course / courseCount);
    return [x * scale, y * scale, (height * course) / courseCount];
  };

  outline.forEach((start, edgeIndex) => {
    const end = outline[(edgeIndex + 1) % outline.length];
    const stoneCount = Math.max(1, Math.round(getDistance(start, end) / stoneLength));
    for (let course = 0; course < courseCount; course++) {
      const joints = getJointRatios(stoneCount, course).map((ratio) => interpolatePoint(start, end, ratio));
      joints.slice(1).forEach((right, index) => {
        const left = joints[index];
        const corners = [
          liftPoint(left, course),
          liftPoint(right, course),
          liftPoint(right, course + 1),
          liftPoint(left, course + 1),
        ];
        addFace(corners, 1 + model.random(-STONE_VARIATION, STONE_VARIATION));
      });
    }
  });
  if (capped)
    addFace(
      outline.map((point) => liftPoint(point, courseCount)),
      1,
    );
  addMesh(model, { ...options, vertices, faces, brightness });
}

/** Adds an irregular faceted stone that fills a box of about `size`. */
export function addRock(model: Model, options: PartOptions & { size: Vec3 }): void {
  const [width, depth, height] = options.size;
  const rings = [
    { scale: 0.85, level: 0 },
    { scale: 1, level: 0.35 },
    { scale: 0.8, level: 0.75 },
    { scale: 0.35, level: 1 },
  ];
  const sections = rings.map(({ scale, level }) =>
    createEllipse({ size: [width * scale, depth * scale], segments: 7 }).map(([x, y]): Vec3 => [
      x * model.random(0.8, 1.15),
      y * model.random(0.8, 1.15),
      level * height * model.random(0.88, 1.08),
    ]),
  );
  addLoft(model, { rotation: [0, 0, model.random(0, 360)], ...options, sections, creaseAngle: 30 });
}
