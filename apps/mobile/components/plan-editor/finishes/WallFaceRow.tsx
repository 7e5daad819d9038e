import { formatLength, getFaceSpans, type WallFaceRef } from '@atrio/engine';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow, Sheet } from '@/components/ui';
import { useDisplayFormat, useProject } from '@/lib/hooks';

import { MaterialDot } from '../materials/MaterialSwatch';
import { useMaterialName, useWallFaceName } from '../useElementNames';
import { WallFaceFields } from './WallFaceFields';

/** Names the finish of `face`, and opens its sheet. */
export function WallFaceRow({ face }: { face: WallFaceRef }): ReactNode {
  const { t } = useTranslation('finishes');
  const displayFormat = useDisplayFormat();
  const getMaterialName = useMaterialName();
  const faceName = useWallFaceName()(face);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [{ geometry, span }] = getFaceSpans(useProject(), face);
  const { finishId, wainscot } = span;
  const wainscotText =
    wainscot &&
    t('face.withWainscot', {
      name: getMaterialName(wainscot.materialId),
      height: formatLength(wainscot.height, displayFormat),
    });

  return (
    <>
      <ListRow
        leading={<MaterialDot materialId={finishId ?? geometry.wall.materialId} />}
        title={faceName}
        subtitle={wainscotText ?? undefined}
        value={finishId ? getMaterialName(finishId) : t('face.exposed')}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <Sheet title={t('face.title', { faceName })} onClose={() => setIsSheetOpen(false)}>
          <WallFaceFields face={face} />
        </Sheet>
      )}
    </>
  );
}
