import { computeBom } from '@atrio/engine';
import {
  buildHomeRoom,
  buildHomeWalls,
  buildLevel,
  buildPiece,
  importHomeElements,
} from '@test/builders/sweetHomes';

const ROOF_BOX = { name: 'Roof', catalogId: 'eTeks#box', width: 460, depth: 360, height: 2, pitch: 0.1 };
const HOUSE = [
  buildLevel('Ground', 0),
  buildLevel('Roof', 262),
  buildHomeWalls(400, 300, { level: 'Ground' }),
  buildHomeRoom('Studio', [10, 10], [390, 290], { level: 'Ground' }),
  buildHomeWalls(400, 300, { level: 'Roof', height: 40 }),
  buildPiece({ ...ROOF_BOX, level: 'Roof', elevation: 10 }),
];

describe('a level with only a roof', () => {
  it('gives its roof to the floor below, and adds no room', () => {
    expect(importHomeElements(...HOUSE).project).toMatchObject({
      floors: [{ name: 'Ground' }],
      rooms: [{ name: 'Studio' }],
      roofs: [{ baseHeight: expect.closeTo(2.72) }],
    });
  });

  it('has its walls replaced by gable walls', () => {
    expect(computeBom(importHomeElements(...HOUSE).project).map(({ key }) => key)).toContainEqual(
      expect.stringContaining('gable'),
    );
  });
});

it('keeps an attic that has a floor', () => {
  const attic = buildHomeRoom('Attic', [10, 10], [390, 290], { level: 'Roof' });

  expect(importHomeElements(...HOUSE, attic).project.rooms).toMatchObject([
    { name: 'Studio' },
    { name: 'Attic' },
  ]);
});
