import type { PlacedObject } from '@atrio/engine';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui';

import { ReplaceObjectSheet } from './ReplaceObjectSheet';

export function ReplaceObjectButton({ object }: { object: PlacedObject }): ReactNode {
  const { t } = useTranslation('objects');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <IconButton
        icon="swap-horizontal"
        label={t('properties.replace')}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && <ReplaceObjectSheet object={object} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
