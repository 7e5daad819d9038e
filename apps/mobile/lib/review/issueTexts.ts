import {
  type DisplayFormat,
  formatArea,
  formatLength,
  formatNumber,
  getFloor,
  MAX_COMFORTABLE_RISER,
  MIN_HEADROOM,
  type Project,
  findEntity,
  getObjectName,
  type ReviewFixAction,
  type ReviewIssue,
} from '@atrio/engine';
import type { TFunction } from 'i18next';

import { getCompassName } from '../i18n/compassNames';
import { getFloorName, getRoomName } from '../i18n/elementNames';
import type reviewTexts from '../i18n/en/review';

export interface ReviewLocale {
  displayFormat: DisplayFormat;
  t: TFunction<'review'>;
  editorT: TFunction<'editor'>;
  siteT: TFunction<'site'>;
}

const CENTIMETERS_PER_METER = 100;
const NO_BREAK_SPACE = '\u00a0';

function formatSmallLength(meters: number, format: DisplayFormat): string {
  if (format.unitSystem === 'imperial') return formatLength(meters, format, 'inches');
  const options = { fractionDigits: 1, minFractionDigits: 0 };
  return `${formatNumber(meters * CENTIMETERS_PER_METER, format.language, options)} cm`;
}

function preventLineBreaks(text: string): string {
  return text.replace(/ /g, NO_BREAK_SPACE);
}

/** Returns the name that the issues about a room, an opening, a kitchen run or an object use. Others use none. */
function getElementName(locale: ReviewLocale, project: Project, id?: string | null): string {
  if (!id) return '';
  const room = findEntity(project, 'rooms', id);
  if (room) return getRoomName(locale.editorT, room);
  const opening = findEntity(project, 'openings', id);
  if (opening) return locale.t(`openingKinds.${opening.kind}`);
  if (findEntity(project, 'kitchenRuns', id)) return locale.editorT('tools.kitchenRun');
  const object = findEntity(project, 'objects', id);
  return object ? getObjectName(object, locale.displayFormat.language) : '';
}

export function describeIssue(
  locale: ReviewLocale,
  project: Project,
  issue: ReviewIssue,
): { title: string; detail: string } {
  const { t, editorT, displayFormat } = locale;
  const { messageKey, measurement = 0 } = issue;
  const values = {
    element: getElementName(locale, project, issue.elementId),
    relatedElement: getElementName(locale, project, issue.relatedElementId),
    floor: getFloorName(editorT, getFloor(project, issue.floorId)),
    length: preventLineBreaks(formatLength(measurement, displayFormat)),
    size: preventLineBreaks(formatSmallLength(measurement, displayFormat)),
    area: preventLineBreaks(formatArea(measurement, displayFormat)),
    maxRiser: preventLineBreaks(formatSmallLength(MAX_COMFORTABLE_RISER, displayFormat)),
    minHeadroom: preventLineBreaks(formatLength(MIN_HEADROOM, displayFormat)),
  };
  return { title: t(`issues.${messageKey}.title`, values), detail: t(`issues.${messageKey}.detail`, values) };
}

function getFixTextKey(issue: ReviewIssue, action: ReviewFixAction): keyof typeof reviewTexts.fixes {
  if (action.type === 'closeGap') return action.addsDoor ? 'closeGapWithDoor' : 'closeGap';
  if (action.type !== 'addDoor') return action.type;
  const entersReportedRoom = action.roomId === issue.elementId;
  if (action.fromRoomId === null) return entersReportedRoom ? 'addOutsideDoor' : 'addEntranceDoor';
  return entersReportedRoom ? 'addDoor' : 'addConnectingDoor';
}

/** Returns the text that announces a fix, and the one that confirms it. */
export function describeFix(
  locale: ReviewLocale,
  project: Project,
  issue: ReviewIssue,
  action: ReviewFixAction,
): { preview: string; result: string } {
  const { t, siteT } = locale;
  const connection = action.type === 'addDoor' || action.type === 'addStair' ? action : undefined;
  const values = {
    room: getElementName(locale, project, connection?.roomId ?? issue.elementId),
    fromRoom: getElementName(locale, project, connection?.fromRoomId),
    direction:
      action.type === 'addWindow'
        ? getCompassName(siteT, action.direction, project.northAngle).toLowerCase()
        : '',
  };
  const key = getFixTextKey(issue, action);
  return { preview: t(`fixes.${key}.preview`, values), result: t(`fixes.${key}.result`, values) };
}
