import { type ReactNode, useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { PictureCanvas } from '@/components/picture-plan/PictureCanvas';
import { FullScreenOverlay, LoadingView } from '@/components/ui';
import { useAsyncValue } from '@/lib/hooks';

import { PreviewFailure } from './PreviewFailure';
import type { PreviewPage } from './usePreviewPages';

interface ZoomedPreviewProps {
  page: PreviewPage;
  caption: ReactNode;
  onClose: () => void;
}

/** A page across the whole screen, which two fingers zoom. Its lines and texts stay sharp. */
export function ZoomedPreview({ page, caption, onClose }: ZoomedPreviewProps): ReactNode {
  const { t } = useTranslation('export');
  const result = useAsyncValue(
    useCallback(async (signal) => ({ page, picture: await page.recordPicture(signal) }), [page]),
  );
  const picture = result.status === 'loaded' && result.value.page === page ? result.value.picture : null;
  const getPictures = useCallback(() => (picture ? [picture] : []), [picture]);

  function renderPage(): ReactNode {
    if (result.status === 'failed') return <PreviewFailure onRetry={result.reload} />;
    if (!picture) return <LoadingView message={t('stages.preparing')} />;
    return (
      <PictureCanvas
        accessibilityLabel={page.title}
        framedBounds={{ minX: 0, minY: 0, maxX: page.size.width, maxY: page.size.height }}
        recordOverlays={getPictures}
      />
    );
  }

  return (
    <FullScreenOverlay title={t('preview.title')} footer={caption} onClose={onClose}>
      {renderPage()}
    </FullScreenOverlay>
  );
}
