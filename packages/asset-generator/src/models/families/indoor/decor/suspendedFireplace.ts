import { interpolateValue } from '@atrio/engine';
import {
  addCylinder,
  addLathe,
  addSphere,
  addSurface,
  addTube,
  asPrimary,
  createFinish,
  FINISHES,
  getPolarPoint,
  smoothOutline,
  spaceEvenly,
  type Model,
  type Vec3,
} from '../../../kit';
import { addLogFire } from '../parts/fire';
import { INDOOR_FINISHES } from '../parts/indoorFinishes';

/** The body is two half ellipsoids that meet at `equator`, above the hearth at z = 0. */
const BODY = { radius: 0.5, equator: 0.06, upperHeight: 0.36, lowerHeight: 0.22 };
/** The opening at the front, in degrees of longitude and latitude. */
const MOUTH = { halfWidth: 60, top: 44, bottom: -16 };
const FLUE = { radius: 0.085, top: 2.01 };
const STEEL = asPrimary(FINISHES.charcoal);
const EMBERS = createFinish('#8F2F12', 'emissive');

/** `longitude` is 0 at the front. */
function getBodyPoint(longitude: number, latitude: number): Vec3 {
  const [radiusRatio, heightRatio] = getPolarPoint(1, latitude);
  const height = latitude > 0 ? BODY.upperHeight : BODY.lowerHeight;
  return [...getPolarPoint(BODY.radius * radiusRatio, longitude - 90), BODY.equator + height * heightRatio];
}

function getLipLatitude(longitude: number, frontLatitude: number): number {
  return frontLatitude * Math.sqrt(Math.max(0, 1 - (longitude / MOUTH.halfWidth) ** 2));
}

/** Adds the shell between one lip of the mouth and the nearer pole. */
function addShellHalf(model: Model, frontLatitude: number): void {
  const poleLatitude = 90 * Math.sign(frontLatitude);
  addSurface(model, {
    segments: [36, 5],
    getPoint(u, v) {
      const longitude = interpolateValue(-180, 180, u);
      return getBodyPoint(
        longitude,
        interpolateValue(getLipLatitude(longitude, frontLatitude), poleLatitude, v),
      );
    },
    material: STEEL,
  });
  const lip = spaceEvenly(13, -MOUTH.halfWidth, MOUTH.halfWidth).map((longitude) =>
    getBodyPoint(longitude, getLipLatitude(longitude, frontLatitude)),
  );
  addTube(model, { path: lip, radius: 0.014, segments: 5, material: FINISHES.copper });
}

export function buildSuspendedFireplace(model: Model): void {
  const collar = smoothOutline(
    [
      [0.33, 0.325],
      [0.18, 0.44],
      [0.105, 0.58],
      [FLUE.radius, 0.78],
    ],
    2,
  );
  addShellHalf(model, MOUTH.top);
  addShellHalf(model, MOUTH.bottom);
  addLathe(model, { profile: [...collar, [FLUE.radius, FLUE.top]], segments: 18, material: STEEL });
  // Swivel joint and ceiling plate
  addCylinder(model, {
    radius: FLUE.radius + 0.008,
    height: 0.04,
    position: [0, 0, 0.8],
    material: FINISHES.copper,
  });
  addCylinder(model, { radius: 0.19, height: 0.03, position: [0, 0, FLUE.top - 0.03], material: STEEL });
  // Hearth and glowing fireback
  addCylinder(model, {
    radius: 0.45,
    height: 0.01,
    position: [0, 0, -0.01],
    material: INDOOR_FINISHES.recess,
  });
  addSphere(model, { radius: 0.4, scale: [1, 0.35, 0.55], position: [0, -0.04, 0.11], material: EMBERS });
  addLogFire(model, { width: 0.38, position: [0, -0.26, 0] });
}
