import { useKeepAwake } from 'expo-keep-awake';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Dialog, NoticeDialog, ProgressBar } from '@/components/ui';
import { useServices } from '@/lib/hooks';

import type { CaptureState } from './useMediaCapture';

interface CaptureDialogProps {
  state: CaptureState;
  onClose: () => void;
}

function EncodingDialog({ progress, onCancel }: { progress: number; onCancel: () => void }): ReactNode {
  const { t } = useTranslation(['viewer', 'common']);
  // A long video outlasts the screen timeout, and a locked phone stops rendering.
  useKeepAwake('videoEncoding', { suppressDeactivateWarnings: true });

  return (
    <Dialog
      title={t('capture.encodingTitle')}
      message={t('capture.encodingMessage')}
      closeLabel={t('common:actions.cancel')}
      onClose={onCancel}
    >
      <ProgressBar label={t('capture.encodingTitle')} progress={progress} />
    </Dialog>
  );
}

/** Reports the encoding progress, or why a photo or video was not saved. */
export function CaptureDialog({ state, onClose }: CaptureDialogProps): ReactNode {
  const { t } = useTranslation(['viewer', 'common']);
  const { systemSettings } = useServices();

  function openSettings(): void {
    onClose();
    void systemSettings.openAppSettings();
  }

  switch (state.status) {
    case 'encoding':
      return <EncodingDialog progress={state.progress} onCancel={onClose} />;
    case 'denied':
      return (
        <Dialog
          title={t('capture.deniedTitle')}
          message={t('capture.deniedMessage')}
          confirm={{ label: t('openSettings'), onPress: openSettings }}
          onClose={onClose}
        />
      );
    case 'unavailable':
      return (
        <Dialog
          title={t('capture.unavailableTitle')}
          message={t('capture.unavailableMessage')}
          onClose={onClose}
        />
      );
    case 'storageFull':
    case 'failed': {
      const isStorageFull = state.status === 'storageFull';
      return (
        <NoticeDialog
          title={t(isStorageFull ? 'common:storageFull.title' : 'capture.failedTitle')}
          message={t(isStorageFull ? 'common:storageFull.message' : 'capture.failedMessage')}
          onRetry={state.retry}
          onClose={onClose}
        />
      );
    }
    default:
      return null;
  }
}
