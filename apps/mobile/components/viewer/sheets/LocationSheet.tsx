import { getUtcOffset, normalizeDegrees } from '@atrio/engine';
import { useNavigation } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText, Button, FieldRow, NoticeBanner, NumberField } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { useServices } from '@/lib/hooks';
import type { LocationResult } from '@/lib/services/locationProvider';
import { getDeviceSite } from '@/lib/viewer/environmentSettings';

import { useViewerState } from '../viewerContext';
import { SceneSheet } from './SceneSheet';
import { useSite } from './useSite';

const LATITUDE_RANGE = { min: -90, max: 90 };
const LONGITUDE_RANGE = { min: -180, max: 180 };
const UTC_OFFSET_RANGE = { min: -12, max: 14 };

export function LocationSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation('viewer');
  const { locationProvider, systemSettings } = useServices();
  const navigation = useNavigation();
  const { site, coordinateTexts, changeSite } = useSite();
  const date = useViewerState((state) => state.date);
  const [requestStatus, setRequestStatus] = useState<LocationResult['status'] | 'pending' | null>(null);
  const { latitude, longitude } = site;

  async function requestDeviceLocation(): Promise<void> {
    setRequestStatus('pending');
    const result = await locationProvider.requestLocation();
    // An edit of a closed project would overwrite its later edits, or restore it after its deletion.
    if (result.status === 'granted' && navigation.isFocused())
      changeSite(getDeviceSite(result.latitude, result.longitude));
    setRequestStatus(result.status);
  }

  return (
    <SceneSheet title={t('location.title')} subtitle={t('location.subtitle')} onClose={onClose}>
      <Button
        variant="secondary"
        icon="navigate-outline"
        label={t('location.useDevice')}
        isBusy={requestStatus === 'pending'}
        onPress={requestDeviceLocation}
        style={styles.block}
      />
      {(requestStatus === 'denied' || requestStatus === 'unavailable') && (
        <NoticeBanner
          tone="warning"
          message={t(`location.${requestStatus}`, coordinateTexts)}
          action={
            requestStatus === 'denied'
              ? { label: t('openSettings'), onPress: systemSettings.openAppSettings }
              : undefined
          }
          style={styles.block}
        />
      )}
      <FieldRow>
        <NumberField
          label={t('location.latitude')}
          suffix="°"
          value={latitude}
          {...LATITUDE_RANGE}
          onCommit={(value) => changeSite({ latitude: value, longitude })}
        />
        <NumberField
          label={t('location.longitude')}
          suffix="°"
          value={longitude}
          {...LONGITUDE_RANGE}
          onCommit={(value) => changeSite({ latitude, longitude: value, utcOffset: null })}
        />
      </FieldRow>
      <FieldRow>
        <NumberField
          label={t('location.utcOffset')}
          suffix="h"
          value={getUtcOffset(site, date)}
          {...UTC_OFFSET_RANGE}
          onCommit={(utcOffset) => changeSite({ utcOffset })}
        />
        <NumberField
          label={t('location.northAngle')}
          suffix="°"
          value={site.northAngle}
          isSigned
          onCommit={(value) => changeSite({ northAngle: normalizeDegrees(value) })}
        />
      </FieldRow>
      <AppText variant="caption" color="textSecondary" style={styles.block}>
        {t('location.help')}
      </AppText>
    </SceneSheet>
  );
}

const styles = StyleSheet.create({
  block: { marginVertical: spacing.xs },
});
