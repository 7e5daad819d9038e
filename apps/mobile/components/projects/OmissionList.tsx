import { ProjectFileError } from '@atrio/engine';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText, Icon } from '@/components/ui';
import { sizes, spacing } from '@/constants/theme';
import type { Omission } from '@/lib/projects/projectBundles';
import { NewerDataError } from '@/lib/services/newerDataError';
import { createThemedStyles } from '@/lib/theme';

import { getFailureNotice } from './getFailureNotice';

/** Names each project that a backup or an import left out or stripped of a picture, with the cause. */
export function OmissionList({ omissions }: { omissions: Omission[] }): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation('projects');

  function getCause({ part, error }: Omission): string {
    const hasKnownCause = error instanceof ProjectFileError || error instanceof NewerDataError;
    return part === 'project' && hasKnownCause ? getFailureNotice(error).message : t(`omissions.${part}`);
  }

  return omissions.map((omission, index) => (
    <View key={index} style={styles.row}>
      {omission.part === 'project' ? (
        <Icon name="close-circle-outline" size={sizes.smallIcon} color="danger" />
      ) : (
        <Icon name="image-outline" size={sizes.smallIcon} color="warning" />
      )}
      <View style={styles.labels}>
        <AppText variant="bodyStrong">{omission.projectName ?? t('omissions.unnamed')}</AppText>
        <AppText variant="caption" color="textSecondary">
          {getCause(omission)}
        </AppText>
      </View>
    </View>
  ));
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    gap: spacing.sm,
    paddingTop: spacing.md,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.border,
  },
  labels: { flex: 1, gap: 2 },
}));
