import { MAX_FLOOR_COUNT } from '@atrio/engine';
import { strToU8, zipSync } from 'fflate';

import {
  buildCabinXml,
  buildElement,
  buildHomeWall,
  buildHomeXml,
  buildLevel,
  buildPiece,
  importHomeElements,
  zipHomeXml,
} from '@test/builders/sweetHomes';

import { MAX_HOME_XML_BYTES, parseSh3dFile } from './parseSh3dFile';

const CABIN_XML = buildCabinXml();
const DIRECTORY_SIGNATURE = 'PK\x01\x02';
const ORIGINAL_SIZE_OFFSET = 24;

function importWithoutIds(xml: string) {
  const text = JSON.stringify(parseSh3dFile(zipHomeXml(xml)));
  return JSON.parse(text, (key, value) =>
    /^(id|(project|floor|toFloor|wall|arc)Id|\w+edAt)$/.test(key) ? undefined : value,
  );
}

/** Returns `archive` with another declared size for its first entry. */
function declareEntrySize(archive: Uint8Array, byteCount: number) {
  const bytes = Buffer.from(archive);
  bytes.writeUInt32LE(byteCount, bytes.indexOf(DIRECTORY_SIGNATURE) + ORIGINAL_SIZE_OFFSET);
  return bytes;
}

function buildArchiveWithChangedDigit() {
  const bytes = Buffer.from(zipSync({ 'Home.xml': strToU8(CABIN_XML) }, { level: 0 }));
  bytes.write('9', bytes.indexOf('800'));
  return bytes;
}

describe('parseSh3dFile', () => {
  it('names the project after the saved home', () => {
    expect(importHomeElements().project.name).toBe('Cabaña');
  });

  it('prefers the name of the picked file', () => {
    expect(parseSh3dFile(zipHomeXml(CABIN_XML), { fileName: 'Piso 2.SH3D' }).project.name).toBe('Piso 2');
  });

  it('converts the compass and the location to degrees', () => {
    const compass = buildElement('compass', {
      northDirection: 1.5707964,
      latitude: Math.PI / 4,
      longitude: -Math.PI / 6,
    });

    expect(importHomeElements(compass).project).toMatchObject({
      northAngle: 90,
      latitude: 45,
      longitude: -30,
    });
  });

  it('lists a free line as skipped', () => {
    expect(importHomeElements('<polyline/>').skippedItems).toEqual([
      { kind: 'polyline', name: '', reason: 'unsupported' },
    ]);
  });

  it.each([
    ['a byte-order mark', `\ufeff${CABIN_XML}`],
    ['CRLF line ends', CABIN_XML.replaceAll('\n', '\r\n')],
    ['double quotes', CABIN_XML.replaceAll("'", '"')],
    ['character references', CABIN_XML.replaceAll('ó', '&#243;').replaceAll('ñ', '&#xF1;')],
    ['combining accents', CABIN_XML.replaceAll('ó', 'o\u0301')],
  ])('gives the same result with %s', (_, xml) => {
    expect(importWithoutIds(xml)).toEqual(importWithoutIds(CABIN_XML));
  });

  it('decodes thousands of entities', () => {
    const { skippedItems } = importHomeElements(buildPiece({ name: 'X &amp; Y' }).repeat(3000));

    expect(skippedItems[2999].name).toBe('X & Y');
  });

  it('keeps multi-byte characters in a file of many steps', () => {
    const name = '家'.repeat(50);
    const { skippedItems } = importHomeElements(buildPiece({ name }).repeat(1000));

    expect(skippedItems.filter((item) => item.name === name)).toHaveLength(1000);
  });

  it('does not unpack other entries', () => {
    const archive = zipSync({ 'model.obj': new Uint8Array(1000), 'Home.xml': strToU8(CABIN_XML) });

    expect(parseSh3dFile(declareEntrySize(archive, 4e9)).project.floors).toHaveLength(2);
  });

  const levels = Array.from({ length: MAX_FLOOR_COUNT + 1 }, (_, index) =>
    buildLevel(`${index}`, index * 300),
  );
  it.each([
    ['a file that is not a zip', 'notAnArchive', strToU8(CABIN_XML)],
    ['a zip without Home.xml', 'missingHomeXml', zipSync({ Home: new Uint8Array(8) })],
    ['a truncated zip', 'damagedArchive', zipHomeXml(CABIN_XML).subarray(0, 300)],
    ['a wrong checksum', 'damagedArchive', buildArchiveWithChangedDigit()],
    [
      'an entry that exceeds its declared size',
      'damagedArchive',
      declareEntrySize(zipHomeXml(CABIN_XML), 100),
    ],
    ['an oversized entry', 'entryTooLarge', declareEntrySize(zipHomeXml(CABIN_XML), MAX_HOME_XML_BYTES + 1)],
    ['truncated XML', 'invalidXml', zipHomeXml(CABIN_XML.replace('</home>', ''))],
    ['an empty Home.xml', 'invalidXml', zipHomeXml('')],
    ['long, truncated XML', 'invalidXml', zipHomeXml(`<home>${buildPiece().repeat(1000)}`)],
    ['another root element', 'invalidXml', zipHomeXml(buildHomeWall([0, 0], [1, 1]))],
    ['too many levels', 'countLimitExceeded', zipHomeXml(buildHomeXml(...levels))],
  ])('rejects %s with %s', (_, code, bytes) => {
    expect(() => parseSh3dFile(bytes)).toThrow(expect.objectContaining({ code }));
  });
});
