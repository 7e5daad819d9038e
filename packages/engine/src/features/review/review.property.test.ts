import fc from 'fast-check';

import { doorlessPlanArbitrary, faultyPlanArbitrary } from '@test/arbitraries/reviewPlans';
import { buildProjectWithWalls, buildWall, UPPER_FLOOR_ID } from '@test/builders/projects';
import { getIssues } from '@test/builders/reviewCases';

import { getUnitVector, offsetPoint, rotatePoint } from '../../foundation/math/vector';
import { getWallOpenings } from '../../geometry/openings/openingQueries';
import { mapWallAxis } from '../../geometry/walls/wallAxis';
import { getFloorWalls } from '../../geometry/walls/wallGeometry';
import type { Project } from '../../model/schemas/projectSchema';
import { parseProjectFile, serializeProject } from '../project-files/projectFile';
import { fixReviewIssue } from './fixReviewIssue';
import { getReviewIssueKey } from './reviewIssue';
import { reviewProject } from './reviewProject';

const PARAMETERS = { seed: 7, numRuns: 25 };

function getErrorKeys(project: Project) {
  return reviewProject(project)
    .filter(({ severity }) => severity === 'error')
    .map(getReviewIssueKey);
}

function fixAccessRepeatedly(project: Project): Project {
  for (const issue of getIssues(project, 'roomWithoutAccess').reverse()) {
    const fixedProject = fixReviewIssue(project, issue);
    if (fixedProject) return fixAccessRepeatedly(fixedProject);
  }
  return project;
}

describe('the fixes of random faulty plans', () => {
  const fixes = fc.sample(faultyPlanArbitrary, PARAMETERS).flatMap((project) =>
    reviewProject(project).flatMap((issue) => {
      const fixedProject = fixReviewIssue(project, issue);
      return fixedProject
        ? { project, issue, reloadedProject: parseProjectFile(serializeProject(fixedProject))[0] }
        : [];
    }),
  );

  it('cover walls, openings, stairs and rooms', () => {
    expect(new Set(fixes.map(({ issue }) => issue.code))).toEqual(
      new Set([
        'overlappingWalls',
        'wallGap',
        'openingExceedsWallLength',
        'riserExceedsLimit',
        'roomWithoutAccess',
        'missingWindow',
      ]),
    );
  });

  it('remove their issue', () => {
    for (const { issue, reloadedProject } of fixes) {
      expect(reviewProject(reloadedProject).map(getReviewIssueKey)).not.toContain(getReviewIssueKey(issue));
    }
  });

  it('add no error', () => {
    for (const { project, reloadedProject } of fixes) {
      expect(getErrorKeys(project)).toEqual(expect.arrayContaining(getErrorKeys(reloadedProject)));
    }
  });
});

it('makes every room of a doorless plan reachable by repeated fixes', () => {
  const property = fc.property(doorlessPlanArbitrary, (project) => {
    expect(getErrorKeys(fixAccessRepeatedly(project))).toEqual([]);
  });
  fc.assert(property, PARAMETERS);
});

it('never gives an upper room a door into the air', () => {
  const property = fc.property(doorlessPlanArbitrary, fc.boolean(), (plan, hasStair) => {
    const project = fixAccessRepeatedly(hasStair ? plan : { ...plan, stairs: [] });
    const facades = getFloorWalls(project, UPPER_FLOOR_ID).walls.filter(({ isExterior }) => isExterior);
    expect(facades.flatMap(({ wall }) => getWallOpenings(project, wall.id))).toEqual([]);
  });
  fc.assert(property, PARAMETERS);
});

it('never reports a corner or a T-junction', () => {
  const thicknessArbitrary = fc.integer({ min: 5, max: 100 }).map((centimeters) => centimeters / 100);
  const junctionArbitrary = fc.record({
    x: fc.integer({ min: 0, max: 6 }),
    angle: fc.integer({ min: 5, max: 175 }),
    rotation: fc.integer({ min: 0, max: 359 }),
    thicknesses: fc.tuple(thicknessArbitrary, thicknessArbitrary),
  });
  const property = fc.property(junctionArbitrary, ({ x, angle, rotation, thicknesses }) => {
    const walls = [
      buildWall([0, 0], [6, 0], { thickness: thicknesses[0] }),
      buildWall([x, 0], offsetPoint([x, 0], getUnitVector(angle), 4), { thickness: thicknesses[1] }),
    ].map((wall) => mapWallAxis(wall, (point) => rotatePoint(point, rotation)));
    expect(getIssues(buildProjectWithWalls(walls), 'overlappingWalls')).toEqual([]);
  });
  fc.assert(property, { ...PARAMETERS, numRuns: 300 });
});
