import {
  addBox,
  addFrontProfile,
  addTube,
  asPrimary,
  createCircle,
  createFinish,
  createRectangle,
  FINISHES,
  mirrorX,
  withTransform,
} from '../../../kit';
import { TRAITS, type Model, type ModelFamily, type Vec2, type Vec3 } from '../../../kit';
import { addFramedPanel } from '../../construction/panels';
import { addLatticeMast } from '../parts/trusses';

const AMBER = createFinish('#FFB72E', 'emissive');
/** Centers of the strokes of a seven-segment digit that is 1 wide and 2 high. */
const SEGMENT_CENTERS = {
  top: [0, 2],
  upperLeft: [-0.5, 1.5],
  upperRight: [0.5, 1.5],
  middle: [0, 1],
  lowerLeft: [-0.5, 0.5],
  lowerRight: [0.5, 0.5],
  bottom: [0, 0],
} satisfies Record<string, Vec2>;
const { top, upperLeft, upperRight, middle, lowerLeft, lowerRight, bottom } = SEGMENT_CENTERS;
const DIGIT_ZERO = [top, upperLeft, upperRight, lowerLeft, lowerRight, bottom];
const DIGIT_TWO = [top, upperRight, middle, lowerLeft, bottom];

/** Adds the score 2–0 under two team colors, in a square of about 6 units that rises from `position`. */
function addScore(model: Model, unit: number, position: Vec3): void {
  const teams = [
    { x: -1.7, digit: DIGIT_TWO, color: '#3F82E0' },
    { x: 1.7, digit: DIGIT_ZERO, color: '#E2473C' },
  ];
  withTransform(model, { position, scale: [unit, 1, unit] }, () => {
    addBox(model, { size: [0.7, 0.3, 0.24], position: [0, 0, 0.88], material: AMBER });
    for (const { x, digit, color } of teams) {
      addBox(model, {
        size: [2.2, 0.3, 0.5],
        position: [x, 0, 2.5],
        material: createFinish(color, 'emissive'),
      });
      for (const center of digit) {
        addFrontProfile(model, {
          outline: createRectangle({ size: center[0] === 0 ? [0.8, 0.24] : [0.24, 0.8], center }),
          depth: 0.3,
          position: [x, 0, 0],
          material: AMBER,
        });
      }
    }
  });
}

function buildClubScoreboard(model: Model): void {
  const level = 2.4;
  const height = 2.8;
  const clock = createCircle({ radius: 0.65, center: [0, level + height + 0.45], segments: 16 });
  mirrorX(model, () =>
    addBox(model, { size: [0.22, 0.22, level], position: [1.7, 0, 0], material: FINISHES.gray }),
  );
  addBox(model, {
    size: [5, 0.4, height],
    position: [0, 0, level],
    bevel: 0.06,
    material: asPrimary(FINISHES.green),
  });
  addScore(model, 0.7, [0, -0.12, level + 0.4]);
  addFramedPanel(model, {
    outline: clock,
    frameWidth: 0.14,
    frame: asPrimary(FINISHES.green),
    material: FINISHES.white,
  });
  addTube(model, {
    path: [
      [0, 0, 0.4],
      [0, 0, 0],
      [0.3, 0, 0],
    ],
    position: [0, -0.06, level + height + 0.45],
    radius: 0.04,
    segments: 4,
    material: FINISHES.black,
  });
}

function buildVideoScreen(model: Model): void {
  const level = 9;
  const screen = createRectangle({ size: [15, 8.5], center: [0, level + 4.25] });
  mirrorX(model, () =>
    withTransform(model, { position: [5, 0.4, 0] }, () =>
      addLatticeMast(model, {
        baseWidth: 1.4,
        topWidth: 1.4,
        height: level,
        bayCount: 5,
        radius: 0.13,
        material: FINISHES.gray,
      }),
    ),
  );
  addFramedPanel(model, {
    outline: screen,
    frameWidth: 0.5,
    frame: asPrimary(FINISHES.gray),
    material: FINISHES.black,
  });
  addScore(model, 2, [0, -0.25, level + 1.3]);
}

export const scoreboards: ModelFamily = {
  kind: 'scoreboard',
  category: 'architecture',
  traits: TRAITS.architecture,
  name: { en: 'Scoreboards', es: 'Marcadores' },
  keywords: ['stadium', 'score', 'screen', 'estadio', 'pantalla'],
  variants: [
    {
      id: 'scoreboard-club',
      name: { en: 'Scoreboard', es: 'Marcador' },
      price: 9500,
      build: buildClubScoreboard,
    },
    {
      id: 'scoreboard-video',
      name: { en: 'Video scoreboard', es: 'Videomarcador' },
      price: 420000,
      build: buildVideoScreen,
    },
  ],
};
