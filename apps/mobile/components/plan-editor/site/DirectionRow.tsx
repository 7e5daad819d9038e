import { normalizeDegrees } from '@atrio/engine';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, IconButton, ListRow } from '@/components/ui';

import { CLOCKWISE_QUARTER_TURN } from '../properties/RotationRow';
import { useCompassName } from './useCompassName';

interface DirectionRowProps {
  /** The downhill direction in effect, in degrees from +x. */
  direction: number;
  isCustom: boolean;
  /** Replaces the default text, which names the compass point of `direction`. */
  labels?: { title: string; subtitle: string };
  /** Receives undefined to restore the default direction. */
  onChange: (direction: number | undefined) => void;
}

export function DirectionRow({ direction, isCustom, labels, onChange }: DirectionRowProps): ReactElement {
  const { t } = useTranslation('site');
  const getCompassName = useCompassName();
  return (
    <ListRow
      title={labels?.title ?? t('direction.fallsTowards')}
      subtitle={labels?.subtitle ?? getCompassName(direction)}
      trailing={
        <View style={styles.buttons}>
          {isCustom && (
            <IconButton
              icon="arrow-undo-outline"
              color="accent"
              label={t('direction.reset')}
              onPress={() => onChange(undefined)}
            />
          )}
          <Button
            variant="secondary"
            isCompact
            icon="refresh-outline"
            label={t('direction.turn')}
            isRepeatable
            onPress={() => onChange(normalizeDegrees(direction + CLOCKWISE_QUARTER_TURN))}
          />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({ buttons: { flexDirection: 'row', alignItems: 'center' } });
