import {
  formatLength,
  getDirection,
  getDistance,
  getVectorAngle,
  interpolatePoint,
  type Point,
  type Segment,
} from '@atrio/engine';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '@/components/ui';
import { radius, spacing } from '@/constants/theme';
import { useDisplayFormat } from '@/lib/hooks';
import { useFontScale } from '@/lib/hooks/useFontScale';
import { useMeasureText } from '@/lib/hooks/useMeasureText';
import type { Size } from '@/lib/layout/windowLayout';
import { createThemedStyles } from '@/lib/theme';
import { placeMarkLabels } from '@/lib/viewer/editing/markLayout';
import type { DistanceMark } from '@/lib/viewer/editing/selectionController';

import { useViewer, useViewerState } from '../viewerContext';

// In points.
const LINE_WIDTH = 2;
const DOT_SIZE = { width: 8, height: 8 };
/** At the default text size. */
const LABEL_HEIGHT = 20;

function getCenteredFrame([x, y]: Point, { width, height }: Size): ViewStyle {
  return { position: 'absolute', left: x - width / 2, top: y - height / 2, width, height };
}

function MarkLine({ line: [start, end] }: { line: Segment }): ReactNode {
  const styles = useStyles();
  const frame = getCenteredFrame(interpolatePoint(start, end, 0.5), {
    width: getDistance(start, end),
    height: LINE_WIDTH,
  });
  const transform = [{ rotate: `${getVectorAngle(getDirection(start, end)).toFixed(2)}deg` }];
  return (
    <>
      <View style={[styles.line, frame, { transform }]} />
      <View style={[styles.dot, getCenteredFrame(end, DOT_SIZE)]} />
    </>
  );
}

function MarkGroup({ marks, size }: { marks: DistanceMark[]; size: Size }): ReactNode {
  const styles = useStyles();
  const displayFormat = useDisplayFormat();
  const texts = marks.map(({ length }) => formatLength(length, displayFormat));
  const labelSize = {
    width: useMeasureText('captionStrong')(texts) + 2 * spacing.sm,
    height: LABEL_HEIGHT * useFontScale(),
  };
  const toPoints = ([x, y]: Point): Point => [x * size.width, y * size.height];
  const lines = marks.map(({ start, end }): Segment => [toPoints(start), toPoints(end)]);
  return (
    <>
      {lines.map((line, index) => (
        <MarkLine key={index} line={line} />
      ))}
      {placeMarkLabels(lines, labelSize, size.width).map((center, index) => (
        <View key={index} testID="wall-distance" style={[styles.label, getCenteredFrame(center, labelSize)]}>
          <AppText variant="captionStrong" color="textOnFill">
            {texts[index]}
          </AppText>
        </View>
      ))}
    </>
  );
}

/** The distances from the selected object to the walls, over the canvas. */
export function DistanceMarks(): ReactNode {
  const styles = useStyles();
  const marks = useStore(useViewer().runtime.selection.markStore, (state) => state.marks);
  const isChoosingMaterial = useViewerState((state) => state.sheet?.type === 'objectMaterial');
  const [size, setSize] = useState<Size | null>(null);
  return (
    <View
      style={[StyleSheet.absoluteFill, styles.layer]}
      onLayout={(event) => setSize(event.nativeEvent.layout)}
    >
      {size && marks.length > 0 && !isChoosingMaterial && <MarkGroup marks={marks} size={size} />}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  layer: { overflow: 'hidden', pointerEvents: 'none' },
  line: { backgroundColor: colors.accent },
  dot: {
    borderRadius: radius.full,
    borderWidth: LINE_WIDTH,
    borderColor: colors.accent,
    backgroundColor: colors.surface,
  },
  label: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
    backgroundColor: colors.accent,
  },
}));
