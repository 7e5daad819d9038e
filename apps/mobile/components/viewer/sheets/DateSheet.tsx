import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ChipRow } from '@/components/ui';
import { useLanguage } from '@/lib/hooks';
import {
  formatCalendarDate,
  formatMonth,
  getLocalTime,
  getMonthDayCount,
  setCalendarMonth,
} from '@/lib/viewer/calendar';

import { useViewer, useViewerState } from '../viewerContext';
import { LabeledSlider } from './LabeledSlider';
import { SceneSheet } from './SceneSheet';
import { useSite } from './useSite';

const MONTHS = Array.from({ length: 12 }, (_, index) => index + 1);

export function DateSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation('viewer');
  const language = useLanguage();
  const { store } = useViewer();
  const { site } = useSite();
  const date = useViewerState((state) => state.date);
  return (
    <SceneSheet
      title={t('date.title')}
      onClose={onClose}
      headerActions={
        <Button
          variant="link"
          isCompact
          label={t('date.now')}
          onPress={() => store.setState(getLocalTime(new Date(), site.utcOffset))}
        />
      }
    >
      <ChipRow
        accessibilityLabel={t('date.title')}
        options={MONTHS.map((value) => ({ value, label: formatMonth(value, language) }))}
        value={date.month}
        onChange={(month) => store.setState({ date: setCalendarMonth(date, month) })}
      />
      <LabeledSlider
        label={t('date.day')}
        value={date.day}
        valueText={formatCalendarDate(date, language)}
        min={1}
        max={getMonthDayCount(date.year, date.month)}
        step={1}
        onChange={(day) => store.setState({ date: { ...date, day } })}
      />
    </SceneSheet>
  );
}
