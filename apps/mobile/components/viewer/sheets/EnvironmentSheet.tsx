import { SEASONS } from '@atrio/engine';
import { WEATHER_TYPES } from '@atrio/scene';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip, NoticeBanner, SegmentedControl, SwitchRow } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { useLanguage } from '@/lib/hooks';
import { useHasLargeText } from '@/lib/hooks/useFontScale';
import { formatCalendarDate } from '@/lib/viewer/calendar';
import { getEnvironment } from '@/lib/viewer/environmentSettings';

import { useViewer, useViewerState } from '../viewerContext';
import { SceneSheet } from './SceneSheet';
import { TimeSlider } from './TimeSlider';
import { useSite } from './useSite';

export function EnvironmentSheet(): ReactNode {
  const { t } = useTranslation('viewer');
  const { store } = useViewer();
  const { site, coordinateTexts } = useSite();
  const date = useViewerState((state) => state.date);
  const weather = useViewerState((state) => state.weather);
  const season = useViewerState((state) => getEnvironment(state).season);
  const areLightsOn = useViewerState((state) => getEnvironment(state).areLightsOn);
  const openSheet = useViewerState((state) => state.openSheet);
  const dateText = formatCalendarDate(date, useLanguage());
  const hasLargeText = useHasLargeText();

  return (
    <SceneSheet
      title={t('environment.title')}
      headerActions={
        <Chip
          icon={hasLargeText ? undefined : 'calendar-outline'}
          label={dateText}
          accessibilityLabel={t('date.label', { date: dateText })}
          onPress={() => openSheet({ type: 'date' })}
        />
      }
    >
      <TimeSlider />
      <View style={styles.choices}>
        <SegmentedControl
          accessibilityLabel={t('environment.weather.label')}
          options={WEATHER_TYPES.map((value) => ({ value, label: t(`environment.weather.${value}`) }))}
          value={weather}
          onChange={(value) => store.setState({ weather: value })}
        />
        <SegmentedControl
          accessibilityLabel={t('environment.season.label')}
          options={SEASONS.map((value) => ({ value, label: t(`environment.season.${value}`) }))}
          value={season}
          onChange={(value) => store.setState({ seasonOverride: value })}
        />
      </View>
      <SwitchRow
        icon="bulb-outline"
        title={t('environment.lights')}
        hasDivider={false}
        value={areLightsOn}
        onChange={(value) => store.setState({ lightsOverride: value })}
      />
      <NoticeBanner
        tone={site.isDefaultLocation ? 'info' : 'neutral'}
        icon="location-outline"
        message={t(site.isDefaultLocation ? 'location.defaultNotice' : 'location.summary', coordinateTexts)}
        action={{ label: t('location.change'), onPress: () => openSheet({ type: 'location' }) }}
      />
    </SceneSheet>
  );
}

const styles = StyleSheet.create({
  choices: { gap: spacing.sm, marginVertical: spacing.xs },
});
