import type { Language } from '@atrio/catalog';
import {
  getWallFixtures,
  SHEET_KINDS,
  type SheetInput,
  type SheetKind,
  type SheetLabels,
} from '@atrio/drawing';
import { hasGround, type Project, type RegionalFormat, runInSlices } from '@atrio/engine';
import { type ExportLoaders, loadObjectSolids, loadSceneSolids } from '@atrio/scene';

import { getCompassName } from '../i18n/compassNames';
import { getFloorName, getRoomName } from '../i18n/elementNames';
import { i18n } from '../i18n/i18n';
import type { ExportOptions } from './exportOptions';
import { getExportTitle } from './exportTitle';

export interface ExportSource {
  project: Project;
  language: Language;
  regionalFormat?: RegionalFormat;
  loaders: ExportLoaders;
}

export type SheetOptions = Pick<ExportOptions, 'paperName' | 'includesFurniture'>;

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
  const getCompassTitle = (key: 'elevation' | 'wall', direction: number): string =>
    toSentenceCase(
      t(`sheets.${key}`, { direction: getCompassName(translateSiteText, direction, project.northAngle) }),
    );
  return {
    projectTitle: getExportTitle({ project, language }),
    getFloorName: (floor) => getFloorName(translateEditorText, floor),
    getRoomName: (room) => getRoomName(translateEditorText, room),
    getPlanTitle: (kind, floorName) => t(`sheets.${kind}`, { floorName }),
    getElevationTitle: (direction) => getCompassTitle('elevation', direction),
    getWallTitle: (direction) => getCompassTitle('wall', direction),
    getWallElevationsTitle: (roomName, floorName) => t('sheets.wallElevations', { roomName, floorName }),
    getWainscotNote: (material, height) => t('sheets.wainscot', { material, height }),
    getSplashbackNote: (material, height) => t('sheets.splashback', { material, height }),
    getStairLines: (values) => [t('sheets.stairRisers', values), t('sheets.stairGoing', values)],
    getSectionTitle: (letter) => t('sheets.section', { letter }),
    getPlotCaption: (values) => t('sheets.plotCaption', values),
    sitePlan: t('sheets.sitePlan'),
    wallTop: t('sheets.wallTop'),
    roofTop: t('sheets.roofTop'),
    highestPoint: t('sheets.highestPoint'),
    installationSymbols: t('sheets.installationSymbols', { returnObjects: true }),
    legend: t('sheets.legend', { returnObjects: true }),
    tagPrefixes: t('sheets.tagPrefixes', { returnObjects: true }),
    titleBlock: t('sheets.titleBlock', { returnObjects: true }),
    roomSchedule: t('sheets.roomSchedule', { returnObjects: true }),
    budget: t('sheets.budget', { returnObjects: true }),
    openingSchedule: t('sheets.openingSchedule', { returnObjects: true }),
  };
}

/** Returns the sheets that the user chose. By default there is no budget, and a part of a building has no site or facades. */
export function getChosenSheetKinds(project: Project): SheetKind[] {
  const choices: Partial<Record<SheetKind, boolean>> = {
    sitePlan: hasGround(project),
    elevations: !project.isPartOfBuilding,
    budget: false,
    ...project.drawingSettings?.sheetChoices,
  };
  return SHEET_KINDS.filter((kind) => choices[kind] ?? true);
}

/** Returns what the preview, the PDF and the DXF are drawn from, in the project's units and in `source.language`. */
export async function loadSheetInput(
  source: ExportSource,
  options: SheetOptions,
  signal?: AbortSignal,
): Promise<SheetInput> {
  const { project, language, regionalFormat, loaders } = source;
  const { paperName, includesFurniture } = options;
  const sceneSolids = await loadSceneSolids(project, loaders, { signal });
  const fixtures = await runInSlices(getWallFixtures(project), { signal });
  return {
    project,
    paperName,
    includesFurniture,
    sheetKinds: getChosenSheetKinds(project),
    sectionPoints: project.drawingSettings?.sectionPoints,
    sceneSolids,
    fixtureSolids: await loadObjectSolids(project, fixtures, loaders, { signal }),
    displayFormat: { unitSystem: project.unit, language },
    regionalFormat,
    labels: createSheetLabels(source),
    dateText: formatSheetDate(language),
  };
}
