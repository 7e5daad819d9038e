import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import { NoticeBanner } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { useAutosave } from '@/lib/hooks/useAutosave';
import { createThemedStyles } from '@/lib/theme';

/** Displays a banner below `children` for as long as edits cannot be saved. */
export function SaveFailureFrame({ children }: PropsWithChildren): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation(['projects', 'common']);
  const insets = useSafeAreaInsets();
  const failure = useAutosave((state) => state.failure);
  const flushSaves = useAutosave((state) => state.flushSaves);

  return (
    <View style={styles.frame}>
      <SafeAreaInsetsContext value={failure ? { ...insets, bottom: 0 } : insets}>
        <View style={[styles.content, failure && styles.divider]}>{children}</View>
      </SafeAreaInsetsContext>
      {failure && (
        <NoticeBanner
          tone="danger"
          message={t(`saveFailure.${failure}`)}
          action={{ label: t('common:actions.retry'), onPress: flushSaves }}
          style={{
            marginTop: spacing.sm,
            marginRight: insets.right + spacing.sm,
            marginBottom: insets.bottom + spacing.sm,
            marginLeft: insets.left + spacing.sm,
          }}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: { flex: 1, backgroundColor: colors.surface },
  content: { flex: 1, overflow: 'hidden' },
  divider: { borderBottomWidth: StyleSheet.hairlineWidth, borderBottomColor: colors.border },
}));
