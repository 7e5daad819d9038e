import { createFloorPlan } from '@atrio/drawing';
import {
  type Bounds,
  type Budget,
  formatArea,
  formatMoney,
  isUsableIndoorRoom,
  type Project,
} from '@atrio/engine';
import { type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppPressable, AppText, FigureText, Icon, MarqueeText } from '@/components/ui';
import { opacity, radius, sizes, spacing } from '@/constants/theme';
import { useDisplayFormat } from '@/lib/hooks';
import { useBudgetFormat } from '@/lib/hooks/useBudgetFormat';
import { createThemedStyles } from '@/lib/theme';

import { PlanPreview } from '../rendering/PlanPreview';
import { useRoomName } from '../useElementNames';

interface ComparedDesignProps {
  name: string;
  project: Project;
  budget: Budget;
  floorIndex: number;
  /** Both plans show this area, so that they have one scale. */
  bounds: Bounds | null;
  onChange: () => void;
}

const LABEL_SIZE_POINTS = 7;
const MAX_PLAN_HEIGHT = 220;

/** One column of the comparison: the design's plan, total and area. */
export function ComparedDesign({
  name,
  project,
  budget,
  floorIndex,
  bounds,
  onChange,
}: ComparedDesignProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation('designs');
  const format = useBudgetFormat();
  const displayFormat = useDisplayFormat();
  const getRoomName = useRoomName();
  const [width, setWidth] = useState(0);
  const height = Math.min(width, MAX_PLAN_HEIGHT);
  const floor = project.floors.find(({ index }) => index === floorIndex);
  const roomCount = project.rooms.filter(isUsableIndoorRoom).length;

  const primitives = useMemo(() => {
    if (!floor || !bounds || width === 0) return [];
    const metersPerPoint = Math.max(
      (bounds.maxX - bounds.minX) / width,
      (bounds.maxY - bounds.minY) / height,
    );
    const textSize = LABEL_SIZE_POINTS * metersPerPoint;
    return createFloorPlan(project, floor.id, {
      displayFormat,
      getRoomName,
      textSize,
      dimensionMode: 'none',
      showsChanges: true,
    }).filter(({ layer }) => layer !== 'roofs');
  }, [bounds, displayFormat, floor, getRoomName, height, project, width]);

  return (
    <View style={styles.card}>
      <AppPressable
        role="button"
        aria-label={t('compare.change', { name })}
        onPress={onChange}
        style={({ pressed }) => [styles.heading, pressed && styles.pressed]}
      >
        <MarqueeText variant="rowTitle" backgroundColor="surface">
          {name}
        </MarqueeText>
        <Icon name="chevron-down" size={sizes.smallIcon} color="textSecondary" />
      </AppPressable>
      <View
        role="img"
        aria-label={t('compare.planOf', { name })}
        style={[styles.plan, { height }]}
        onLayout={(event) => setWidth(Math.floor(event.nativeEvent.layout.width))}
      >
        {bounds && primitives.length > 0 ? (
          <PlanPreview primitives={primitives} bounds={bounds} width={width} height={height} />
        ) : (
          <AppText variant="caption" color="textSecondary" align="center">
            {t('compare.noFloor')}
          </AppText>
        )}
      </View>
      <View style={styles.figures}>
        <FigureText testID="compared-total" variant="sheetTitle">
          {formatMoney(budget.total, format)}
        </FigureText>
        <AppText variant="caption" color="textSecondary">
          {`${formatArea(budget.floorArea, format)} · ${t('compare.rooms', { count: roomCount })}`}
        </AppText>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    flex: 1,
    overflow: 'hidden',
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  heading: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
  },
  pressed: { opacity: opacity.pressed },
  plan: { justifyContent: 'center', overflow: 'hidden', backgroundColor: colors.background },
  figures: { gap: 2, padding: spacing.md },
}));
