import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText, Button } from '@/components/ui';
import { spacing } from '@/constants/theme';

interface PreviewFailureProps {
  onRetry: () => void;
}

export function PreviewFailure({ onRetry }: PreviewFailureProps): ReactNode {
  const { t } = useTranslation(['export', 'common']);
  return (
    <View style={styles.container}>
      <AppText color="primary" align="center">
        {t('preview.failed')}
      </AppText>
      <Button isCompact variant="secondary" label={t('common:actions.retry')} onPress={onRetry} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', gap: spacing.md, padding: spacing.lg },
});
