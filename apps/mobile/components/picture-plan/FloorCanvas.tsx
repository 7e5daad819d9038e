import {
  type Bounds,
  findTraceImage,
  formatArea,
  getBounds,
  getFloor,
  getTraceImageOutline,
} from '@atrio/engine';
import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { useDisplayFormat, useProject } from '@/lib/hooks';
import { useFontScale } from '@/lib/hooks/useFontScale';
import { getWallCorners } from '@/lib/floor-scale/floorAlignment';
import { getFloorArea } from '@/lib/floor-scale/scaleReferences';

import { PictureCanvas, type PictureCanvasProps } from './PictureCanvas';
import type { StepHeader } from './StepScreen';

/** The props of a step that edits a floor of the project in context. */
export interface FloorStepProps {
  header: StepHeader;
  floorId: string;
  /** The floor's picture. */
  base64: string | undefined;
}

interface FloorCanvasProps extends Omit<PictureCanvasProps, 'placement' | 'framedBounds' | 'children'> {
  floorId: string;
  /** Defaults to the whole picture. */
  framedBounds?: Bounds;
}

/** A floor over its picture, with its area. */
export function FloorCanvas({ floorId, framedBounds, ...canvasProps }: FloorCanvasProps): ReactNode {
  const { t } = useTranslation('picturePlan');
  const project = useProject();
  const displayFormat = useDisplayFormat();
  const fontScale = useFontScale();
  const traceImage = findTraceImage(project, floorId);
  const placement = useMemo(() => traceImage && { ...traceImage, opacity: 1 }, [traceImage]);
  const corners = [
    ...getWallCorners(project, floorId),
    ...(traceImage ? getTraceImageOutline(traceImage) : []),
  ];
  const area = formatArea(getFloorArea(project, floorId, false), displayFormat);

  return (
    <PictureCanvas
      {...canvasProps}
      placement={placement}
      topInset={spacing.lg * fontScale}
      framedBounds={framedBounds ?? getBounds(corners)}
    >
      <View style={styles.badge}>
        {getFloor(project, floorId).hasEstimatedScale ? (
          <Badge tone="warning" label={t('scale.estimatedArea', { area })} />
        ) : (
          <Badge tone="success" label={t('scale.measuredArea', { area })} />
        )}
      </View>
    </PictureCanvas>
  );
}

const styles = StyleSheet.create({
  badge: { position: 'absolute', top: spacing.sm, left: spacing.sm, pointerEvents: 'none' },
});
