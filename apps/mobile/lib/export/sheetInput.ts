import type { Language } from '@atrio/catalog';
import type { SheetInput, SheetLabels } from '@atrio/drawing';
import type { Project, RegionalFormat } from '@atrio/engine';
import { type ExportLoaders, loadSceneSolids } from '@atrio/scene';

import { getCompassName } from '../i18n/compassNames';
import { getFloorName, getRoomName } from '../i18n/elementNames';
import { i18n } from '../i18n/i18n';
import type { ExportOptions } from './exportOptions';

export interface ExportSource {
  project: Project;
  language: Language;
  regionalFormat?: RegionalFormat;
  loaders: ExportLoaders;
}

export type SheetOptions = Pick<
  ExportOptions,
  'paperName' | 'includesFurniture' | 'includesElevations' | 'includesBudget'
>;

function toSentenceCase(text: string): string {
  return text[0] + text.slice(1).toLowerCase();
}

export function formatSheetDate(language: Language): string {
  return new Date().toLocaleDateString(language, { day: 'numeric', month: 'short', year: 'numeric' });
}

export function createSheetLabels({
  project,
  language,
}: Pick<ExportSource, 'project' | 'language'>): SheetLabels {
  const t = i18n.getFixedT(language, 'export');
  const translateEditorText = i18n.getFixedT(language, 'editor');
  const translateSiteText = i18n.getFixedT(language, 'site');
  return {
    getFloorName: (floor) => getFloorName(translateEditorText, floor),
    getRoomName: (room) => getRoomName(translateEditorText, room),
    getPlanTitle: (floorName) => t('sheets.floorPlan', { floorName }),
    getElevationTitle: (direction) =>
      toSentenceCase(
        t('sheets.elevation', {
          direction: getCompassName(translateSiteText, direction, project.northAngle),
        }),
      ),
    getSectionTitle: (letter) => t('sheets.section', { letter }),
    getPlotCaption: (values) => t('sheets.plotCaption', values),
    sitePlan: t('sheets.sitePlan'),
    wallTop: t('sheets.wallTop'),
    roofTop: t('sheets.roofTop'),
    highestPoint: t('sheets.highestPoint'),
    tagPrefixes: t('sheets.tagPrefixes', { returnObjects: true }),
    titleBlock: t('sheets.titleBlock', { returnObjects: true }),
    roomSchedule: t('sheets.roomSchedule', { returnObjects: true }),
    budget: t('sheets.budget', { returnObjects: true }),
    openingSchedule: t('sheets.openingSchedule', { returnObjects: true }),
  };
}

/** Returns what the preview, the PDF and the DXF are drawn from, in the project's units and in `source.language`. */
export async function loadSheetInput(
  source: ExportSource,
  { paperName, includesFurniture, includesElevations, includesBudget }: SheetOptions,
  signal?: AbortSignal,
): Promise<SheetInput> {
  const { project, language, regionalFormat, loaders } = source;
  return {
    project,
    paperName,
    includesFurniture,
    includesElevations: includesElevations || !project.isPartOfBuilding,
    includesBudget,
    sceneSolids: await loadSceneSolids(project, loaders, { signal }),
    displayFormat: { unitSystem: project.unit, language },
    regionalFormat,
    labels: createSheetLabels(source),
    dateText: formatSheetDate(language),
  };
}
