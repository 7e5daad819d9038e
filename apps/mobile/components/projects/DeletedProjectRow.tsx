import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText, Button, IconButton, MarqueeText } from '@/components/ui';
import { radius, spacing } from '@/constants/theme';
import { getRemainingDays } from '@/lib/projects/retention';
import type { DeletedProject } from '@/lib/services/projectRepository';
import { createThemedStyles } from '@/lib/theme';

import { ProjectThumbnail } from './ProjectThumbnail';

const WARNING_DAY_COUNT = 3;

interface DeletedProjectRowProps {
  summary: DeletedProject;
  onRestore: () => void;
  onDelete: () => void;
}

export function DeletedProjectRow({ summary, onRestore, onDelete }: DeletedProjectRowProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation('projects');
  const { name } = summary;
  const remainingDays = getRemainingDays(summary);

  return (
    <View style={styles.row}>
      <View style={styles.picture}>
        <ProjectThumbnail isCompact summary={summary} />
      </View>
      <View style={styles.details}>
        <MarqueeText variant="rowTitle">{name}</MarqueeText>
        <AppText variant="caption" color={remainingDays <= WARNING_DAY_COUNT ? 'warning' : 'textSecondary'}>
          {t('recentlyDeleted.remainingDays', { count: remainingDays })}
        </AppText>
        <View style={styles.actions}>
          <Button
            isCompact
            variant="secondary"
            icon="arrow-undo-outline"
            label={t('recentlyDeleted.restore')}
            accessibilityLabel={t('recentlyDeleted.restoreProject', { name })}
            onPress={onRestore}
            style={styles.restoreButton}
          />
          <IconButton
            icon="trash-outline"
            color="textSecondary"
            label={t('recentlyDeleted.deleteProject', { name })}
            onPress={onDelete}
          />
        </View>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingVertical: spacing.md,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: colors.border,
  },
  picture: {
    width: 124,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surfaceMuted,
  },
  details: { flex: 1, gap: 2 },
  actions: { flexDirection: 'row', justifyContent: 'space-between', marginTop: spacing.xs },
  restoreButton: { flexShrink: 1 },
}));
