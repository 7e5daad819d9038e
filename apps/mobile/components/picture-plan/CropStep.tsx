import { getBounds, getTraceImageOutline, type Point, subtractVectors, type TraceImage } from '@atrio/engine';
import { type ReactNode, useCallback, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui';
import type { ToolEvent } from '@/lib/editor-tools/editorTool';
import { getTouchRadius, type Zoom } from '@/lib/editor-tools/touchTarget';
import { type CropHandle, dragCropHandle, findCropHandle } from '@/lib/picture-plan/cropInput';
import type { Quad } from '@/lib/picture-plan/perspective';
import type { PickedImage } from '@/lib/services/imagePicker';

import { recordCropOverlay } from './overlayPictures';
import { PictureCanvas } from './PictureCanvas';
import { type StepHeader, StepScreen } from './StepScreen';

interface CropStepProps {
  header: StepHeader;
  image: PickedImage;
  quad: Quad;
  /** True if no plan was found in `quad`. */
  hasNoPlan: boolean;
  onQuadChange: (quad: Quad) => void;
  onRecognize: () => void;
  onTrace: () => void;
}

/** The handles are far apart, so they can be easier to hit than other touch targets. */
const HANDLE_RADIUS_FACTOR = 1.5;

/** Converts between pixels and the canvas's coordinates, whose y axis points up. */
function flipPoint([x, y]: Point): Point {
  return [x, -y];
}

function getPixelPlacement({ width, height }: PickedImage): TraceImage {
  return {
    imageId: '',
    x: width / 2,
    y: -height / 2,
    width,
    height,
    rotation: 0,
    opacity: 1,
    isVisible: true,
    isCalibrated: false,
  };
}

export function CropStep({
  header,
  image,
  quad,
  hasNoPlan,
  onQuadChange,
  onRecognize,
  onTrace,
}: CropStepProps): ReactNode {
  const { t } = useTranslation('picturePlan');
  const placement = useMemo(() => getPixelPlacement(image), [image]);
  const [draggedQuad, setDraggedQuad] = useState<Quad | null>(null);
  // The finger can lift before its last move has rendered.
  const lastQuadRef = useRef(quad);
  const recordOverlays = useCallback(
    (scale: number) => [
      recordCropOverlay(getTraceImageOutline(placement), (draggedQuad ?? quad).map(flipPoint), scale),
    ],
    [draggedQuad, placement, quad],
  );

  function findHandle(point: Point, zoom: Zoom): CropHandle | undefined {
    return findCropHandle(quad, flipPoint(point), HANDLE_RADIUS_FACTOR * getTouchRadius(zoom));
  }

  function handlePointerEvent(event: ToolEvent, zoom: Zoom): void {
    if (event.type === 'pointerDown') lastQuadRef.current = quad;
    if (event.type === 'pointerUp') onQuadChange(lastQuadRef.current);
    if (event.type !== 'pointerMove') return setDraggedQuad(null);
    const handle = findHandle(event.downPoint, zoom);
    if (!handle) return;
    const offset = flipPoint(subtractVectors(event.point, event.downPoint));
    lastQuadRef.current = dragCropHandle(quad, handle, offset, image) ?? lastQuadRef.current;
    setDraggedQuad(lastQuadRef.current);
  }

  const traceButton = (
    <Button variant={hasNoPlan ? 'primary' : 'secondary'} label={t('crop.trace')} onPress={onTrace} />
  );
  return (
    <StepScreen
      title={t('crop.title')}
      header={header}
      instruction={t(hasNoPlan ? 'crop.noPlanAdvice' : 'crop.instruction')}
      canvas={
        <PictureCanvas
          base64={image.base64}
          placement={placement}
          framedBounds={getBounds(getTraceImageOutline(placement))}
          recordOverlays={recordOverlays}
          isDraggable={(point, zoom) => findHandle(point, zoom) !== undefined}
          onPointerEvent={handlePointerEvent}
        />
      }
      notice={hasNoPlan ? t('crop.noPlan') : undefined}
      secondaryButton={!hasNoPlan && traceButton}
      primaryButton={hasNoPlan ? traceButton : <Button label={t('crop.recognize')} onPress={onRecognize} />}
    />
  );
}
