import { formatArea, getRegionArea, type Room } from '@atrio/engine';
import { getRoomViewpoint, type RoomViewType } from '@atrio/scene';
import { type ReactNode, useCallback } from 'react';
import { ActivityIndicator, Image, StyleSheet } from 'react-native';

import { useRoomName } from '@/components/plan-editor/useElementNames';
import { Icon, PictureCard } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { useDisplayFormat } from '@/lib/hooks';
import { useEditorStore } from '@/lib/stores/editorStore';
import { useTheme } from '@/lib/theme';

import { useViewer } from '../viewerContext';
import { useViewPicture, VIEW_PICTURE_ASPECT } from './useViewPicture';

/** Without a picture, as on a full disk, the card shows an icon and still opens its view. */
export function RoomViewCard({ room, type }: { room: Room; type: RoomViewType }): ReactNode {
  const { colors } = useTheme();
  const { runtime } = useViewer();
  const getRoomName = useRoomName();
  const displayFormat = useDisplayFormat();
  const setSelection = useEditorStore((state) => state.setSelection);
  const picture = useViewPicture(
    useCallback(() => {
      const scene = runtime.getScene();
      return scene && getRoomViewpoint(scene.contents, room, type, VIEW_PICTURE_ASPECT);
    }, [room, runtime, type]),
  );
  const uri = picture.status === 'loaded' ? picture.value : null;

  function openView(): void {
    setSelection(null);
    runtime.showRoom(room, type);
  }

  return (
    <PictureCard
      title={getRoomName(room)}
      subtitle={formatArea(getRegionArea(room), displayFormat)}
      aspectRatio={VIEW_PICTURE_ASPECT}
      onPress={openView}
    >
      {picture.status === 'loading' ? (
        <ActivityIndicator color={colors.textDisabled} />
      ) : (
        <Icon name="cube-outline" size={spacing.xxxl} color="textDisabled" />
      )}
      {uri !== null && <Image source={{ uri }} style={StyleSheet.absoluteFill} />}
    </PictureCard>
  );
}
