import { readdirSync, readFileSync } from 'node:fs';

import { getObjectSize, getWallLength, parseStoredProject, suggestLengths } from '@atrio/engine';

import { getObjectSizeRange, LENGTH_RANGES } from './lengthRanges';

const TEMPLATE_DIRECTORY = 'apps/mobile/assets/templates';

/** Returns the values of each element's fields by the name of their range. */
function getFieldValues({ floors, walls, openings, stairs, ramps, roofs, terrainFeatures, objects }) {
  return [
    ...floors.map((floor) => ({ floorElevation: floor.elevation, floorHeight: floor.height })),
    ...walls.map((wall) => ({ wallLength: getWallLength(wall), wallHeight: wall.height })),
    ...openings.map(({ kind, width, height, sill, offset }) => ({
      [`${kind}Width`]: width,
      [kind === 'door' ? 'doorThreshold' : 'windowSill']: sill,
      openingHeight: height,
      distance: offset,
    })),
    ...stairs.map((stair) => ({ stairWidth: stair.width, stairRiser: stair.riser, stairTread: stair.tread })),
    ...ramps.map((ramp) => ({ rampWidth: ramp.width })),
    ...roofs.map((roof) => ({ roofOverhang: roof.overhang, roofBaseHeight: roof.baseHeight })),
    ...terrainFeatures.map((feature) => ({ terrainHeight: feature.depthOrHeight })),
    ...objects.map((object) => ({ objectElevation: object.z })),
    ...objects.flatMap((object) =>
      Object.values(getObjectSize(object)).map((objectSize) => ({ objectSize })),
    ),
  ];
}

describe('LENGTH_RANGES', () => {
  it.each(readdirSync(TEMPLATE_DIRECTORY).filter((name) => name.endsWith('.json')))(
    'contain the values of %s',
    (fileName) => {
      const ranges = { ...LENGTH_RANGES, objectSize: getObjectSizeRange(1) };
      const project = parseStoredProject(readFileSync(`${TEMPLATE_DIRECTORY}/${fileName}`, 'utf8'));
      const entries = getFieldValues(project).flatMap(Object.entries);

      expect(entries.filter(([name, value]) => value < ranges[name].min || value > ranges[name].max)).toEqual(
        [],
      );
    },
  );

  it.each([
    ['stairWidth', '36', 'feet', ['36"']],
    ['ceilingHeight', '96', 'feet', ['96"']],
    ['wallHeight', '42', 'feet', ['42"', "42'"]],
    ['roofOverhang', '18', 'feet', ['18"', "18'"]],
    ['doorWidth', '3', 'inches', ["3'"]],
    ['doorWidth', '16', 'inches', ["16'", '16"']],
    ['windowSill', '3', 'inches', ["3'", '3"']],
    ['windowSill', '0', 'inches', []],
    ['stairRiser', '10', 'inches', []],
  ])('for an imperial %s of %s in %s suggest %j', (name, text, imperialUnit, expected) => {
    expect(suggestLengths(text, LENGTH_RANGES[name], 'imperial', imperialUnit)).toEqual(expected);
  });

  it.each([
    ['wallLength', '350', ['350 cm', '350 m']],
    ['wallLength', '3500', ['3500 mm']],
    ['wallThickness', '20', ['20 cm']],
    ['wallThickness', '100', ['100 mm']],
    ['ceilingHeight', '2400', ['2400 mm']],
    ['doorWidth', '0.5', []],
  ])('for a metric %s of %s suggest %j', (name, text, expected) => {
    expect(suggestLengths(text, LENGTH_RANGES[name], 'metric', 'feet')).toEqual(expected);
  });
});
