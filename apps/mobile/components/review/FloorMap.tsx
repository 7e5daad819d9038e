import { createFloorPlan } from '@atrio/drawing';
import {
  expandBounds,
  type Floor,
  getBounds,
  getFloorGeometry,
  type Point,
  type Project,
  type ReviewIssue,
} from '@atrio/engine';
import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { PlanPreview } from '@/components/plan-editor/rendering/PlanPreview';
import { useFloorName, useRoomName } from '@/components/plan-editor/useElementNames';
import { SectionHeading } from '@/components/ui';
import { radius, spacing } from '@/constants/theme';
import { fitViewport, insetRect } from '@/lib/editor-tools/viewport';
import { useDisplayFormat } from '@/lib/hooks';
import { useContentWidth } from '@/lib/hooks/useContentWidth';
import { spreadMarkers } from '@/lib/review/markerLayout';
import { createThemedStyles } from '@/lib/theme';

import { IssueMarker, MARKER_SIZE } from './IssueMarker';

/** The map's height, as the smaller of these fractions of its width and of the window's height. */
const MAP_HEIGHT_RATIOS = { width: 0.5, height: 0.4 };
const BORDER_WIDTH = 1;
/** In meters. It gives a single straight wall an area to fit. */
const PLAN_MARGIN = 0.2;
const SYMBOL_SIZE = 8;

interface FloorMapProps {
  project: Project;
  floor: Floor;
  issues: ReviewIssue[];
  firstIssueNumber: number;
}

/** A floor's heading, and its plan with a numbered marker at each issue. */
export function FloorMap({ project, floor, issues, firstIssueNumber }: FloorMapProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation('review');
  const floorName = useFloorName()(floor);
  const getRoomName = useRoomName();
  const displayFormat = useDisplayFormat();
  const windowHeight = useWindowDimensions().height;
  const width = useContentWidth() - 2 * (spacing.lg + BORDER_WIDTH);
  const height = Math.round(
    Math.min(width * MAP_HEIGHT_RATIOS.width, windowHeight * MAP_HEIGHT_RATIOS.height),
  );

  const { bounds, primitives, markerPositions } = useMemo(() => {
    const positions = issues.map(({ position }) => position);
    const wallCorners = getFloorGeometry(project, floor.id).wallRegions.flatMap(({ polygon }) => polygon);
    const planBounds = expandBounds(getBounds([...wallCorners, ...positions]), PLAN_MARGIN);
    const { originX, originY, scale } = fitViewport(
      planBounds,
      insetRect({ x: 0, y: 0, width, height }, spacing.md),
    );
    const plan = createFloorPlan(project, floor.id, {
      displayFormat,
      getRoomName,
      textSize: SYMBOL_SIZE / scale,
      dimensionMode: 'none',
    });
    const screenPositions = positions.map(([x, y]): Point => [originX + x * scale, originY - y * scale]);
    return {
      bounds: planBounds,
      primitives: plan.filter(
        ({ type, layer }) => type !== 'text' && layer !== 'roofs' && layer !== 'terrain',
      ),
      markerPositions: spreadMarkers(screenPositions, MARKER_SIZE),
    };
  }, [project, floor.id, issues, displayFormat, getRoomName, width, height]);

  return (
    <View>
      <SectionHeading title={floorName} />
      <View accessible role="img" aria-label={t('floorMap', { floor: floorName })} style={styles.card}>
        <PlanPreview
          primitives={primitives}
          bounds={bounds}
          width={width}
          height={height}
          padding={spacing.md}
        />
        {markerPositions.map(([x, y], index) => (
          <IssueMarker
            key={index}
            issueNumber={firstIssueNumber + index}
            severity={issues[index].severity}
            style={{ left: x - MARKER_SIZE / 2, top: y - MARKER_SIZE / 2 }}
          />
        ))}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    marginVertical: spacing.xs,
    overflow: 'hidden',
    borderRadius: radius.card,
    borderWidth: BORDER_WIDTH,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
