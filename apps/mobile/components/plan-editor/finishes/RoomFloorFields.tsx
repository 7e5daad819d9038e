import {
  getDirection,
  getDistance,
  getPolygonEdges,
  getVectorAngle,
  normalizeDegrees,
  type Room,
  updateRoom,
} from '@atrio/engine';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PictureChoice, SectionHeading } from '@/components/ui';
import { hasDirection } from '@/lib/catalog/materialDirection';

import { MaterialSwatch } from '../materials/MaterialSwatch';
import { useRunCommand } from '../useRunCommand';
import { RoomFinishPicker } from './RoomFinishPicker';
import { WallBandFields } from './WallBandFields';

const FLOOR_ANGLES = [0, 45, 90, 135];
const HALF_TURN = 180;
const SWATCH_ASPECT_RATIO = 1.75;

/** Returns the whole degrees from 0 to 179 of a line in the direction `degrees`. */
function toLineAngle(degrees: number): number {
  return Math.round(normalizeDegrees(degrees)) % HALF_TURN;
}

/** Returns the angles along and across the longest wall of `room`. */
function getWallAngles({ polygon }: Room): number[] {
  const [longestEdge] = getPolygonEdges(polygon).sort((a, b) => getDistance(...b) - getDistance(...a));
  const angle = getVectorAngle(getDirection(...longestEdge));
  return [angle, angle + HALF_TURN / 2].map(toLineAngle);
}

function FloorAngleChoice({ room }: { room: Room }): ReactNode {
  const { t } = useTranslation('finishes');
  const runCommand = useRunCommand();
  const currentAngle = toLineAngle(room.floorAngle ?? 0);
  const angles = [...new Set([...FLOOR_ANGLES, ...getWallAngles(room), currentAngle])].sort((a, b) => a - b);
  return (
    <>
      <SectionHeading title={t('floorAngle')} />
      <PictureChoice
        accessibilityLabel={t('floorAngle')}
        aspectRatio={SWATCH_ASPECT_RATIO}
        options={angles.map((angle) => ({
          value: angle,
          label: `${angle}°`,
          picture: (
            <View style={[styles.rotatedSwatch, { transform: [{ rotate: `${-angle}deg` }] }]}>
              <MaterialSwatch materialId={room.floorMaterialId} />
            </View>
          ),
        }))}
        value={currentAngle}
        onChange={(floorAngle) => runCommand((project) => updateRoom(project, room.id, { floorAngle }))}
      />
    </>
  );
}

/** The flooring of a room, with its direction and skirting. */
export function RoomFloorFields({ room }: { room: Room }): ReactNode {
  return (
    <>
      <RoomFinishPicker room={room} finishKey="floorMaterialId" />
      {hasDirection(room.floorMaterialId) && <FloorAngleChoice room={room} />}
      <WallBandFields
        kind="skirting"
        floorId={room.floorId}
        band={room.skirting}
        createCommand={(skirting) => (project) => updateRoom(project, room.id, { skirting })}
      />
    </>
  );
}

const styles = StyleSheet.create({
  // A square that covers its tile at every angle.
  rotatedSwatch: { position: 'absolute', width: '130%', aspectRatio: 1 },
});
