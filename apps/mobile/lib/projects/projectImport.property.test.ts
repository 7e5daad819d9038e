import { randomUUID } from 'node:crypto';

import {
  computeBom,
  getFloorSolids,
  parseProjectFile,
  ProjectFileError,
  serializeProjectBundle,
} from '@atrio/engine';
import { parseSh3dFile, Sh3dFileError } from '@atrio/importers';
import { buildCabinXml, zipHomeXml } from '@test/builders/sweetHomes';
import { buildTracedProject, PLAN_IMAGE } from '@test/builders/tracedProjects';
import { createFakeServices } from '@test/fakes/fakeServices';
import fc from 'fast-check';

import { createAutosaveStore } from '../stores/autosaveStore';
import { loadProjectBundle } from './projectBundles';
import { importFile } from './projectImport';
import { createProjectLibrary } from './projectLibrary';

const RUN_OPTIONS = { seed: 1101, numRuns: Number(process.env.MUTATION_COUNT ?? 150), endOnFailure: true };
const HOME_XML = buildCabinXml();
const { project: CABIN } = parseSh3dFile(zipHomeXml(HOME_XML));
const PROJECT_TEXT = serializeProjectBundle({
  project: buildTracedProject(CABIN, PLAN_IMAGE.id, CABIN.floors[0].id),
  images: [PLAN_IMAGE],
});
const BACKUP_TEXT = `{"schemaVersion":1,"projects":[${PROJECT_TEXT},${PROJECT_TEXT}]}`;

const NUMBERS = [
  '0',
  '-1',
  '0.0001',
  '0.5',
  '3.1415927',
  '6.28318',
  '19',
  '450',
  '19999',
  '499999',
  '1e308',
  '-1e-320',
];
const XML_VALUES = [
  ...NUMBERS,
  '',
  'NaN',
  'Infinity',
  '12,5',
  '__proto__',
  'Ático',
  '家'.repeat(70),
  '<',
  '&x;',
];
const JSON_VALUES = [...NUMBERS, 'null', 'true', '""', '"__proto__"', '[]', '{}', ''];

/** Generates `text` with up to `maxLength` of the matches of `pattern` replaced by `values`. */
function mutateText(text: string, pattern: RegExp, values: string[], maxLength: number) {
  const mutation = fc.tuple(fc.nat(text.match(pattern).length - 1), fc.constantFrom(...values));
  return fc.noBias(fc.array(mutation, { minLength: 1, maxLength })).map((mutations) => {
    const valuesByIndex = new Map(mutations);
    let matchIndex = 0;
    return text.replace(pattern, (match) => valuesByIndex.get(matchIndex++) ?? match);
  });
}

function mutateBytes(bytes: Uint8Array) {
  return fc
    .noBias(fc.tuple(fc.nat(bytes.length - 1), fc.nat(255)))
    .map(([index, value]) => bytes.slice().fill(value, index, index + 1));
}

it.each([
  ['Home.xml values', 1, mutateText(HOME_XML, /(?<==')[^']*/g, XML_VALUES, 6).map(zipHomeXml)],
  ['Home.xml markup', 1, mutateText(HOME_XML, /\w+|[<>/']/g, XML_VALUES, 1).map(zipHomeXml)],
  ['zip bytes', 1, mutateBytes(zipHomeXml(HOME_XML))],
  ['JSON values', 2, mutateText(BACKUP_TEXT, /(?<=":)[^,[{}]+/g, JSON_VALUES, 2)],
  ['JSON bytes', 2, mutateBytes(new TextEncoder().encode(BACKUP_TEXT))],
])('stores usable projects and reports the others for mutated %s', async (_, projectCount, contents) => {
  const property = fc.asyncProperty(contents, async (content) => {
    const services = createFakeServices();
    const library = createProjectLibrary(
      services,
      createAutosaveStore(services.projectRepository),
      randomUUID,
    );

    const result = await importFile(
      library,
      services.fileStorage,
      await services.preparePickedFile(content),
    ).catch((error) => {
      if (!(error instanceof ProjectFileError || error instanceof Sh3dFileError)) throw error;
    });

    const skippedCount = result?.omissions.filter(({ part }) => part === 'project').length ?? projectCount;
    expect(services.projectRows.size).toBe(projectCount - skippedCount);
    for (const id of services.projectRows.keys()) {
      const bundle = await loadProjectBundle(services.projectRepository, await library.loadProject(id));
      const [project] = parseProjectFile(serializeProjectBundle(bundle));
      expect(project.floors.flatMap((floor) => getFloorSolids(project, floor.id))).not.toHaveLength(0);
      expect(computeBom(project).filter(({ quantity }) => !Number.isFinite(quantity))).toEqual([]);
    }
  });
  await fc.assert(property, RUN_OPTIONS);
});
