import { findMaterial, type Material } from '@atrio/catalog';
import {
  findEntity,
  findKitchenUnit,
  formatLength,
  getKitchenLegs,
  getWallLength,
  KITCHEN_FRONT_STYLES,
  type KitchenRunChanges,
  updateKitchenRun,
} from '@atrio/engine';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon, NoticeBanner, SectionHeading, SegmentedControl, SwitchRow } from '@/components/ui';
import { useDisplayFormat, useProject } from '@/lib/hooks';
import { useEditorStore } from '@/lib/stores/editorStore';

import type { ElementPropertiesProps } from '../editorProps';
import { MaterialPicker } from '../materials/MaterialPicker';
import { ElementSheet } from '../properties/ElementSheet';
import { propertyStyles } from '../properties/propertyStyles';
import { useRunCommand } from '../useRunCommand';
import { KitchenUnitFields } from './KitchenUnitFields';

function findMaterials(...materialIds: string[]): Material[] {
  return materialIds.flatMap((id) => findMaterial(id) ?? []);
}

const FRONT_MATERIALS = findMaterials(
  'paint-sage',
  'paint-white',
  'paint-navy',
  'oak-beam',
  'paint-cream',
  'paint-gray',
  'paint-forest',
  'paint-charcoal',
  'paint-terracotta',
);
const WORKTOP_MATERIALS = findMaterials(
  'marble-carrara',
  'oak-boards',
  'granite-black',
  'granite-white',
  'marble-calacatta',
  'walnut-boards',
  'terrazzo',
  'concrete-polished',
);
const SPLASHBACK_MATERIALS = findMaterials(
  'subway-white',
  'subway-green',
  'hexagon-tile',
  'cement-tile',
  'mosaic-blue',
  'marble-carrara',
  'granite-black',
);
/** The picker's value for no splashback. No material has an empty id. */
const NO_MATERIAL = '';

export function KitchenRunProperties({ elementId }: ElementPropertiesProps): ReactNode {
  const { t } = useTranslation('kitchen');
  const project = useProject();
  const displayFormat = useDisplayFormat();
  const runCommand = useRunCommand();
  const unitPosition = useEditorStore((state) => state.selection?.unitPosition);
  const run = findEntity(project, 'kitchenRuns', elementId);
  if (!run) return null;

  const unit = unitPosition && findKitchenUnit(project, run, unitPosition);
  function changeRun(changes: KitchenRunChanges): void {
    runCommand((current) => updateKitchenRun(current, elementId, changes));
  }

  const moreFields = (
    <>
      <SwitchRow
        title={t('wallUnits')}
        value={run.hasWallUnits}
        onChange={(hasWallUnits) => changeRun({ hasWallUnits })}
      />
      <SectionHeading title={t('frontStyle')} />
      <SegmentedControl
        accessibilityLabel={t('frontStyle')}
        options={KITCHEN_FRONT_STYLES.map((value) => ({ value, label: t(`frontStyles.${value}`) }))}
        value={run.frontStyle}
        onChange={(frontStyle) => changeRun({ frontStyle })}
      />
      <MaterialPicker
        label={t('splashback')}
        usage="object"
        featuredMaterials={SPLASHBACK_MATERIALS}
        materialId={run.splashbackMaterialId ?? NO_MATERIAL}
        leadingOptions={[
          {
            value: NO_MATERIAL,
            label: t('noSplashback'),
            picture: <Icon name="ban-outline" color="textSecondary" />,
          },
        ]}
        onSelect={(materialId) =>
          changeRun({ splashbackMaterialId: materialId === NO_MATERIAL ? null : materialId })
        }
      />
    </>
  );

  return (
    <ElementSheet
      element={{ kind: 'kitchenRun', id: elementId }}
      title={t('title')}
      subtitle={getKitchenLegs(run.path)
        .map((leg) => formatLength(getWallLength(leg), displayFormat))
        .join(' + ')}
      moreFields={moreFields}
    >
      {unit ? (
        <KitchenUnitFields key={unitPosition.join()} runId={elementId} unit={unit} position={unitPosition} />
      ) : (
        <NoticeBanner tone="info" message={t('tapNotice')} style={propertyStyles.block} />
      )}
      <MaterialPicker
        label={t('fronts')}
        usage="object"
        featuredMaterials={FRONT_MATERIALS}
        materialId={run.frontMaterialId}
        onSelect={(frontMaterialId) => changeRun({ frontMaterialId })}
      />
      <MaterialPicker
        label={t('worktop')}
        usage="object"
        featuredMaterials={WORKTOP_MATERIALS}
        materialId={run.worktopMaterialId}
        onSelect={(worktopMaterialId) => changeRun({ worktopMaterialId })}
      />
    </ElementSheet>
  );
}
