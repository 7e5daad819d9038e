import { toDegrees } from '@atrio/engine';
import {
  addLathe,
  addMesh,
  createArc,
  createFinish,
  createGridFaces,
  createRectangle,
  getPolarPoint,
  repeatRadially,
  smoothOutline,
  spaceEvenly,
} from '../../../kit';
import type { Model, Vec2, Vec3 } from '../../../kit';

/** Dimensions of the Pantheon. The dome's base is its springing line, at the top of the rotunda. */
export const ROTUNDA = { innerRadius: 21.65, outerRadius: 28, height: 21.65, segments: 56 };
export const ROMAN_BRICK = createFinish('#B98E6C', 'primary');

const OCULUS_RADIUS = 4.45;
const ATTIC_HEIGHT = 8.8;
const CROWN_HEIGHT = 22.8;
const STEP_RING_COUNT = 7;
const COFFERS_PER_RING = 28;
/** Elevation angles in degrees of the ribs between the five rings of coffers. */
const COFFER_ANGLES = [0, 13, 25, 36, 46, 55];
const COFFER_DEPTH = 0.7;
const PLASTER = createFinish('#CFC8BA');

function getVaultPoint(radius: number, azimuth: number, elevation: number): Vec3 {
  const [ringRadius, z] = getPolarPoint(radius, elevation);
  return [...getPolarPoint(ringRadius, azimuth), z];
}

/** Adds one coffer that faces the center: a flat rib, a splayed side and a recessed panel. */
function addCoffer(model: Model, lowerAngle: number, upperAngle: number): void {
  const frames = [
    { scale: 1, depth: 0, shade: 1 },
    { scale: 0.78, depth: 0, shade: 1 },
    { scale: 0.5, depth: COFFER_DEPTH, shade: 0.55 },
  ];
  const vertices = frames.flatMap(({ scale, depth }) =>
    createRectangle({
      size: [(360 / COFFERS_PER_RING) * scale, (upperAngle - lowerAngle) * scale],
      center: [180 / COFFERS_PER_RING, (lowerAngle + upperAngle) / 2],
    })
      .reverse()
      .map(([azimuth, elevation]) => getVaultPoint(ROTUNDA.innerRadius + depth, azimuth, elevation)),
  );
  const panel = [8, 9, 10, 11];
  const brightness = frames.flatMap(({ shade }) => panel.map(() => shade));
  addMesh(model, {
    vertices,
    faces: [...createGridFaces(frames.length, panel.length, true), panel],
    brightness,
    creaseAngle: 90,
    material: PLASTER,
  });
}

export function buildCofferedDome(model: Model): void {
  const { innerRadius, outerRadius, segments } = ROTUNDA;
  const attic: Vec2[] = [
    [innerRadius - 0.2, 0],
    [outerRadius, 0],
    [outerRadius, ATTIC_HEIGHT - 1],
    [outerRadius + 0.8, ATTIC_HEIGHT - 0.4],
    [outerRadius + 0.8, ATTIC_HEIGHT],
  ];
  const stepRings = spaceEvenly(STEP_RING_COUNT, 25.5, 19.5).flatMap((radius, index): Vec2[] => [
    [radius, ATTIC_HEIGHT + index * 0.9],
    [radius, ATTIC_HEIGHT + (index + 1) * 0.9],
  ]);
  const cap = smoothOutline(
    [stepRings[stepRings.length - 1], [12.5, 20.3], [OCULUS_RADIUS, CROWN_HEIGHT]],
    3,
  ).slice(1);
  const vault = createArc({
    radius: innerRadius,
    startAngle: toDegrees(Math.acos(OCULUS_RADIUS / innerRadius)),
    endAngle: COFFER_ANGLES[COFFER_ANGLES.length - 1],
    segments: 3,
  });
  addLathe(model, { profile: attic, segments, material: ROMAN_BRICK });
  addLathe(model, {
    profile: [attic[attic.length - 1], ...stepRings, ...cap, [OCULUS_RADIUS - 0.1, CROWN_HEIGHT]],
    segments,
    material: createFinish('#A9ADAD'),
  });
  addLathe(model, {
    profile: [[OCULUS_RADIUS, CROWN_HEIGHT], ...vault],
    segments: COFFERS_PER_RING,
    material: PLASTER,
  });
  repeatRadially(model, COFFERS_PER_RING, () =>
    COFFER_ANGLES.slice(1).forEach((upperAngle, ring) => addCoffer(model, COFFER_ANGLES[ring], upperAngle)),
  );
}
