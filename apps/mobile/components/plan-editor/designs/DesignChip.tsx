import { getActiveDesignKey } from '@atrio/engine';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip, Sheet } from '@/components/ui';
import { useProjectStore } from '@/lib/hooks';

import { DesignComparison } from './DesignComparison';
import { DesignSheet } from './DesignSheet';
import { useDesignName } from './useDesignName';
import { useHasDesignChoice } from './useHasDesignChoice';
import { WorkSheet } from './WorkSheet';

const COMPARISON_HEIGHT_RATIO = 0.92;

/** Names the displayed design and opens the list of designs. A project with nothing to choose from has no chip. */
export function DesignChip(): ReactNode {
  const { t } = useTranslation('designs');
  const activeKey = useProjectStore(({ project }) => getActiveDesignKey(project));
  const name = useDesignName()(activeKey);
  const [openSheet, setOpenSheet] = useState<'designs' | 'work' | 'comparison' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  return (
    <>
      {useHasDesignChoice() && (
        <Chip
          icon={activeKey === 'existing' ? 'home-outline' : 'layers-outline'}
          label={name}
          accessibilityLabel={t('chip', { name })}
          onPress={() => setOpenSheet('designs')}
        />
      )}
      {openSheet === 'designs' && (
        <DesignSheet
          onOpenWork={() => setOpenSheet('work')}
          onCompare={() => setOpenSheet('comparison')}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'work' && <WorkSheet designName={name} onClose={closeSheet} />}
      {openSheet === 'comparison' && (
        <Sheet title={t('compare.title')} maxHeightRatio={COMPARISON_HEIGHT_RATIO} onClose={closeSheet}>
          <DesignComparison />
        </Sheet>
      )}
    </>
  );
}
