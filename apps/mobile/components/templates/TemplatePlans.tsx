import type { TemplateSummary } from '@atrio/catalog';
import { getFloor, getSortedFloors, getStructureBounds, type Project } from '@atrio/engine';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { PlanPreview } from '@/components/plan-editor/rendering/PlanPreview';
import { drawOverviewPlan, selectOverviewFloor } from '@/components/projects/overviewPlan';
import { ChipRow } from '@/components/ui';
import { radius, spacing } from '@/constants/theme';
import { useLanguage } from '@/lib/hooks';
import { useContentWidth } from '@/lib/hooks/useContentWidth';
import { createThemedStyles } from '@/lib/theme';

const PLAN_ASPECT_RATIO = 1.15;
/** The plan's maximum height, as a fraction of the window's. */
const MAX_HEIGHT_RATIO = 0.6;
const PLAN_PADDING = spacing.md;

interface TemplatePlansProps {
  project: Project;
  /** Selects what the plans frame: the walls, or the whole site. */
  areaKind: TemplateSummary['areaKind'];
}

export function TemplatePlans({ project, areaKind }: TemplatePlansProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation('templates');
  const language = useLanguage();
  const [floorId, setFloorId] = useState(() => selectOverviewFloor(project).id);
  const floorOptions = getSortedFloors(project).map(({ id, name }) => ({ value: id, label: name }));
  const width = useContentWidth() - 2 * spacing.lg;
  const height = Math.min(width / PLAN_ASPECT_RATIO, useWindowDimensions().height * MAX_HEIGHT_RATIO);
  const frame = useMemo(() => ({ width, height, padding: PLAN_PADDING }), [width, height]);
  const plan = useMemo(
    () =>
      drawOverviewPlan(project, floorId, {
        frame,
        focusBounds: getStructureBounds(
          areaKind === 'site' ? project : { walls: project.walls, objects: [] },
        ),
        displayFormat: { unitSystem: project.unit, language },
        getRoomName: (room) => room.name,
      }),
    [project, floorId, frame, areaKind, language],
  );

  return (
    <View style={styles.plans}>
      {floorOptions.length > 1 && (
        <ChipRow
          accessibilityLabel={t('plans')}
          options={floorOptions}
          value={floorId}
          onChange={setFloorId}
        />
      )}
      <View
        accessible
        role="img"
        aria-label={t('planOf', { floor: getFloor(project, floorId).name })}
        style={styles.plan}
      >
        {plan && <PlanPreview {...frame} {...plan} />}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  plans: { gap: spacing.xs },
  plan: {
    alignItems: 'center',
    overflow: 'hidden',
    marginTop: spacing.xs,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
