import {
  type Bounds,
  correctFloor,
  type CommandResult,
  findEntity,
  getBounds,
  getDistance,
  offsetPoint,
  type Point,
  scaleFloor,
} from '@atrio/engine';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { SegmentedControl } from '@/components/ui';
import type { ToolEvent, ToolPreview } from '@/lib/editor-tools/editorTool';
import { createLinePreview, createOutlinePreview } from '@/lib/editor-tools/previewShapes';
import { getTouchRadius, type Zoom } from '@/lib/editor-tools/touchTarget';
import { drawMarks, getMarkedSegment, handleMarkEvent, NO_MARKS } from '@/lib/editor-tools/trace/markInput';
import { useApplyCommand, useProject } from '@/lib/hooks';
import { useIsKeyboardVisible } from '@/lib/hooks/useKeyboardHeight';
import { getAlignedScaling, getWallCorners } from '@/lib/floor-scale/floorAlignment';
import { findLargestRoom, findTappedRoom } from '@/lib/picture-plan/roomMarkers';
import { getRoomSizeLines } from '@/lib/floor-scale/scaleReferences';

import { FloorCanvas, type FloorStepProps } from './FloorCanvas';
import { recordPlanWithPreview } from './overlayPictures';
import { AreaScaleForm, LengthScaleForm } from './ScaleForms';
import { StepScreen } from './StepScreen';

const METHODS = ['room', 'length', 'area'] as const;

/** Sets the scale of a floor from one room's size, a marked length or its total area. */
export function ScaleStep({
  header,
  floorId,
  base64,
  button,
}: FloorStepProps & { button: ReactNode }): ReactNode {
  const { t } = useTranslation(['picturePlan', 'importer']);
  const project = useProject();
  const applyCommand = useApplyCommand();
  const isKeyboardVisible = useIsKeyboardVisible();
  const [chosenMethod, setChosenMethod] = useState<(typeof METHODS)[number]>('room');
  const [roomSide, setRoomSide] = useState({ roomId: '', isWidth: false });
  const [markState, setMarkState] = useState(NO_MARKS);
  const room = findEntity(project, 'rooms', roomSide.roomId) ?? findLargestRoom(project, floorId);
  const method = room ? chosenMethod : 'length';
  const measuredRoom = method === 'room' ? room : undefined;
  const segment = measuredRoom
    ? getRoomSizeLines(measuredRoom)[Number(roomSide.isWidth)]
    : getMarkedSegment(markState);

  function applyScale(factor: number): CommandResult {
    const scaling = getAlignedScaling(project, floorId, factor);
    const result = applyCommand((current) =>
      correctFloor(current, floorId, (home) => scaleFloor(home, floorId, scaling)),
    );
    const marks = markState.marks.map((mark) => offsetPoint(scaling.offset, mark, factor));
    if (result.ok) setMarkState({ marks, drag: null });
    return result;
  }

  function isOnMark(point: Point, zoom: Zoom): boolean {
    return (
      method === 'length' && markState.marks.some((mark) => getDistance(mark, point) <= getTouchRadius(zoom))
    );
  }

  function handlePointerEvent(event: ToolEvent, zoom: Zoom): void {
    const isTap = event.type === 'pointerUp' && event.isTap;
    if (isTap && isKeyboardVisible) return Keyboard.dismiss();
    if (method === 'length') return setMarkState((state) => handleMarkEvent(state, event, zoom));
    const tappedRoom = isTap && findTappedRoom(project, floorId, event.point, getTouchRadius(zoom));
    if (tappedRoom && measuredRoom)
      setRoomSide({ roomId: tappedRoom.id, isWidth: tappedRoom === measuredRoom && !roomSide.isWidth });
  }

  function getPreview(scale: number): ToolPreview {
    if (method === 'length') return { primitives: drawMarks(markState, { metersPerPoint: 1 / scale }) };
    if (!measuredRoom || !segment) return {};
    return {
      primitives: [
        createOutlinePreview(measuredRoom.polygon, measuredRoom.holes),
        createLinePreview([...segment]),
      ],
      vertices: [...segment],
    };
  }

  /** A room's size is printed inside it. A scale bar or an area can be anywhere in the picture. */
  function getFramedBounds(): Bounds | undefined {
    if (!measuredRoom) return undefined;
    return getBounds(isKeyboardVisible ? measuredRoom.polygon : getWallCorners(project, floorId));
  }

  function renderForm(): ReactNode {
    if (method === 'area') return <AreaScaleForm floorId={floorId} onScale={applyScale} />;
    if (!segment) return null;
    const roomLabel = t(roomSide.isWidth ? 'scale.roomWidth' : 'scale.roomLength');
    const label = measuredRoom ? roomLabel : t('importer:trace.distance');
    return (
      <LengthScaleForm
        key={method}
        floorId={floorId}
        label={label}
        length={getDistance(...segment)}
        onScale={applyScale}
      />
    );
  }

  return (
    <StepScreen
      title={t('scale.title')}
      header={header}
      instruction={t(`scale.instructions.${method}`)}
      canvas={
        <FloorCanvas
          floorId={floorId}
          base64={base64}
          framedBounds={getFramedBounds()}
          recordOverlays={(scale) => recordPlanWithPreview(project, floorId, getPreview(scale), scale)}
          isDraggable={isOnMark}
          onPointerEvent={handlePointerEvent}
        />
      }
      primaryButton={button}
    >
      {room && !isKeyboardVisible && (
        <SegmentedControl
          isCompact
          accessibilityLabel={t('scale.method')}
          options={METHODS.map((value) => ({ value, label: t(`scale.methods.${value}`) }))}
          value={method}
          onChange={setChosenMethod}
        />
      )}
      {renderForm()}
    </StepScreen>
  );
}
