import {
  clampValue,
  formatLength,
  getDirection,
  getDistance,
  getVectorAngle,
  interpolatePoint,
  offsetPoint,
  type Point,
} from '@atrio/engine';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '@/components/ui';
import { radius, spacing } from '@/constants/theme';
import { useDisplayFormat } from '@/lib/hooks';
import type { Size } from '@/lib/layout/windowLayout';
import { createThemedStyles } from '@/lib/theme';
import type { DistanceMark } from '@/lib/viewer/editing/selectionController';

import { useViewer, useViewerState } from '../viewerContext';

// In points.
const LINE_WIDTH = 2;
const DOT_SIZE = 8;
/** A label is centered in a box that fits the longest length at the largest text size. */
const LABEL_BOX = { width: 160, height: 40 };
/** The label of a short distance lies beyond the wall, so that it does not cover the object. */
const MIN_LABEL_OFFSET = 34;
/** The middle of a long line can lie under the controls. */
const MAX_LABEL_OFFSET = 80;

function MarkView({ mark, size }: { mark: DistanceMark; size: Size }): ReactNode {
  const styles = useStyles();
  const displayFormat = useDisplayFormat();
  const [start, end] = [mark.start, mark.end].map(([x, y]): Point => [x * size.width, y * size.height]);
  const lineLength = getDistance(start, end);
  const direction = getDirection(start, end);
  const [middleX, middleY] = interpolatePoint(start, end, 0.5);
  const [labelX, labelY] = offsetPoint(
    start,
    direction,
    clampValue(lineLength / 2, MIN_LABEL_OFFSET, MAX_LABEL_OFFSET),
  );
  const lineStyle = {
    left: middleX - lineLength / 2,
    top: middleY - LINE_WIDTH / 2,
    width: lineLength,
    transform: [{ rotate: `${getVectorAngle(direction)}deg` }],
  };
  const labelStyle = {
    left: clampValue(labelX, MIN_LABEL_OFFSET, size.width - MIN_LABEL_OFFSET) - LABEL_BOX.width / 2,
    top: labelY - LABEL_BOX.height / 2,
  };
  return (
    <>
      <View style={[styles.line, lineStyle]} />
      <View style={[styles.dot, { left: end[0] - DOT_SIZE / 2, top: end[1] - DOT_SIZE / 2 }]} />
      <View style={[styles.labelBox, labelStyle]}>
        <View testID="wall-distance" style={styles.label}>
          <AppText variant="captionStrong" color="textOnFill">
            {formatLength(mark.length, displayFormat)}
          </AppText>
        </View>
      </View>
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
      {size &&
        !isChoosingMaterial &&
        marks.map((mark, index) => <MarkView key={index} mark={mark} size={size} />)}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  layer: { overflow: 'hidden', pointerEvents: 'none' },
  line: { position: 'absolute', height: LINE_WIDTH, backgroundColor: colors.accent },
  dot: {
    position: 'absolute',
    width: DOT_SIZE,
    height: DOT_SIZE,
    borderRadius: radius.full,
    borderWidth: LINE_WIDTH,
    borderColor: colors.accent,
    backgroundColor: colors.surface,
  },
  labelBox: { position: 'absolute', ...LABEL_BOX, zIndex: 1, alignItems: 'center', justifyContent: 'center' },
  label: {
    paddingVertical: spacing.xs / 2,
    paddingHorizontal: spacing.sm,
    borderRadius: radius.full,
    backgroundColor: colors.accent,
  },
}));
