import {
  findEntity,
  findTraceImage,
  getBounds,
  getFloorEntities,
  type RoomType,
  setRoomType,
  updateProject,
} from '@atrio/engine';
import type { TracingGuides } from '@atrio/importers';
import { type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useRunCommand } from '@/components/plan-editor/useRunCommand';
import { PartOfBuildingRow } from '@/components/settings/PartOfBuildingRow';
import { Button, ChoiceScroller, SwitchRow, ToolButton } from '@/components/ui';
import { spacing } from '@/constants/theme';
import type { ToolEvent } from '@/lib/editor-tools/editorTool';
import { createOutlinePreview } from '@/lib/editor-tools/previewShapes';
import { getTouchRadius, type Zoom } from '@/lib/editor-tools/touchTarget';
import { placeTracingGuides } from '@/lib/editor-tools/trace/placeTracingGuides';
import { useProject } from '@/lib/hooks';
import type { CompletionOptions } from '@/lib/picture-plan/completeFloor';
import { getWallCorners } from '@/lib/floor-scale/floorAlignment';
import { findLargestRoom, findTappedRoom } from '@/lib/picture-plan/roomMarkers';

import { FloorCanvas, type FloorStepProps } from './FloorCanvas';
import { recordPlanWithPreview } from './overlayPictures';
import { ROOM_TYPE_ICONS, RoomMarker } from './RoomMarker';
import { StepScreen } from './StepScreen';

interface RoomsStepProps extends FloorStepProps {
  guides: TracingGuides;
  onFinish: (options: CompletionOptions, destination: 'viewer' | 'plan') => void;
}

const ORDERED_TYPES = Object.keys(ROOM_TYPE_ICONS) as RoomType[];

/** The last step: the rooms' types, and a switch for each of the CompletionOptions. */
export function RoomsStep({ header, floorId, base64, guides, onFinish }: RoomsStepProps): ReactNode {
  const { t } = useTranslation(['picturePlan', 'editor', 'designs']);
  const project = useProject();
  const runCommand = useRunCommand();
  const [roomId, setRoomId] = useState('');
  const [options, setOptions] = useState<CompletionOptions>({ furnishesRooms: true });
  const selectedRoom = findEntity(project, 'rooms', roomId) ?? findLargestRoom(project, floorId);
  const markedRooms = getFloorEntities(project.rooms, floorId).filter(({ isVoid }) => !isVoid);
  const traceImage = findTraceImage(project, floorId);
  const textBounds = useMemo(
    () => (traceImage ? placeTracingGuides(guides, traceImage).textBounds : []),
    [guides, traceImage],
  );
  const preview = {
    primitives: selectedRoom && [createOutlinePreview(selectedRoom.polygon, selectedRoom.holes)],
  };

  function selectTappedRoom(event: ToolEvent, zoom: Zoom): void {
    if (event.type !== 'pointerUp' || !event.isTap) return;
    const room = findTappedRoom(project, floorId, event.point, getTouchRadius(zoom));
    if (room) setRoomId(room.id);
  }

  return (
    <StepScreen
      title={t('rooms.title')}
      header={header}
      instruction={t(selectedRoom ? 'rooms.instruction' : 'rooms.empty')}
      canvas={
        <FloorCanvas
          floorId={floorId}
          base64={base64}
          framedBounds={getBounds(getWallCorners(project, floorId))}
          recordOverlays={(scale) => recordPlanWithPreview(project, floorId, preview, scale)}
          onPointerEvent={selectTappedRoom}
          renderMarkers={(liveViewport) =>
            markedRooms.map((room) => (
              <RoomMarker
                key={room.id}
                room={room}
                textBounds={textBounds}
                isSelected={room === selectedRoom}
                liveViewport={liveViewport}
              />
            ))
          }
        />
      }
      secondaryButton={
        <Button variant="secondary" label={t('rooms.openPlan')} onPress={() => onFinish(options, 'plan')} />
      }
      primaryButton={
        <Button
          icon="cube-outline"
          label={t('rooms.openViewer')}
          onPress={() => onFinish(options, 'viewer')}
        />
      }
    >
      {selectedRoom && (
        <>
          <ChoiceScroller
            aria-label={t('editor:room.type')}
            options={ORDERED_TYPES.map((value) => ({ value, label: t(`editor:roomTypes.${value}`) }))}
            value={selectedRoom.templateType ?? null}
            style={styles.types}
            contentContainerStyle={styles.typeRow}
            renderOption={({ value, label }) => (
              <ToolButton
                icon={ROOM_TYPE_ICONS[value]}
                label={label}
                isSelected={value === selectedRoom.templateType}
                onPress={() => runCommand((current) => setRoomType(current, selectedRoom.id, value))}
                style={styles.type}
              />
            )}
          />
          <SwitchRow
            title={t('rooms.furnish')}
            hasDivider={false}
            value={options.furnishesRooms}
            onChange={(furnishesRooms) => setOptions({ ...options, furnishesRooms })}
          />
          {!project.existingState && (
            <SwitchRow
              title={t('designs:renovation.confirm')}
              hasDivider={false}
              value={options.isExistingHome ?? false}
              onChange={(isExistingHome) => setOptions({ ...options, isExistingHome })}
            />
          )}
          {project.roofs.length === 0 && (
            <PartOfBuildingRow
              subtitle={undefined}
              hasDivider={false}
              value={project.isPartOfBuilding ?? false}
              onChange={(isPartOfBuilding) =>
                runCommand((current) => updateProject(current, { isPartOfBuilding }))
              }
            />
          )}
        </>
      )}
    </StepScreen>
  );
}

const styles = StyleSheet.create({
  types: { marginHorizontal: -spacing.lg },
  typeRow: { paddingHorizontal: spacing.md },
  type: { minWidth: 60, paddingHorizontal: spacing.sm },
});
