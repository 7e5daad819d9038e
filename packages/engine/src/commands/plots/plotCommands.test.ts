import { buildRectangleOutline, SELF_CROSSING_OUTLINE } from '@test/builders/outlines';
import { buildEmptyProject, GROUND_FLOOR_ID, unwrapProject } from '@test/builders/projects';
import { addPlotWithSetbacks } from '@test/builders/sites';

import { findElementAt } from '../../geometry/elements/hitTesting';
import { getPlotSides } from '../../geometry/plots/plotGeometry';
import { projectSchema } from '../../model/schemas/projectSchema';
import { mirrorElements } from '../elements/elementCommands';
import { addPlot, setPlotOutline, setPlotSetback, setPlotSideLength } from './plotCommands';

const OUTLINE = buildRectangleOutline(0, 0, 20, 30);

function buildPlot() {
  return addPlotWithSetbacks(buildEmptyProject(), OUTLINE, [1, 2, 3, 4]);
}

function typeSideLengths(lengths) {
  return lengths.reduce(
    (project, length, index) => unwrapProject(setPlotSideLength(project, project.plots[0].id, index, length)),
    buildPlot(),
  );
}

function getSetbacks(result) {
  return unwrapProject(result).plots[0].sides.map(({ setback }) => setback);
}

describe('a plot', () => {
  it('cannot cross itself', () => {
    expect(addPlot(buildEmptyProject(), SELF_CROSSING_OUTLINE).error.code).toBe('selfIntersectingOutline');
  });

  it('is selected at its boundary but not inside it', () => {
    const project = buildPlot();

    const kinds = [0.1, 10].map((x) => findElementAt(project, GROUND_FLOOR_ID, [x, 15], 0.2)?.kind);

    expect(kinds).toEqual(['plot', undefined]);
  });

  it('exchanges its east and west setbacks when it is mirrored', () => {
    const project = buildPlot();

    const [plot] = unwrapProject(mirrorElements(project, [{ kind: 'plot', id: project.plots[0].id }])).plots;

    expect(getPlotSides(plot).find(({ outward }) => outward[0] > 0.5).setback).toBe(4);
  });

  it('is invalid in a file that omits one of its sides', () => {
    const project = buildPlot();
    const plots = [{ ...project.plots[0], sides: project.plots[0].sides.slice(1) }];

    expect(projectSchema.safeParse({ ...project, plots }).error.issues[0].path).toEqual([
      'plots',
      0,
      'sides',
    ]);
  });
});

describe('setPlotSideLength', () => {
  it('keeps a rectangle while two adjacent sides are typed', () => {
    expect(typeSideLengths([25, 40]).plots[0].polygon).toEqual(buildRectangleOutline(0, 0, 25, 40));
  });

  it.each([
    [25, 40, 27.5, 41.2],
    [18.35, 32, 12, 29],
  ])('keeps all of the lengths %d, %d, %d and %d m', (...lengths) => {
    const sides = getPlotSides(typeSideLengths(lengths).plots[0]);

    expect(sides.map(({ length }) => length)).toEqual(lengths.map((length) => expect.closeTo(length, 4)));
  });

  it('rejects a side that is longer than the typed ones together', () => {
    const project = typeSideLengths([20, 30, 20]);

    expect(setPlotSideLength(project, project.plots[0].id, 3, 71).error.code).toBe('sidesDoNotMeet');
  });
});

describe('setPlotOutline', () => {
  it('gives both halves of a divided side its setback', () => {
    const project = buildPlot();
    const polygon = [...OUTLINE.slice(0, 2), [24, 15], ...OUTLINE.slice(2)];

    expect(getSetbacks(setPlotOutline(project, project.plots[0].id, polygon))).toEqual([1, 2, 2, 3, 4]);
  });
});

describe('setPlotSetback', () => {
  it('sets every side without a side index', () => {
    const project = buildPlot();

    expect(getSetbacks(setPlotSetback(project, project.plots[0].id, 5))).toEqual([5, 5, 5, 5]);
  });
});
