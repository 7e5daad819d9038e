import { MIN_HEADROOM, type Point } from '@atrio/engine';
import { Canvas, DashPathEffect, Group, Path } from '@shopify/react-native-skia';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { radius, spacing } from '@/constants/theme';
import { createThemedStyles, useTheme } from '@/lib/theme';

const SIZE = { width: 220, height: 132 };
const POINTS_PER_METER = 23;
// Dimensions of the sample house, in meters.
const HALF_SPAN = 3.6;
const ROOF_SLOPE = 0.75;
const OVERHANG = 0.6;
const FLOOR_MARGIN = 0.6;
const SECTION_LINE_WIDTH = 0.2;
const HEADROOM_LINE_WIDTH = 0.05;

function createPath(...points: Point[]): string {
  return `M ${points.map((point) => point.join(' ')).join(' L ')}`;
}

/** A section through an attic, with its knee walls highlighted and the space in which a person can stand. */
export function AtticPicture({ kneeWallHeight }: { kneeWallHeight: number }): ReactNode {
  const { colors } = useTheme();
  const styles = useStyles();
  const getRoofPoint = (x: number): Point => [x, kneeWallHeight + (HALF_SPAN - Math.abs(x)) * ROOF_SLOPE];
  const standingX = HALF_SPAN - (MIN_HEADROOM - kneeWallHeight) / ROOF_SLOPE;
  const standingPath = createPath([-standingX, 0], ...[-standingX, 0, standingX].map(getRoofPoint), [
    standingX,
    0,
  ]);
  const eaveX = HALF_SPAN + OVERHANG;

  return (
    <View style={styles.frame} aria-hidden>
      <Canvas style={SIZE}>
        <Group
          transform={[
            { translateX: SIZE.width / 2 },
            { translateY: SIZE.height - FLOOR_MARGIN * POINTS_PER_METER },
            { scaleX: POINTS_PER_METER },
            { scaleY: -POINTS_PER_METER },
          ]}
        >
          <Path path={standingPath} color={colors.surface} />
          <Path
            path={standingPath}
            color={colors.textDisabled}
            style="stroke"
            strokeWidth={HEADROOM_LINE_WIDTH}
          >
            <DashPathEffect intervals={[SECTION_LINE_WIDTH, SECTION_LINE_WIDTH]} />
          </Path>
          <Group style="stroke" strokeWidth={SECTION_LINE_WIDTH} color={colors.textSecondary}>
            {[-HALF_SPAN, HALF_SPAN].map((x) => (
              <Path key={x} path={createPath([x, 0], getRoofPoint(x))} color={colors.accent} />
            ))}
            <Path path={createPath([-HALF_SPAN, 0], [HALF_SPAN, 0])} strokeCap="square" />
            <Path path={createPath(...[-eaveX, 0, eaveX].map(getRoofPoint))} />
          </Group>
        </Group>
      </Canvas>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: {
    alignItems: 'center',
    marginVertical: spacing.sm,
    borderRadius: radius.card,
    backgroundColor: colors.surfaceMuted,
  },
}));
