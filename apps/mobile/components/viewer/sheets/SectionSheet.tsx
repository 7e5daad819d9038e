import { clampValue, formatAngle, formatLength } from '@atrio/engine';
import type { Section } from '@atrio/scene';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Box3 } from 'three';

import { Button, IconButton, SegmentedControl } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { useDisplayFormat, useProject } from '@/lib/hooks';
import { createSection, getMaxSectionOffset } from '@/lib/viewer/sectionSettings';

import { useViewer, useViewerState } from '../viewerContext';
import { LabeledSlider } from './LabeledSlider';
import { SceneSheet } from './SceneSheet';

const LENGTH_STEP = 0.05;
const ANGLE_STEP = 5;
const FULL_TURN = 360;

interface SectionFieldsProps {
  section: Section;
  buildingBounds: Box3;
  onChange: (section: Section) => void;
}

function SectionFields({ section, buildingBounds, onChange }: SectionFieldsProps): ReactNode {
  const { t } = useTranslation('viewer');
  const format = useDisplayFormat();
  if (section.type === 'horizontal') {
    return (
      <LabeledSlider
        label={t('section.height')}
        value={section.elevation}
        valueText={formatLength(section.elevation, format)}
        min={buildingBounds.min.y}
        max={buildingBounds.max.y}
        step={LENGTH_STEP}
        onChange={(elevation) => onChange({ ...section, elevation })}
      />
    );
  }

  const maxOffset = getMaxSectionOffset(buildingBounds, section.direction);
  const changeDirection = (direction: number): void => {
    const limit = getMaxSectionOffset(buildingBounds, direction);
    onChange({ ...section, direction, offset: clampValue(section.offset, -limit, limit) });
  };
  return (
    <>
      <LabeledSlider
        label={t('section.position')}
        value={section.offset}
        valueText={formatLength(maxOffset + section.offset, format)}
        min={-maxOffset}
        max={maxOffset}
        step={LENGTH_STEP}
        onChange={(offset) => onChange({ ...section, offset })}
      />
      <LabeledSlider
        label={t('section.direction')}
        value={section.direction}
        valueText={formatAngle(section.direction, format.language)}
        min={0}
        max={FULL_TURN}
        step={ANGLE_STEP}
        onChange={changeDirection}
      />
    </>
  );
}

export function SectionSheet({ buildingBounds }: { buildingBounds: Box3 }): ReactNode {
  const { t } = useTranslation('viewer');
  const project = useProject();
  const { store, runtime } = useViewer();
  const section = useViewerState((state) => state.section);
  const floorId = useViewerState((state) => state.floorId);
  if (!section) return null;

  const setSection = (nextSection: Section): void => store.setState({ section: nextSection });
  return (
    <SceneSheet
      title={t('section.title')}
      headerActions={
        <Button
          variant="link"
          isCompact
          label={t('section.remove')}
          onPress={() => store.setState({ section: null, sheet: null })}
        />
      }
    >
      <View style={styles.typeRow}>
        <SegmentedControl
          accessibilityLabel={t('section.title')}
          options={(['horizontal', 'vertical'] as const).map((value) => ({
            value,
            label: t(`section.${value}`),
          }))}
          value={section.type}
          onChange={(type) => setSection(createSection(type, project, runtime.getCameraHeading(), floorId))}
          style={styles.types}
        />
        {section.type === 'vertical' && (
          <IconButton
            isFloating
            icon="swap-horizontal"
            label={t('section.flip')}
            onPress={() => setSection({ ...section, isFlipped: !section.isFlipped })}
          />
        )}
      </View>
      <SectionFields section={section} buildingBounds={buildingBounds} onChange={setSection} />
    </SceneSheet>
  );
}

const styles = StyleSheet.create({
  typeRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, marginVertical: spacing.xs },
  types: { flex: 1 },
});
