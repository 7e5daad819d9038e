import {
  type CommandResult,
  findEntity,
  formatArea,
  formatLength,
  getPlacedRoof,
  type RoofChanges,
  setFloorRoofMaterial,
  updateRoof,
} from '@atrio/engine';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FieldRow, LengthField, NoticeBanner, NumberField, SwitchRow } from '@/components/ui';
import { useApplyCommand, useDisplayFormat, useProject } from '@/lib/hooks';
import { LENGTH_RANGES } from '@/lib/lengthRanges';

import type { ElementPropertiesProps } from '../editorProps';
import { ApplyToAllRow } from '../materials/ApplyToAllRow';
import { MaterialPicker } from '../materials/MaterialPicker';
import { ElementSheet } from '../properties/ElementSheet';
import { propertyStyles } from '../properties/propertyStyles';
import { RotationRow } from '../properties/RotationRow';
import { DirectionRow } from './DirectionRow';
import { RoofDrainageFields } from './RoofDrainageFields';
import { RoofTypeChoice } from './RoofTypeChoice';
import { useCompassName } from './useCompassName';

export function RoofProperties({ elementId }: ElementPropertiesProps): ReactNode {
  const { t } = useTranslation('site');
  const project = useProject();
  const displayFormat = useDisplayFormat();
  const applyCommand = useApplyCommand();
  const getCompassName = useCompassName();
  const roof = findEntity(project, 'roofs', elementId);
  if (!roof) return null;

  const { geometry, baseHeight } = getPlacedRoof(project, roof);
  const { direction } = geometry;
  const followsPorch = roof.porchId !== undefined;
  const hasCustomDirection = roof.direction !== undefined;
  const hasOtherMaterials = project.roofs.some(
    (other) => other.floorId === roof.floorId && other.materialId !== roof.materialId,
  );
  const applyChanges = (changes: RoofChanges): CommandResult =>
    applyCommand((current) => updateRoof(current, elementId, changes));
  const ridgeLabels = {
    title: t('roof.ridge'),
    subtitle: hasCustomDirection
      ? t('roof.ridgeAxis', { from: getCompassName(direction + 90), to: getCompassName(direction - 90) })
      : t('roof.automaticRidge'),
  };
  const summary = t('roof.summary', {
    area: formatArea(geometry.area, displayFormat),
    rise: formatLength(geometry.ridgeRise, displayFormat),
  });

  const moreFields = (
    <>
      {!followsPorch && (
        <FieldRow>
          <LengthField
            label={t('roof.baseHeight')}
            value={baseHeight}
            range={LENGTH_RANGES.roofBaseHeight}
            onCommit={(height) => applyChanges({ baseHeight: height })}
          />
        </FieldRow>
      )}
      {!followsPorch && roof.baseHeight !== undefined && (
        <SwitchRow
          title={t('roof.restsOnWalls')}
          subtitle={t('roof.restsOnWallsHint')}
          value={false}
          onChange={() => applyChanges({ baseHeight: undefined })}
        />
      )}
      {roof.type !== 'hip' && roof.type !== 'mansard' && (
        <DirectionRow
          direction={direction}
          isCustom={hasCustomDirection}
          labels={roof.type === 'gable' ? ridgeLabels : undefined}
          onChange={(angle) => applyChanges({ direction: angle })}
        />
      )}
      <RoofDrainageFields roof={roof} onChange={applyChanges} />
      {!followsPorch && (
        <SwitchRow
          title={t('roof.followsWalls')}
          subtitle={t('roof.followsWallsHint')}
          value={roof.followsWalls ?? false}
          onChange={(followsWalls) => applyChanges({ followsWalls })}
        />
      )}
      <RotationRow element={{ kind: 'roof', id: elementId }} />
    </>
  );

  return (
    <ElementSheet
      element={{ kind: 'roof', id: elementId }}
      title={t('roof.title')}
      subtitle={summary}
      moreFields={moreFields}
    >
      <View style={propertyStyles.leadingBlock}>
        <RoofTypeChoice type={roof.type} onChange={(type) => applyChanges({ type })} />
      </View>
      {geometry.planes.length === 0 && (
        <NoticeBanner message={t('roof.covered')} style={propertyStyles.block} />
      )}
      <FieldRow>
        <NumberField
          label={t('roof.pitch')}
          value={roof.pitch}
          suffix="°"
          onCommit={(pitch) => applyChanges({ pitch })}
        />
        <LengthField
          label={t('roof.overhang')}
          value={roof.overhang}
          range={LENGTH_RANGES.roofOverhang}
          onCommit={(overhang) => applyChanges({ overhang })}
        />
      </FieldRow>
      <MaterialPicker
        label={t('roof.material')}
        usage="roof"
        materialId={roof.materialId}
        onSelect={(materialId) => applyChanges({ materialId })}
      />
      {hasOtherMaterials && (
        <ApplyToAllRow
          title={t('roof.applyToFloor')}
          command={(current) => setFloorRoofMaterial(current, roof.floorId, roof.materialId)}
        />
      )}
    </ElementSheet>
  );
}
