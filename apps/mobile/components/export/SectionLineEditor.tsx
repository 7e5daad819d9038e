import { findSectionLines, moveSectionLine, type SectionLine } from '@atrio/drawing';
import {
  expandBounds,
  findMinimum,
  getBounds,
  getCrossProduct,
  getDirection,
  getDistance,
  interpolatePoint,
  type Point,
  roundPoint,
  subtractVectors,
} from '@atrio/engine';
import type { SkPicture } from '@shopify/react-native-skia';
import { type ReactNode, useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PictureCanvas } from '@/components/picture-plan/PictureCanvas';
import { usePlanTypefaces } from '@/components/plan-editor/rendering/planTypefaces';
import { AppText, Button, ButtonRow, FullScreenOverlay, LoadingView } from '@/components/ui';
import type { ToolEvent } from '@/lib/editor-tools/editorTool';
import { getTouchRadius, type Zoom } from '@/lib/editor-tools/touchTarget';
import type { ExportSource, SheetOptions } from '@/lib/export/sheetInput';

import { PreviewFailure } from './PreviewFailure';
import { recordMainFloor, recordSectionLines } from './rendering/sectionLinePictures';
import { useDrawingSettings } from './useDrawingSettings';
import { useSheetQuery } from './useSheetQuery';

/** The space around the building for the marks of the lines, as a fraction of the longer line. */
const MARGIN_RATIO = 0.1;

interface SectionCanvasProps {
  source: ExportSource;
  savedLines: SectionLine[];
  onMove: (line: SectionLine) => void;
}

function getLineDistance({ segment }: SectionLine, point: Point): number {
  return Math.abs(getCrossProduct(getDirection(...segment), subtractVectors(point, segment[0])));
}

function SectionCanvas({ source, savedLines, onMove }: SectionCanvasProps): ReactNode {
  const { t } = useTranslation('export');
  const typefaces = usePlanTypefaces();
  // A dropped line stays in place until the saved lines are computed again.
  const [drop, setDrop] = useState({ savedLines, lines: savedLines });
  const lines = drop.savedLines === savedLines ? drop.lines : savedLines;
  const [draggedLines, setDraggedLines] = useState<SectionLine[] | null>(null);

  const getPlanPicture = useMemo(() => {
    let latest: { scale: number; picture: SkPicture } | undefined;
    return (scale: number) => {
      if (latest?.scale !== scale) latest = { scale, picture: recordMainFloor(source, { scale, typefaces }) };
      return latest.picture;
    };
  }, [source, typefaces]);
  const recordPictures = useCallback(
    (scale: number) => [
      getPlanPicture(scale),
      recordSectionLines(draggedLines ?? lines, { scale, typefaces }),
    ],
    [getPlanPicture, draggedLines, lines, typefaces],
  );

  function isOnLine(point: Point, zoom: Zoom): boolean {
    return lines.some((line) => getLineDistance(line, point) <= getTouchRadius(zoom));
  }

  function handlePointerEvent(event: ToolEvent, zoom: Zoom): void {
    setDraggedLines(null);
    if (event.type !== 'pointerMove' && event.type !== 'pointerUp') return;
    const isTap = event.type === 'pointerUp' && event.isTap;
    const nearestLine = findMinimum(lines, (line) => getLineDistance(line, event.downPoint));
    if (!nearestLine || !(isTap || isOnLine(event.downPoint, zoom))) return;
    const movedLine = moveSectionLine(nearestLine, event.point);
    const nextLines = lines.map((line) => (line === nearestLine ? movedLine : line));
    if (event.type === 'pointerMove') return setDraggedLines(nextLines);
    setDrop({ savedLines, lines: nextLines });
    onMove(movedLine);
  }

  // Computed once, because the canvas zooms whenever these bounds change.
  const [framedBounds] = useState(() =>
    expandBounds(
      getBounds(lines.flatMap(({ segment }) => segment)),
      MARGIN_RATIO * Math.max(...lines.map(({ segment }) => getDistance(...segment))),
    ),
  );
  return (
    <PictureCanvas
      accessibilityLabel={t('sectionLines.title')}
      framedBounds={framedBounds}
      recordOverlays={recordPictures}
      isDraggable={isOnLine}
      onPointerEvent={handlePointerEvent}
    />
  );
}

interface SectionLineEditorProps {
  source: ExportSource;
  options: SheetOptions;
  onClose: () => void;
}

/** The plan of the main floor, on which the section lines are dragged. The project must have a building. */
export function SectionLineEditor({ source, options, onClose }: SectionLineEditorProps): ReactNode {
  const { t } = useTranslation(['export', 'common']);
  const { settings, updateSettings } = useDrawingSettings();
  const lines = useSheetQuery(source, options, findSectionLines);

  function saveLine({ letter, segment }: SectionLine): void {
    updateSettings({
      sectionPoints: { ...settings.sectionPoints, [letter]: roundPoint(interpolatePoint(...segment, 0.5)) },
    });
  }

  const footer = (
    <>
      <AppText color="textSecondary">{t('sectionLines.hint')}</AppText>
      <ButtonRow>
        <Button
          variant="secondary"
          label={t('sectionLines.reset')}
          isDisabled={!settings.sectionPoints}
          onPress={() => updateSettings({ sectionPoints: undefined })}
        />
        <Button label={t('common:actions.done')} onPress={onClose} />
      </ButtonRow>
    </>
  );
  return (
    <FullScreenOverlay title={t('sectionLines.title')} footer={footer} onClose={onClose}>
      {lines.status === 'loading' && <LoadingView message={t('stages.preparing')} />}
      {lines.status === 'failed' && <PreviewFailure onRetry={lines.reload} />}
      {lines.status === 'loaded' && (
        <SectionCanvas source={source} savedLines={lines.value} onMove={saveLine} />
      )}
    </FullScreenOverlay>
  );
}
