import { doBoundsIntersect } from '@atrio/engine';
import { addTestDimension, addTestNote } from '@test/builders/annotations';
import { buildRectangleProject, GROUND_FLOOR_ID } from '@test/builders/projects';

import { getTextBounds } from '../primitives/measureText';
import { getPrimitiveBounds } from '../primitives/primitiveBounds';
import { createFloorPlan } from './createFloorPlan';

const room = buildRectangleProject();

function drawLayer(project, layerName, annotationMode = 'complete') {
  return createFloorPlan(project, GROUND_FLOOR_ID, {
    displayFormat: { unitSystem: 'metric', language: 'en' },
    textSize: 0.2,
    dimensionMode: 'none',
    annotationMode,
    getRoomName: () => 'Room',
  }).filter(({ layer }) => layer === layerName);
}

function getTexts(primitives) {
  return primitives.flatMap(({ text }) => text ?? []);
}

describe('a note', () => {
  it('keeps its line breaks and wraps long lines', () => {
    const project = addTestNote(room, 'Boiler\nAsk the plumber about the old pipes');

    expect(getTexts(drawLayer(project, 'notes'))).toEqual([
      'Boiler',
      'Ask the plumber about the',
      'old pipes',
    ]);
  });

  it.each([
    ['legible', '…'],
    ['complete', 'New radiator here'],
  ])('that overlaps another reads in the mode %s as "%s"', (annotationMode, expectedText) => {
    const project = addTestNote(addTestNote(room, 'Boiler'), 'New radiator here', { position: [2.8, 1.5] });

    expect(getTexts(drawLayer(project, 'notes', annotationMode))).toEqual(['Boiler', expectedText]);
  });
});

describe('a dimension', () => {
  it('shows its length and no ring between two faces', () => {
    expect(drawLayer(addTestDimension(room, [0.1, 1], [3.9, 1]), 'measurements')).toMatchObject([
      { type: 'dimension', text: '3.80 m' },
    ]);
  });

  it('has a ring at an end that follows nothing', () => {
    expect(drawLayer(addTestDimension(room, [0.1, 1], [3, 1]), 'measurements')).toMatchObject([
      { type: 'dimension' },
      { type: 'polygon' },
    ]);
  });
});

it.each([
  ['notes', addTestNote(room, 'Boiler')],
  ['measurements', addTestDimension(room, [0.1, 1.5], [3.9, 1.5])],
])("moves a room's label away from %s at its center", (layerName, project) => {
  const bounds = getPrimitiveBounds(drawLayer(project, layerName));
  const labels = drawLayer(project, 'rooms').filter(({ type }) => type === 'text');

  expect(labels.map((label) => doBoundsIntersect(getTextBounds(label), bounds))).toEqual([false, false]);
});
