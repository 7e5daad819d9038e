import type { ReviewSeverity } from '@atrio/engine';
import type { ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { AppText } from '@/components/ui';
import { radius } from '@/constants/theme';
import { createThemedStyles, useTheme } from '@/lib/theme';

import { SEVERITY_STYLES } from './severityStyles';

export const MARKER_SIZE = 20;

interface IssueMarkerProps {
  issueNumber: number;
  severity: ReviewSeverity;
  style: StyleProp<ViewStyle>;
}

/** The number that links a row of the list to a position on the floor's map. */
export function IssueMarker({ issueNumber, severity, style }: IssueMarkerProps): ReactNode {
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <View
      aria-hidden
      style={[styles.marker, { backgroundColor: colors[SEVERITY_STYLES[severity].tone] }, style]}
    >
      <AppText variant="toolLabel" color="textOnFill" maxFontSizeMultiplier={1}>
        {issueNumber}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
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
}));
