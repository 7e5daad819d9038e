import { getDirection, isParallelogram, type Room, type RoomEdge } from '@atrio/engine';
import { type ComponentProps, type ReactNode, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type TextInput, View } from 'react-native';

import { FieldRow, LengthField, ListRow } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { createRoomLengthEdit, getRoomLengths } from '@/lib/editor-tools/rooms/roomLengthEdits';
import { useProject } from '@/lib/hooks';
import { LENGTH_RANGES } from '@/lib/lengthRanges';
import { useEditorStore } from '@/lib/stores/editorStore';

import { LockButton } from '../properties/LockButton';
import { useApplyLengthCommand } from '../useApplyLengthCommand';

interface EdgeFieldProps extends Pick<
  ComponentProps<typeof LengthField>,
  'label' | 'ref' | 'hasNextField' | 'onAccept'
> {
  room: Room;
  edge: RoomEdge;
}

function EdgeField({ room, edge, ...fieldProps }: EdgeFieldProps): ReactNode {
  const applyLengthCommand = useApplyLengthCommand();
  const { createCommand, releaseLock } = createRoomLengthEdit(useProject(), room, edge);
  return (
    <LengthField
      {...fieldProps}
      value={edge.length}
      range={LENGTH_RANGES.wallLength}
      leading={
        releaseLock && (
          <LockButton fieldLabel={fieldProps.label} onRelease={() => applyLengthCommand(releaseLock)} />
        )
      }
      commitsEqualText
      onCommit={(length) => applyLengthCommand(createCommand(length))}
    />
  );
}

function getSteepness({ start, end }: RoomEdge): number {
  return Math.abs(getDirection(start, end)[1]);
}

/** The inside width and depth of a rectangular room. For another shape, a row that steps through its lengths. */
export function RoomLengthFields({ room }: { room: Room }): ReactNode {
  const { t } = useTranslation(['editor', 'locks']);
  const project = useProject();
  const setLengthEdit = useEditorStore((state) => state.setLengthEdit);
  const depthInputRef = useRef<TextInput>(null);
  const edges = getRoomLengths(project, room);
  if (edges.length === 0) return null;

  if (!isParallelogram(room.polygon) || edges.length < 2) {
    const lockedCount = edges.filter(({ isLocked }) => isLocked).length;
    const firstEdge = edges.find(({ isLocked }) => !isLocked) ?? edges[0];
    return (
      <View style={styles.row}>
        <ListRow
          icon={lockedCount > 0 ? 'lock-closed-outline' : 'resize-outline'}
          title={t('locks:lengths')}
          subtitle={
            lockedCount > 0
              ? t('locks:lockedCount', { lockedCount, totalCount: edges.length })
              : t('locks:lengthsHint')
          }
          onPress={() => setLengthEdit(createRoomLengthEdit(project, room, firstEdge))}
        />
      </View>
    );
  }

  const [widthEdge, depthEdge] = [...edges].sort((a, b) => getSteepness(a) - getSteepness(b));
  return (
    <FieldRow key={room.id}>
      <EdgeField
        room={room}
        edge={widthEdge}
        label={t('room.insideWidth')}
        hasNextField
        onAccept={() => depthInputRef.current?.focus()}
      />
      <EdgeField ref={depthInputRef} room={room} edge={depthEdge} label={t('room.insideDepth')} />
    </FieldRow>
  );
}

const styles = StyleSheet.create({
  row: { marginBottom: spacing.sm },
});
