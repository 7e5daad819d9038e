import {
  deleteElement,
  type ElementRef,
  expandBounds,
  getBounds,
  getFloorEntities,
  getFloorGeometry,
  getWallOpenings,
  type Opening,
} from '@atrio/engine';
import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useRunCommand } from '@/components/plan-editor/useRunCommand';
import { AppText, Button } from '@/components/ui';
import { overlayColors, spacing } from '@/constants/theme';
import type { ToolEvent } from '@/lib/editor-tools/editorTool';
import { getTouchRadius, type Zoom } from '@/lib/editor-tools/touchTarget';
import { useProject, useProjectStore, useServices } from '@/lib/hooks';
import { getWallCorners } from '@/lib/floor-scale/floorAlignment';
import { findWallPart, switchOpeningKind } from '@/lib/picture-plan/planCorrections';
import { dismissAllToasts, showToast } from '@/lib/stores/toastStore';

import { FloorCanvas, type FloorStepProps } from './FloorCanvas';
import { recordHighlightedPlan } from './overlayPictures';
import { StepScreen } from './StepScreen';

const LEGEND_ENTRIES = ['walls', 'doors', 'windows'] as const;
/** In meters. It shows the start of any pictured wall that was missed. */
const FRAME_MARGIN = 0.5;

export function CheckStep({
  header,
  floorId,
  base64,
  onNext,
}: FloorStepProps & { onNext: () => void }): ReactNode {
  const { t } = useTranslation(['picturePlan', 'importer', 'common']);
  const project = useProject();
  const runCommand = useRunCommand();
  const { haptics } = useServices();
  const canUndo = useProjectStore((state) => state.canUndo);
  const undo = useProjectStore((state) => state.undo);
  const [framedBounds] = useState(() =>
    expandBounds(getBounds(getWallCorners(project, floorId)), FRAME_MARGIN),
  );
  const hasSeveralPlans = getFloorGeometry(project, floorId).footprint.length > 1;
  const walls = getFloorEntities(project.walls, floorId);
  const openings = walls.flatMap(({ id }) => getWallOpenings(project, id));
  const doorCount = openings.filter(({ kind }) => kind === 'door').length;
  const counts = { walls: walls.length, doors: doorCount, windows: openings.length - doorCount };

  useEffect(() => dismissAllToasts, []);

  function removeElement(element: ElementRef): void {
    runCommand((current) => deleteElement(current, element));
  }

  function switchOpening(opening: Opening): void {
    if (!runCommand((current) => switchOpeningKind(current, opening)).ok) return;
    showToast({
      message: t(opening.kind === 'door' ? 'check.nowWindow' : 'check.nowDoor'),
      action: {
        label: t('importer:trace.remove'),
        onPress: () => removeElement({ kind: 'opening', id: opening.id }),
      },
    });
  }

  function correctTappedElement(event: ToolEvent, zoom: Zoom): void {
    if (event.type !== 'pointerUp' || !event.isTap) return;
    const element = findWallPart(project, floorId, event.point, getTouchRadius(zoom));
    if (!element) return;
    haptics.playTick();
    dismissAllToasts();
    const opening = openings.find(({ id }) => id === element.id);
    if (opening) switchOpening(opening);
    else removeElement(element);
  }

  function undoCorrection(): void {
    dismissAllToasts();
    undo();
  }

  return (
    <StepScreen
      title={t('check.title')}
      header={header}
      notice={hasSeveralPlans ? t('check.severalPlans') : undefined}
      instruction={t('check.instruction')}
      canvas={
        <FloorCanvas
          floorId={floorId}
          base64={base64}
          framedBounds={framedBounds}
          recordOverlays={(scale) => [recordHighlightedPlan(project, floorId, scale)]}
          onPointerEvent={correctTappedElement}
        />
      }
      secondaryButton={
        <Button
          variant="secondary"
          icon="arrow-undo-outline"
          label={t('common:actions.undo')}
          isRepeatable
          isDisabled={!canUndo}
          onPress={undoCorrection}
        />
      }
      primaryButton={
        <Button label={t('common:actions.next')} isDisabled={walls.length === 0} onPress={onNext} />
      }
    >
      <View style={styles.legend}>
        {LEGEND_ENTRIES.map((name) => (
          <View key={name} style={styles.entry}>
            <View style={[styles.swatch, { backgroundColor: overlayColors[name] }]} />
            <AppText variant="label">{t(`importer:counts.${name}`, { count: counts[name] })}</AppText>
          </View>
        ))}
      </View>
    </StepScreen>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.lg, rowGap: spacing.xs },
  entry: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  swatch: { width: spacing.lg, height: spacing.sm, borderRadius: 2 },
});
