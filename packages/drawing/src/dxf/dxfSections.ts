import type { Bounds, UnitSystem } from '@atrio/engine';

import type { Block } from './dxfEntities';
import { CODES, createPointTags, formatTags, type HandleSequence, type Tag } from './dxfTags';
import { DXF_UNITS } from './dxfUnits';

/** AutoCAD 2007, the first version whose text is UTF-8. */
const DXF_VERSION = 'AC1021';
/** The header precedes the entities, so it names a handle that no file reaches. */
const FIRST_UNUSED_HANDLE = '10000000';

export const SECTION_END = formatTags([[CODES.type, 'ENDSEC']]);

export function formatSectionStart(name: string): string {
  return formatTags([
    [CODES.type, 'SECTION'],
    [CODES.name, name],
  ]);
}

export function formatSection(name: string, content: string): string {
  return formatSectionStart(name) + content + SECTION_END;
}

export function formatHeader({ minX, minY, maxX, maxY }: Bounds, unitSystem: UnitSystem): string {
  const { insertionUnits, measurement, lengthFormat } = DXF_UNITS[unitSystem];
  const variables: Record<string, Tag[]> = {
    $ACADVER: [[CODES.text, DXF_VERSION]],
    $HANDSEED: [[CODES.handle, FIRST_UNUSED_HANDLE]],
    $INSUNITS: [[CODES.flags, insertionUnits]],
    $MEASUREMENT: [[CODES.flags, measurement]],
    $LUNITS: [[CODES.flags, lengthFormat]],
    $EXTMIN: createPointTags([minX, minY]),
    $EXTMAX: createPointTags([maxX, maxY]),
  };
  return formatTags(
    Object.entries(variables).flatMap(([name, tags]): Tag[] => [[CODES.variable, name], ...tags]),
  );
}

export function formatBlock({ name, recordHandle, content }: Block, handles: HandleSequence): string {
  const createMarkerTags = (type: string, subclass: string): Tag[] => [
    [CODES.type, type],
    [CODES.handle, handles.createHandle()],
    [CODES.owner, recordHandle],
    [CODES.subclass, 'AcDbEntity'],
    [CODES.layer, '0'],
    [CODES.subclass, subclass],
  ];
  const isAnonymous = name.startsWith('*D');
  const start = formatTags([
    ...createMarkerTags('BLOCK', 'AcDbBlockBegin'),
    [CODES.name, name],
    [CODES.flags, isAnonymous ? 1 : 0],
    ...createPointTags([0, 0]),
  ]);
  return start + content + formatTags(createMarkerTags('ENDBLK', 'AcDbBlockEnd'));
}

/** Returns the objects that AutoCAD requires: the root and group dictionaries, and the layers' plot style. */
export function formatObjects(plotStyleHandle: string, handles: HandleSequence): string {
  const [rootHandle, groupsHandle, plotStylesHandle] = Array.from({ length: 3 }, () =>
    handles.createHandle(),
  );
  const codes = { entryName: 3, defaultEntry: 340, entryHandle: 350 };
  const createObjectTags = (type: string, handle: string, owner: string): Tag[] => [
    [CODES.type, type],
    [CODES.handle, handle],
    [CODES.owner, owner],
  ];
  const createEntryTags = (entries: Record<string, string>): Tag[] => [
    [CODES.subclass, 'AcDbDictionary'],
    ...Object.entries(entries).flatMap(([name, handle]): Tag[] => [
      [codes.entryName, name],
      [codes.entryHandle, handle],
    ]),
  ];
  return formatTags([
    ...createObjectTags('DICTIONARY', rootHandle, '0'),
    ...createEntryTags({ ACAD_GROUP: groupsHandle, ACAD_PLOTSTYLENAME: plotStylesHandle }),
    ...createObjectTags('DICTIONARY', groupsHandle, rootHandle),
    ...createEntryTags({}),
    ...createObjectTags('ACDBDICTIONARYWDFLT', plotStylesHandle, rootHandle),
    ...createEntryTags({ Normal: plotStyleHandle }),
    [CODES.subclass, 'AcDbDictionaryWithDefault'],
    [codes.defaultEntry, plotStyleHandle],
    ...createObjectTags('ACDBPLACEHOLDER', plotStyleHandle, plotStylesHandle),
  ]);
}
