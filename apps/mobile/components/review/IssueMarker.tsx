import type { ReviewSeverity } from '@atrio/engine';
import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { AppText } from '@/components/ui';
import { colors, radius } from '@/constants/theme';

import { SEVERITY_STYLES } from './severityStyles';

export const MARKER_SIZE = 20;

interface IssueMarkerProps {
  issueNumber: number;
  severity: ReviewSeverity;
  style: StyleProp<ViewStyle>;
}

/** The number that links a row of the list to a position on the floor's map. */
export function IssueMarker({ issueNumber, severity, style }: IssueMarkerProps): ReactNode {
  return (
    <View
      aria-hidden
      style={[styles.marker, { backgroundColor: colors[SEVERITY_STYLES[severity].tone] }, style]}
    >
      <AppText variant="toolLabel" color="inverseText" maxFontSizeMultiplier={1}>
        {issueNumber}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  marker: {
    position: 'absolute',
    minWidth: MARKER_SIZE,
    height: MARKER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 3,
    borderRadius: radius.full,
    borderWidth: 1.5,
    borderColor: colors.surface,
  },
});
