import type { Task } from '@atrio/engine';

import type { XmlElement } from './homeXml';
import type { ImportReport } from './importReport';

const ANNOTATION_TAGS = ['polyline', 'backgroundImage'] as const;
/** The roles of the cameras that the user saved. The other cameras hold the current view. */
const SAVED_CAMERA_ROLES = new Set<string | undefined>(['storedCamera', 'cameraPath']);
const DETAIL_ATTRIBUTES = ['price', 'description'] as const;
const COLOR_ATTRIBUTES = [
  'color',
  'floorColor',
  'ceilingColor',
  'leftSideColor',
  'rightSideColor',
  'topColor',
  'groundColor',
];

function reportElement(element: XmlElement, report: ImportReport): void {
  const { tag, attributes, children } = element;
  const name = attributes.name ?? '';
  const annotationKind = SAVED_CAMERA_ROLES.has(attributes.attribute)
    ? 'camera'
    : ANNOTATION_TAGS.find((annotationTag) => annotationTag === tag);
  if (annotationKind) report.skippedItems.push({ kind: annotationKind, name, reason: 'unsupported' });
  if (tag === 'baseboard') report.skippedItems.push({ kind: tag, name, reason: 'unsupportedDetail' });
  for (const kind of DETAIL_ATTRIBUTES) {
    if (attributes[kind]) report.skippedItems.push({ kind, name, reason: 'unsupportedDetail' });
  }
  for (const child of children) reportElement(child, report);
}

function hasFinishes({ tag, attributes, children }: XmlElement): boolean {
  return tag === 'texture' || COLOR_ATTRIBUTES.some((key) => attributes[key]) || children.some(hasFinishes);
}

/** Reports the elements and attributes under `root` that a project has no field for. */
export function* reportUnsupportedContent(root: XmlElement, report: ImportReport): Task<void> {
  let hasAnyFinish = false;
  for (const [index, element] of root.children.entries()) {
    reportElement(element, report);
    hasAnyFinish ||= hasFinishes(element);
    yield (index + 1) / root.children.length;
  }
  if (hasAnyFinish) report.adjustedItems.push({ kind: 'finishes', name: '', reason: 'finishesReplaced' });
}
