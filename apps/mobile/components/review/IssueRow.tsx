import type { Project } from '@atrio/engine';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useShowElementInPlan } from '@/components/plan-editor/useShowElementInPlan';
import { AppPressable, AppText, Button, Icon } from '@/components/ui';
import { opacity, radius, sizes, spacing } from '@/constants/theme';
import { useFontScale } from '@/lib/hooks/useFontScale';
import { describeFix, describeIssue } from '@/lib/review/issueTexts';
import type { ReviewEntry } from '@/lib/review/reviewReport';
import { createThemedStyles, useTheme } from '@/lib/theme';

import { IssueMarker } from './IssueMarker';
import { SEVERITY_STYLES } from './severityStyles';
import { useFixIssue } from './useFixIssue';
import { useReviewLocale } from './useReviewLocale';

const ICON_BACKGROUND_SIZE = 38;
const MAX_INLINE_FONT_SCALE = 1.15;

interface IssueRowProps {
  project: Project;
  entry: ReviewEntry;
  issueNumber: number;
}

export function IssueRow({ project, entry: { issue, fixAction }, issueNumber }: IssueRowProps): ReactNode {
  const { tones } = useTheme();
  const styles = useStyles();
  const locale = useReviewLocale();
  const showElementInPlan = useShowElementInPlan();
  const fixIssue = useFixIssue();
  const { t } = locale;
  // Beside the button, large text would have room for only one word on each line.
  const isStacked = useFontScale() > MAX_INLINE_FONT_SCALE;
  const { tone, icon } = SEVERITY_STYLES[issue.severity];
  const { text: iconColor, ...iconSurfaceColors } = tones[tone];
  const { title, detail } = describeIssue(locale, project, issue);
  const fixPreview = fixAction && describeFix(locale, project, issue, fixAction).preview;
  // The detail of a room's issue explains why it has no fix, unless it quotes a measurement.
  const hasDetail = !fixPreview || issue.elementKind !== 'room' || issue.measurement !== undefined;

  return (
    <View style={[styles.row, !isStacked && styles.inlineRow]}>
      <AppPressable
        role="button"
        aria-label={`${t(`severities.${issue.severity}`)}: ${title}`}
        accessibilityHint={hasDetail ? detail : fixPreview}
        onPress={() => showElementInPlan({ kind: issue.elementKind, id: issue.elementId })}
        style={({ pressed }) => [styles.issue, !isStacked && styles.inlineIssue, pressed && styles.pressed]}
      >
        <View style={[styles.iconBackground, iconSurfaceColors]}>
          <Icon name={icon} color={iconColor} />
          <IssueMarker issueNumber={issueNumber} severity={issue.severity} style={styles.marker} />
        </View>
        <View style={styles.labels}>
          <AppText variant="rowTitle">{title}</AppText>
          {hasDetail && (
            <AppText variant="caption" color="textSecondary">
              {detail}
            </AppText>
          )}
          {fixPreview ? (
            <AppText variant="caption" color="textSecondary">
              {fixPreview}
            </AppText>
          ) : null}
        </View>
        {!fixAction && <Icon name="chevron-forward" size={sizes.smallIcon} color="textDisabled" />}
      </AppPressable>
      {fixAction && (
        <Button
          variant="secondary"
          isCompact
          label={t('fix.action')}
          accessibilityLabel={t('fix.actionLabel', { issue: title })}
          onPress={() => fixIssue(issue)}
          style={isStacked ? styles.stackedButton : styles.inlineButton}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { borderBottomWidth: StyleSheet.hairlineWidth, borderBottomColor: colors.border },
  inlineRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  inlineIssue: { flex: 1 },
  issue: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg, paddingVertical: 14 },
  pressed: { opacity: opacity.pressed },
  iconBackground: {
    width: ICON_BACKGROUND_SIZE,
    height: ICON_BACKGROUND_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
    borderWidth: 1,
  },
  marker: { right: -spacing.sm, bottom: -spacing.sm },
  labels: { flex: 1, gap: 2 },
  inlineButton: { minWidth: 56 },
  stackedButton: { marginLeft: ICON_BACKGROUND_SIZE + spacing.lg, marginBottom: spacing.lg },
}));
