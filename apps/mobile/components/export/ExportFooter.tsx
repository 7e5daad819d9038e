import { NoSheetsError } from '@atrio/drawing';
import { ModelTooLargeError } from '@atrio/engine';
import { EmptyModelError } from '@atrio/scene';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText, Button, NoticeBanner, NoticeDialog, ProgressBar } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { type ExportOptions, getFileTypeName } from '@/lib/export/exportOptions';
import type { PresentationSource } from '@/lib/export/presentationInput';
import { useBackHandler } from '@/lib/hooks';
import { StorageFullError } from '@/lib/services/storageFullError';

import { useExport } from './useExport';

interface ExportFooterProps {
  source: PresentationSource;
  options: ExportOptions;
}

function getFailureKey(
  error: unknown,
): 'common:storageFull' | 'tooLarge' | 'emptyModel' | 'noSheets' | 'failure' {
  if (error instanceof StorageFullError) return 'common:storageFull';
  if (error instanceof ModelTooLargeError) return 'tooLarge';
  if (error instanceof NoSheetsError) return 'noSheets';
  return error instanceof EmptyModelError ? 'emptyModel' : 'failure';
}

/** The Export button, which the progress replaces. It owns the export's state, so progress renders nothing else. */
export function ExportFooter({ source, options }: ExportFooterProps): ReactNode {
  const { t } = useTranslation(['export', 'common']);
  const { state, startExport, shareFile, resetExport } = useExport(source, options);
  const format = getFileTypeName(options.format);
  useBackHandler(resetExport, state.status === 'running');

  if (state.status === 'running') {
    const { stage, progress } = state;
    const label =
      'sheetNumber' in stage ? t(`stages.${stage.type}`, stage) : t(`stages.${stage.type}`, { format });
    return (
      <View style={styles.row}>
        <View style={styles.progress}>
          <AppText variant="bodyStrong">{label}</AppText>
          <ProgressBar label={label} progress={progress} />
        </View>
        <Button variant="secondary" label={t('common:actions.cancel')} onPress={resetExport} />
      </View>
    );
  }

  const failureKey = state.status === 'failed' ? getFailureKey(state.error) : null;
  return (
    <>
      {state.status === 'succeeded' && (
        <NoticeBanner
          tone="success"
          icon="checkmark-circle-outline"
          message={t('ready', { fileName: state.file.name })}
          action={{ label: t('shareAgain'), onPress: () => shareFile(state.file) }}
        />
      )}
      <Button icon="share-outline" label={t('start', { format })} onPress={startExport} />
      {failureKey && (
        <NoticeDialog
          title={t(`${failureKey}.title`)}
          message={t(`${failureKey}.message`)}
          onRetry={failureKey === 'failure' || failureKey === 'common:storageFull' ? startExport : undefined}
          onClose={resetExport}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  progress: { flex: 1, gap: spacing.sm },
});
