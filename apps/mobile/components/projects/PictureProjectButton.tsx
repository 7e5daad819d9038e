import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui';
import { useImageChoice } from '@/lib/hooks/useImageChoice';
import { navigateToPicture } from '@/lib/navigation';
import { setPickedImage } from '@/lib/stores/pickedImageStore';

interface PictureProjectButtonProps {
  /** For a button that shares its row. */
  hasShortLabel?: boolean;
  isCompact?: boolean;
}

/** Picks a picture, and opens the steps that turn it into a project. */
export function PictureProjectButton({ hasShortLabel, isCompact }: PictureProjectButtonProps): ReactNode {
  const { t } = useTranslation('picturePlan');
  const { chooseImage, isBusy } = useImageChoice((image) => {
    setPickedImage(image);
    navigateToPicture();
  });
  return (
    <Button
      variant="secondary"
      icon="image-outline"
      label={t(hasShortLabel ? 'startShort' : 'start')}
      accessibilityLabel={t('start')}
      isCompact={isCompact}
      isBusy={isBusy}
      onPress={chooseImage}
    />
  );
}
