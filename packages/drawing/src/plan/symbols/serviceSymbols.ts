import type { ServiceSymbol } from '@atrio/catalog';
import {
  addVectors,
  getFrontDirection,
  getObjectSize,
  getUnitVector,
  offsetPoint,
  type PlacedObject,
  type Point,
  rotatePoint,
  scaleVector,
} from '@atrio/engine';

import type { Fill, Primitive } from '../../primitives/primitive';

export type InstallationSymbol = ServiceSymbol | 'ceilingLight' | 'wallLight';

/** A part of a symbol in a unit square: x runs along the wall, and y from the wall's face into the room. */
interface Mark {
  points: Point[];
  /** Closes the mark. */
  fill?: Fill;
}

const ARC_STEP_DEGREES = 15;

function createArc(center: Point, radius: number, startAngle: number, sweep: number): Point[] {
  return Array.from({ length: sweep / ARC_STEP_DEGREES + 1 }, (_, index) =>
    offsetPoint(center, getUnitVector(startAngle + index * ARC_STEP_DEGREES), radius),
  );
}

function createLine(...points: Point[]): Mark {
  return { points };
}

function createDisc(center: Point, radius: number, fill: Fill = 'background'): Mark {
  return { points: createArc(center, radius, 0, 360 - ARC_STEP_DEGREES), fill };
}

function createLamp(center: Point, radius: number): Mark[] {
  const diagonals = [45, 135].map((angle) =>
    createLine(...[-radius, radius].map((distance) => offsetPoint(center, getUnitVector(angle), distance))),
  );
  return [createDisc(center, radius), ...diagonals];
}

function createValve(x: number, fill: Fill): Mark[] {
  return [
    createLine([x, 0], [x, 0.3]),
    {
      points: [
        [x - 0.2, 0.3],
        [x + 0.2, 0.3],
        [x, 0.6],
      ],
      fill,
    },
    {
      points: [
        [x - 0.2, 0.9],
        [x, 0.6],
        [x + 0.2, 0.9],
      ],
      fill,
    },
  ];
}

const STEM = createLine([0, 0], [0, 0.45]);
const SOCKET_CUP = createArc([0, 0.9], 0.45, 180, 180);
const EARTH_CONTACT = createLine([-0.45, 0.45], [0.45, 0.45]);
const SOCKET = [STEM, EARTH_CONTACT, createLine(...SOCKET_CUP)];
const SWITCH_BODY = createDisc([0, 0.45], 0.18);
const SWITCH_LEVER = createLine([0, 0.45], [0.4, 0.95], [0.58, 0.81]);
const TELECOM_OUTLET = [STEM, createLine([-0.42, 0.9], [-0.42, 0.45], [0.42, 0.45], [0.42, 0.9])];

/** The electrical symbols are those of European installation plans. A water point is a valve, filled for hot water. */
const SYMBOL_MARKS: Record<InstallationSymbol, Mark[]> = {
  ceilingLight: createLamp([0, 0.5], 0.45),
  wallLight: [STEM, ...createLamp([0, 0.64], 0.34)],
  socket: SOCKET,
  doubleSocket: [...SOCKET, createLine(...createArc([0, 0.9], 0.25, 180, 180))],
  weatherproofSocket: [STEM, EARTH_CONTACT, { points: SOCKET_CUP, fill: 'background' }],
  cookerOutlet: [STEM, EARTH_CONTACT, { points: SOCKET_CUP, fill: 'layer' }],
  switch: [SWITCH_LEVER, SWITCH_BODY],
  doubleSwitch: [SWITCH_LEVER, createLine([0, 0.45], [-0.4, 0.95], [-0.58, 0.81]), SWITCH_BODY],
  twoWaySwitch: [SWITCH_LEVER, createLine([0, 0.45], [-0.3, 0.08], [-0.48, 0.22]), SWITCH_BODY],
  dimmer: [
    SWITCH_LEVER,
    {
      points: [
        [-0.5, 0.75],
        [0.05, 0.75],
        [0.05, 0.98],
      ],
      fill: 'layer',
    },
    SWITCH_BODY,
  ],
  data: [
    ...TELECOM_OUTLET,
    {
      points: [
        [-0.22, 0.9],
        [0, 0.55],
        [0.22, 0.9],
      ],
      fill: 'layer',
    },
  ],
  television: [
    ...TELECOM_OUTLET,
    createLine([-0.22, 0.95], [0, 0.65], [0.22, 0.95]),
    createLine([0, 0.45], [0, 0.95]),
  ],
  coldWater: createValve(0, 'background'),
  hotAndColdWater: [...createValve(-0.27, 'background'), ...createValve(0.27, 'layer')],
  drain: [STEM, createDisc([0, 0.6], 0.3), createDisc([0, 0.6], 0.12, 'layer')],
};

/** Returns `symbol`, `size` meters large. It extends from `origin` towards +y, turned by `degrees`. */
export function drawInstallationSymbol(
  symbol: InstallationSymbol,
  { origin, degrees, size }: { origin: Point; degrees: number; size: number },
  tag: Pick<Primitive, 'layer' | 'elementId'>,
): Primitive[] {
  return SYMBOL_MARKS[symbol].map(({ points, fill }): Primitive => {
    const stroke = {
      ...tag,
      lineWeight: 'thin',
      points: points.map((point) => addVectors(origin, rotatePoint(scaleVector(point, size), degrees))),
    } as const;
    return fill ? { ...stroke, type: 'polygon', fill } : { ...stroke, type: 'polyline' };
  });
}

export function getBackCenter(object: PlacedObject): Point {
  return offsetPoint([object.x, object.y], getFrontDirection(object), -getObjectSize(object).depth / 2);
}

/** Returns `symbol` in front of the wall of `object`, `size` meters large. */
export function drawServiceSymbol(object: PlacedObject, symbol: ServiceSymbol, size: number): Primitive[] {
  const placement = { origin: getBackCenter(object), degrees: object.rotation + 180, size };
  return drawInstallationSymbol(symbol, placement, { layer: 'objects', elementId: object.id });
}
