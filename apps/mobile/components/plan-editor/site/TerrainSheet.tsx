import {
  getTerrainMaterialId,
  TERRAIN_KIND_TRAITS,
  TERRAIN_KINDS,
  type TerrainFeature,
  updateTerrainFeature,
} from '@atrio/engine';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SectionHeading } from '@/components/ui';

import { MaterialPicker } from '../materials/MaterialPicker';
import { ElementSheet } from '../properties/ElementSheet';
import { RotationRow } from '../properties/RotationRow';
import { useRunCommand } from '../useRunCommand';
import { TerrainKindChoice } from './TerrainKindChoice';

interface TerrainSheetProps {
  feature: TerrainFeature;
  summaryParts: string[];
  moreFields?: ReactNode;
  children?: ReactNode;
}

/** The sheet of a terrain feature, with the fields that all kinds share. */
export function TerrainSheet({ feature, summaryParts, moreFields, children }: TerrainSheetProps): ReactNode {
  const { t } = useTranslation('site');
  const runCommand = useRunCommand();
  const element = { kind: 'terrainFeature', id: feature.id } as const;
  return (
    <ElementSheet
      element={element}
      title={t(`terrain.kinds.${feature.kind}`)}
      subtitle={summaryParts.join(' · ')}
      moreFields={
        <>
          {moreFields}
          <SectionHeading title={t('terrain.kind')} />
          <TerrainKindChoice
            kinds={TERRAIN_KINDS}
            kind={feature.kind}
            onChange={(kind) => runCommand((project) => updateTerrainFeature(project, feature.id, { kind }))}
          />
          <RotationRow element={element} />
        </>
      }
    >
      {children}
      {TERRAIN_KIND_TRAITS[feature.kind].isCut && (
        <MaterialPicker
          label={t('terrain.surface')}
          usage="ground"
          materialId={getTerrainMaterialId(feature)}
          onSelect={(materialId) =>
            runCommand((project) => updateTerrainFeature(project, feature.id, { materialId }))
          }
        />
      )}
    </ElementSheet>
  );
}
