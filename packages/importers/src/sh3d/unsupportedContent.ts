import type { Task } from '@atrio/engine';

import { getChildElements, type XmlElement } from './homeXml';
import type { ImportReport } from './importReport';

const ANNOTATION_TAGS = ['polyline', 'backgroundImage'] as const;
/** The roles of the cameras that the user saved. The other cameras hold the current view. */
const SAVED_CAMERA_ROLES = new Set<string | undefined>(['storedCamera', 'cameraPath']);
const DETAIL_ATTRIBUTES = ['price', 'description'] as const;

function reportElement(element: XmlElement, report: ImportReport): void {
  const { tag, attributes, children } = element;
  const name = attributes.name ?? '';
  const annotationKind = SAVED_CAMERA_ROLES.has(attributes.attribute)
    ? 'camera'
    : ANNOTATION_TAGS.find((annotationTag) => annotationTag === tag);
  if (annotationKind) report.skippedItems.push({ kind: annotationKind, name, reason: 'unsupported' });
  if (tag === 'baseboard') report.skippedItems.push({ kind: tag, name, reason: 'unsupportedDetail' });
  if (getPartColors(element).length > 1)
    report.adjustedItems.push({ kind: 'furniture', name, reason: 'partColorsReplaced' });
  for (const kind of DETAIL_ATTRIBUTES) {
    if (attributes[kind]) report.skippedItems.push({ kind, name, reason: 'unsupportedDetail' });
  }
  for (const child of children) reportElement(child, report);
}

/** Returns the distinct colors that the parts of a piece have. A catalog item takes only one. */
export function getPartColors(piece: XmlElement): string[] {
  return [
    ...new Set(getChildElements(piece, 'material').flatMap(({ attributes }) => attributes.color ?? [])),
  ];
}

function hasTexture({ tag, children }: XmlElement): boolean {
  return tag === 'texture' || children.some(hasTexture);
}

/** Reports the elements and attributes under `root` that a project has no field for. */
export function* reportUnsupportedContent(root: XmlElement, report: ImportReport): Task<void> {
  let hasAnyTexture = false;
  for (const [index, element] of root.children.entries()) {
    reportElement(element, report);
    hasAnyTexture ||= hasTexture(element);
    yield (index + 1) / root.children.length;
  }
  if (hasAnyTexture) report.adjustedItems.push({ kind: 'finishes', name: '', reason: 'texturesReplaced' });
}
