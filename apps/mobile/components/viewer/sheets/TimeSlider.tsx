import { getDaylight, MINUTES_PER_DAY, type CalendarDate, type Site } from '@atrio/engine';
import { getSkySwatch } from '@atrio/scene';
import { LinearGradient } from 'expo-linear-gradient';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText, Slider } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { useLanguage } from '@/lib/hooks';
import { useHasLargeText } from '@/lib/hooks/useFontScale';
import { formatTimeOfDay } from '@/lib/viewer/calendar';
import { getSiteSunPosition } from '@/lib/viewer/environmentSettings';

import { useViewer, useViewerState } from '../viewerContext';
import { useSite } from './useSite';

const MINUTE_STEP = 5;
const GRADIENT_SEGMENT_COUNT = 48;

/** Returns the sky's color at even intervals from midnight to midnight. */
function getDayColors(site: Site, date: CalendarDate): [string, string, ...string[]] {
  const [first, second, ...rest] = Array.from({ length: GRADIENT_SEGMENT_COUNT + 1 }, (_, index) =>
    getSkySwatch(getSiteSunPosition(site, date, (index / GRADIENT_SEGMENT_COUNT) * MINUTES_PER_DAY).altitude),
  );
  return [first, second, ...rest];
}

export function TimeSlider(): ReactNode {
  const { t } = useTranslation('viewer');
  const language = useLanguage();
  const hasLargeText = useHasLargeText();
  const { store } = useViewer();
  const { site } = useSite();
  const date = useViewerState((state) => state.date);
  const minuteOfDay = useViewerState((state) => state.minuteOfDay);
  const dayColors = useMemo(() => getDayColors(site, date), [site, date]);
  const daylightText = useMemo(() => {
    const daylight = getDaylight(site, date);
    if (daylight.type !== 'normal') return t(`environment.daylight.${daylight.type}`);
    return t(hasLargeText ? 'environment.daylight.compact' : 'environment.daylight.normal', {
      sunrise: formatTimeOfDay(daylight.sunrise, language),
      sunset: formatTimeOfDay(daylight.sunset, language),
    });
  }, [site, date, language, hasLargeText, t]);
  const timeText = formatTimeOfDay(minuteOfDay, language);

  return (
    <>
      <View style={styles.header}>
        <AppText variant="rowTitle">{timeText}</AppText>
        <AppText variant="caption" color="textSecondary" align="right" style={styles.daylight}>
          {daylightText}
        </AppText>
      </View>
      <Slider
        label={t('environment.time')}
        value={minuteOfDay}
        valueText={timeText}
        min={0}
        max={MINUTES_PER_DAY - MINUTE_STEP}
        step={MINUTE_STEP}
        onChange={(value) => store.setState({ minuteOfDay: value })}
        track={
          <LinearGradient colors={dayColors} start={[0, 0]} end={[1, 0]} style={StyleSheet.absoluteFill} />
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: spacing.md },
  daylight: { flex: 1 },
});
