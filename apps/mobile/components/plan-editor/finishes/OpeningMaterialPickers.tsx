import { resolveOpeningStyle } from '@atrio/catalog';
import { type Opening, updateOpening } from '@atrio/engine';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { JOINERY_MATERIALS } from '@/lib/catalog/featuredMaterials';

import { MaterialSwatch } from '../materials/MaterialSwatch';
import { OptionalMaterialPicker } from '../materials/OptionalMaterialPicker';
import { useRunCommand } from '../useRunCommand';

/** The materials of the frame of a door or window, and of a door's leaf. */
export function OpeningMaterialPickers({ opening }: { opening: Opening }): ReactNode {
  const { t } = useTranslation(['finishes', 'objects']);
  const runCommand = useRunCommand();
  const style = resolveOpeningStyle(opening);

  function renderPicker(part: 'frame' | 'leaf', styleMaterialId: string): ReactNode {
    const field = `${part}MaterialId` as const;
    return (
      <OptionalMaterialPicker
        label={t(`opening.${part}`)}
        usage="object"
        featuredMaterials={JOINERY_MATERIALS}
        defaultOption={{
          label: t('objects:properties.originalMaterial'),
          picture: <MaterialSwatch materialId={styleMaterialId} />,
        }}
        materialId={opening[field]}
        onSelect={(materialId) =>
          runCommand((project) => updateOpening(project, opening.id, { [field]: materialId }))
        }
      />
    );
  }

  return (
    <>
      {renderPicker('frame', style.frameMaterialId)}
      {style.kind === 'door' && style.leaf && renderPicker('leaf', style.leaf.materialId)}
    </>
  );
}
