import {
  detectRooms,
  findMinimum,
  getCrossProduct,
  getDistance,
  getDotProduct,
  getWallDirection,
  getWallPoint,
  getWallSegment,
  openingSchema,
  type Point,
  reviewProject,
  type Wall,
  wallSchema,
} from '@atrio/engine';
import { buildEmptyProject, GROUND_FLOOR_ID } from '@test/builders/projects';
import { buildApartment, buildBayHouse, buildFurnishedApartment } from '@test/plan-pictures/homes';
import {
  type PictureOptions,
  type PlanPicture,
  renderPlanPicture,
  renderSvg,
} from '@test/plan-pictures/renderPicture';

import { analyzePicture, type RecognizedPlan, recognizePlan } from '../index';

const GEOMETRY_ISSUE_CODES = ['overlappingWalls', 'wallGap', 'openingExceedsWallLength', 'blockedDoor'];
/** In meters. */
const POSITION_TOLERANCE = 0.15;

const apartment = buildFurnishedApartment();
let picture: PlanPicture;
let plan: RecognizedPlan;

/** Returns the factor that corrects the estimated scale. */
function getScaleCorrection(): number {
  return picture.metersPerPixel / plan.metersPerPixel;
}

function getRoomAreas(): number[] {
  return detectRooms(plan.walls)
    .map(({ area }) => area * getScaleCorrection() ** 2)
    .sort((a, b) => a - b);
}

function getProjectPoint(wall: Wall, distance: number, leftOffset: number = 0): Point {
  const [x, y] = getWallPoint(wall, distance, leftOffset);
  return picture.toProjectPoint([x / plan.metersPerPixel, -y / plan.metersPerPixel]);
}

/** Returns the style of the opening at `center`, and the position of the tip of its leaf when it is open. */
function findOpening(center: Point): { styleId: string; leafTip: Point } | undefined {
  const openings = plan.openings.map(({ wallId, offset, width, styleId, hingeSide, swingSide }) => {
    const wall = plan.walls.find(({ id }) => id === wallId)!;
    const leafTip = getProjectPoint(
      wall,
      hingeSide === 'start' ? offset : offset + width,
      swingSide === 'left' ? width : -width,
    );
    return { styleId, leafTip, position: getProjectPoint(wall, offset + width / 2) };
  });
  return findMinimum(openings, ({ position }) => getDistance(position, center), POSITION_TOLERANCE);
}

function findGeometryIssues(): string[] {
  const walls = plan.walls.map((wall) => wallSchema.parse({ ...wall, floorId: GROUND_FLOOR_ID }));
  const openings = plan.openings.map((opening) => openingSchema.parse(opening));
  return reviewProject({ ...buildEmptyProject(), walls, openings })
    .map(({ code }) => code)
    .filter((code) => GEOMETRY_ISSUE_CODES.includes(code));
}

const APARTMENT_DOORS: { center: Point; leafTip: Point }[] = [
  { center: [4.4, 0], leafTip: [4, 0.8] },
  { center: [6, 2], leafTip: [6.8, 2.4] },
  { center: [6, 3.7], leafTip: [6.8, 3.3] },
  { center: [5, 4.4], leafTip: [5.4, 5.2] },
];
const APARTMENT_WINDOW_CENTERS: Point[] = [
  [1.9, 0],
  [10, 1.4],
  [8, 7],
  [2.9, 7],
];

// Furniture is told from unfilled walls by its finer pen, so the styles with a single pen have none.
describe.each<PictureOptions & { isFurnished?: boolean }>([
  { style: 'solid' },
  { style: 'colored' },
  { style: 'gray' },
  { style: 'doubleLine' },
  { style: 'fineDoubleLine', isFurnished: false },
  { style: 'hatched', isFurnished: false },
  { style: 'filledRooms' },
  { style: 'blueprint' },
  { rotation: 3, shadowOpacity: 0.45 },
  { style: 'doubleLine', rotation: -2 },
  { width: 500 },
  { width: 1800 },
])('a picture of an apartment with %j', ({ isFurnished = true, ...options }) => {
  beforeAll(async () => {
    picture = await renderPlanPicture(isFurnished ? apartment : buildApartment(), options);
    plan = recognizePlan(picture.image);
  });

  it('has three partitions and four exterior walls', () => {
    const thicknesses = plan.walls
      .map(({ thickness }) => thickness * getScaleCorrection())
      .sort((a, b) => a - b);
    expect(thicknesses).toEqual(
      [0.14, 0.14, 0.14, 0.32, 0.32, 0.32, 0.32].map((thickness) => expect.closeTo(thickness, 1)),
    );
  });

  it('has the areas of its four rooms, within 0.8 m²', () => {
    expect(getRoomAreas()).toEqual([10.4, 13.7, 14.2, 24.1].map((area) => expect.closeTo(area, -0.2)));
  });

  it('has walls that are square to each other', () => {
    const [axis, ...directions] = plan.walls.map(getWallDirection);
    const deviations = directions.map((direction) =>
      Math.abs(getDotProduct(axis, direction) * getCrossProduct(axis, direction)),
    );
    expect(Math.max(...deviations)).toBeCloseTo(0, 6);
  });

  it('has walls that share their endpoints at the four corners', () => {
    const endpoints = plan.walls.flatMap(getWallSegment);
    const repeated = endpoints.filter((point, index) =>
      endpoints.slice(0, index).some((other) => getDistance(point, other) < 1e-6),
    );
    expect(repeated).toHaveLength(4);
  });

  it('has each door with its hinge and swing', () => {
    const leafTips = APARTMENT_DOORS.map(({ center }) => findOpening(center)?.leafTip);
    expect(leafTips).toEqual(
      APARTMENT_DOORS.map(({ leafTip }) => leafTip.map((value) => expect.closeTo(value, 0.5))),
    );
  });

  it('has each window', () => {
    expect(APARTMENT_WINDOW_CENTERS.map((center) => findOpening(center)?.styleId)).toEqual(
      Array(4).fill('window-casement'),
    );
  });

  it('has no other opening', () => {
    expect(plan.openings).toHaveLength(8);
  });

  it('has an estimated scale within 12% of the true one', () => {
    expect(Math.abs(getScaleCorrection() - 1)).toBeLessThan(0.12);
  });

  it('is valid and has no issue of geometry in the review', () => {
    expect(findGeometryIssues()).toEqual([]);
  });
});

describe('a picture of a house with a bay, a pier and an angled wall', () => {
  beforeAll(async () => {
    picture = await renderPlanPicture(buildBayHouse());
    plan = recognizePlan(picture.image);
  });

  it('has its eleven walls', () => {
    expect(plan.walls).toHaveLength(11);
  });

  it('has the areas of its two rooms', () => {
    expect(getRoomAreas()).toEqual([15, 29.9].map((area) => expect.closeTo(area, 0)));
  });

  it.each<{ center: Point; styleId: string }>([
    { center: [1.5, -0.5], styleId: 'window-casement' },
    { center: [3, -1], styleId: 'window-casement' },
    { center: [4.5, -0.5], styleId: 'window-casement' },
    { center: [9, 4], styleId: 'window-casement' },
    { center: [8.15, 0], styleId: 'door-double' },
  ])('has a $styleId at $center', ({ center, styleId }) => {
    expect(findOpening(center)?.styleId).toBe(styleId);
  });

  it('is valid and has no issue of geometry in the review', () => {
    expect(findGeometryIssues()).toEqual([]);
  });
});

function repeatElements(count: number, formatElement: (index: number) => string): string {
  return Array.from({ length: count }, (_, index) => formatElement(index)).join('');
}

const TEXT_LINES = repeatElements(
  12,
  (index) =>
    `<text x="60" y="${80 + 40 * index}" font-size="24" font-weight="bold">A bright apartment with ${index} ROOMS and a garden</text>`,
);
const TABLE_CELLS = repeatElements(
  12,
  (index) =>
    `<path d="M50 ${52 + 40 * index}h700v40h-700Z m640 0v40" fill="none" stroke="black" stroke-width="4"/>`,
);

describe('recognizePlan', () => {
  it.each([
    { name: 'a blank page', svg: '' },
    { name: 'a page of text', svg: TEXT_LINES },
    { name: 'a table', svg: TEXT_LINES + TABLE_CELLS },
    {
      name: 'a texture like that of a photo',
      svg: '<filter id="texture"><feTurbulence baseFrequency="0.015" numOctaves="4"/></filter><rect width="800" height="600"/><rect width="800" height="600" filter="url(#texture)"/>',
    },
  ])('finds no walls in $name', async ({ svg }) => {
    expect(recognizePlan(await renderSvg(svg))).toEqual({ walls: [], openings: [], metersPerPixel: 0.015 });
  });

  it.each([
    [1, 1],
    [9000, 1],
    [1, 9000],
  ])('finds no walls in %d × %d pixels', (width, height) => {
    expect(recognizePlan({ width, height, data: new Uint8Array(4 * width * height).fill(90) }).walls).toEqual(
      [],
    );
  });

  it('throws if data does not match width and height', () => {
    expect(() => recognizePlan({ width: 2, height: 2, data: new Uint8Array(12) })).toThrow(
      'received 12 bytes',
    );
  });
});

describe('analyzePicture', () => {
  it('reports progress that rises from 0 towards 1', async () => {
    const { image } = await renderPlanPicture(apartment, { style: 'doubleLine', width: 500 });
    const values = [...analyzePicture(image)];
    expect([0, ...values, 1]).toEqual([0, ...values, 1].sort((a, b) => a - b));
    expect(new Set(values).size).toBeGreaterThan(10);
  });
});
