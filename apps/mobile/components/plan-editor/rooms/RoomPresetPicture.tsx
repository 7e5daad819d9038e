import type { PolygonPrimitive } from '@atrio/drawing';
import { isRoomType, ROOM_TEMPLATES, type RoomPreset, type RoomType, SHAPE_POLYGONS } from '@atrio/engine';
import { type ReactNode, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/ui';

import { PlanPreview } from '../rendering/PlanPreview';

const ROOM_TYPE_ICONS: Record<RoomType, IconName> = {
  bedroom: { material: 'bed-double-outline' },
  kitchen: { material: 'stove' },
  bathroom: { material: 'bathtub-outline' },
  garage: { material: 'car-outline' },
  livingRoom: { material: 'sofa-outline' },
  diningRoom: { material: 'table-chair' },
  office: { material: 'desk' },
  laundry: { material: 'washing-machine' },
  hall: { material: 'coat-rack' },
  storage: { material: 'package-variant-closed' },
  balcony: { material: 'balcony' },
  porch: { material: 'awning-outline' },
};
const PICTURE_SIZE = { width: 64, height: 52 };
const ICON_SIZE = 28;

/** The outline of a room preset in the tint of its flooring, with an icon for a room type. */
export function RoomPresetPicture({ preset }: { preset: RoomPreset }): ReactNode {
  const primitives = useMemo((): PolygonPrimitive[] => {
    const points = SHAPE_POLYGONS[isRoomType(preset) ? 'rectangle' : preset];
    const fill = isRoomType(preset) ? { materialId: ROOM_TEMPLATES[preset].floorMaterialId } : 'background';
    return [{ type: 'polygon', layer: 'walls', points, fill, lineWeight: 'heavy' }];
  }, [preset]);

  return (
    <>
      <PlanPreview primitives={primitives} {...PICTURE_SIZE} />
      {isRoomType(preset) && (
        <View style={[StyleSheet.absoluteFill, styles.icon]}>
          <Icon name={ROOM_TYPE_ICONS[preset]} size={ICON_SIZE} color="primary" />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({ icon: { alignItems: 'center', justifyContent: 'center' } });
