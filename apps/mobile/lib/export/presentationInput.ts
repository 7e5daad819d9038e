import type { PresentationInput, PresentationPlan } from '@atrio/drawing';
import {
  type DisplayFormat,
  formatLength,
  getDirection,
  getDistance,
  MIN_USABLE_HEADROOM,
  type Room,
  type Segment,
  type TaskOptions,
} from '@atrio/engine';
import type { FrameSize } from '@atrio/scene';

import { i18n } from '../i18n/i18n';
import { getRoomSizeLines } from '../floor-scale/scaleReferences';
import type { BrochureView } from './brochureViews';
import { createSheetLabels, type ExportSource } from './sheetInput';

export type ImageEncoding = 'png' | 'jpeg';

/** Draws what needs Skia or GL. Both methods resolve to the bytes of an image file. */
export interface PictureRenderer {
  renderPlan(
    plan: PresentationPlan,
    size: FrameSize,
    encoding: ImageEncoding,
    options: TaskOptions,
  ): Promise<Uint8Array>;
  /** The image is a JPEG. */
  renderView(view: BrochureView, size: FrameSize, options: TaskOptions): Promise<Uint8Array>;
}

export interface PresentationSource extends ExportSource {
  pictureRenderer: PictureRenderer;
}

/** Formats the overall size of `room` as "3.80 × 4.10 m", with the side that runs across the page first. */
function formatRoomSize(room: Room, displayFormat: DisplayFormat): string {
  const getSlope = (line: Segment): number => Math.abs(getDirection(...line)[1]);
  const [width, length] = getRoomSizeLines(room)
    .sort((a, b) => getSlope(a) - getSlope(b))
    .map((line) => formatLength(getDistance(...line), displayFormat));
  return `${width.replace(/\sm$/, '')} × ${length}`;
}

export function createPresentationInput(
  source: Pick<ExportSource, 'project' | 'language'>,
): PresentationInput {
  const { project, language } = source;
  const t = i18n.getFixedT(language, 'export');
  const displayFormat = { unitSystem: project.unit, language };
  const headroom = formatLength(MIN_USABLE_HEADROOM, displayFormat);
  return {
    project,
    displayFormat,
    labels: {
      ...createSheetLabels(source),
      getRoomSize: (room) => formatRoomSize(room, displayFormat),
      getFigureLabel: (name, count) => t(`presentation.figures.${name}`, { count, headroom }),
      totalArea: t('presentation.totalArea'),
      excludedAreas: t('presentation.excludedAreas'),
      sizeNote: t('presentation.sizeNote'),
    },
  };
}
