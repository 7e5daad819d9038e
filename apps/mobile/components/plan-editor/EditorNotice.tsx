import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { NoticeBanner } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { useSaveStatus } from '@/lib/hooks';
import { useAutosave } from '@/lib/hooks/useAutosave';

/** Explains a read-only template or a failed save. */
export function EditorNotice(): ReactNode {
  const { t } = useTranslation(['editor', 'common']);
  const saveStatus = useSaveStatus();
  const isStorageFull = useAutosave((state) => state.failure === 'storageFull');
  const flushSaves = useAutosave((state) => state.flushSaves);

  if (saveStatus === 'template')
    return <NoticeBanner icon="lock-closed-outline" message={t('templateNotice')} style={styles.notice} />;
  if (saveStatus !== 'failed') return null;
  return (
    <NoticeBanner
      tone="danger"
      message={t(isStorageFull ? 'saveFailure.storageFull' : 'saveFailure.unknown')}
      action={{ label: t('common:actions.retry'), onPress: () => void flushSaves() }}
      style={styles.notice}
    />
  );
}

const styles = StyleSheet.create({ notice: { marginHorizontal: spacing.md, marginTop: spacing.xs } });
