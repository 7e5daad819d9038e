import type { Bounds, Room, RoomType } from '@atrio/engine';
import { type ReactNode, useMemo } from 'react';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';

import { useRoomName } from '@/components/plan-editor/useElementNames';
import { Icon, type IconName } from '@/components/ui';
import { radius, spacing } from '@/constants/theme';
import type { Viewport } from '@/lib/editor-tools/viewport';
import { getMarkerPosition } from '@/lib/picture-plan/roomMarkers';
import { createThemedStyles } from '@/lib/theme';

/** The commonest types come first. */
export const ROOM_TYPE_ICONS: Record<RoomType, IconName> = {
  livingRoom: { material: 'sofa-outline' },
  bedroom: { material: 'bed-outline' },
  kitchen: { material: 'stove' },
  bathroom: { material: 'shower' },
  hall: { material: 'door' },
  storage: { material: 'hanger' },
  diningRoom: { material: 'silverware-fork-knife' },
  office: { material: 'desk' },
  laundry: { material: 'washing-machine' },
  balcony: { material: 'balcony' },
  porch: { material: 'awning-outline' },
  garage: { material: 'car-outline' },
};

const MARKER_SIZE = 26;

interface RoomMarkerProps {
  room: Room;
  textBounds: Bounds[];
  isSelected: boolean;
  liveViewport: SharedValue<Viewport>;
}

/** The icon of a room's type, beside the texts that the picture has in that room. */
export function RoomMarker({ room, textBounds, isSelected, liveViewport }: RoomMarkerProps): ReactNode {
  const styles = useStyles();
  const getRoomName = useRoomName();
  const [x, y] = useMemo(() => getMarkerPosition(room, textBounds), [room, textBounds]);
  const positionStyle = useAnimatedStyle(() => {
    const { originX, originY, scale } = liveViewport.get();
    return { transform: [{ translateX: originX + x * scale }, { translateY: originY - y * scale }] };
  });
  return (
    <Animated.View
      accessible
      role="img"
      aria-label={getRoomName(room)}
      style={[styles.marker, isSelected && styles.selected, positionStyle]}
    >
      <Icon
        name={room.templateType ? ROOM_TYPE_ICONS[room.templateType] : 'help'}
        size={spacing.lg}
        color={isSelected ? 'textOnFill' : 'inverseText'}
      />
    </Animated.View>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  marker: {
    position: 'absolute',
    top: -MARKER_SIZE / 2,
    left: -MARKER_SIZE / 2,
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
    borderWidth: 1,
    borderColor: colors.inverseText,
    backgroundColor: colors.inverseSurface,
    pointerEvents: 'none',
    ...shadows.floating,
  },
  selected: { backgroundColor: colors.accent },
}));
