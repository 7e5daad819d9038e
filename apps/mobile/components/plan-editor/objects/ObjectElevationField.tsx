import {
  type CommandResult,
  getRestingHeight,
  METERS_PER_INCH,
  type PlacedObject,
  RESTING_TOLERANCE,
  roundCoordinate,
  type UnitSystem,
  updateObject,
} from '@atrio/engine';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton, LengthField } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { useApplyCommand, useProject } from '@/lib/hooks';
import { LENGTH_RANGES } from '@/lib/lengthRanges';

const ELEVATION_STEPS: Record<UnitSystem, number> = { metric: 0.1, imperial: 4 * METERS_PER_INCH };

export function ObjectElevationField({ object }: { object: PlacedObject }): ReactNode {
  const { t } = useTranslation('objects');
  const project = useProject();
  const applyCommand = useApplyCommand();
  const step = ELEVATION_STEPS[project.unit];
  const restingHeight = getRestingHeight(project, object);
  const setElevation = (z: number): CommandResult =>
    applyCommand((current) => updateObject(current, object.id, { z: roundCoordinate(z) }));
  return (
    <View style={styles.row}>
      <View style={styles.field}>
        <LengthField
          label={t('properties.elevation')}
          value={object.z}
          range={LENGTH_RANGES.objectElevation}
          onCommit={setElevation}
        />
      </View>
      <View style={styles.buttons}>
        <IconButton
          icon="arrow-up"
          isRepeatable
          label={t('properties.raise')}
          onPress={() => setElevation(object.z + step)}
        />
        <IconButton
          icon="arrow-down"
          isRepeatable
          label={t('properties.lower')}
          onPress={() => setElevation(object.z - step)}
        />
        <IconButton
          icon={{ material: 'format-vertical-align-bottom' }}
          label={t('properties.resetElevation')}
          isDisabled={Math.abs(object.z - restingHeight) < RESTING_TOLERANCE}
          onPress={() => setElevation(restingHeight)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm, marginTop: spacing.sm },
  field: { flex: 1 },
  buttons: { flexDirection: 'row', marginTop: spacing.xl },
});
