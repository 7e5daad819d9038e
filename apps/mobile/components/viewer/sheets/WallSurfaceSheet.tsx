import { setWallFinish, setWallMaterial } from '@atrio/engine';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { MaterialPicker } from '@/components/plan-editor/materials/MaterialPicker';
import { useWallSideNames } from '@/components/plan-editor/useElementNames';
import { Button, SegmentedControl } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { useApplyCommand, useProject } from '@/lib/hooks';
import { copyWallSurface, findWallSpan, type WallSurface } from '@/lib/viewer/wallSurfaceCommands';

import { SceneSheet } from './SceneSheet';

type WallProperty = 'finish' | 'material';
const WALL_PROPERTIES: WallProperty[] = ['finish', 'material'];

interface WallSurfaceSheetProps {
  surface: WallSurface;
  headerActions: ReactNode;
}

export function WallSurfaceSheet({ surface, headerActions }: WallSurfaceSheetProps): ReactNode {
  const { t } = useTranslation('viewer');
  const project = useProject();
  const applyCommand = useApplyCommand();
  const getSideNames = useWallSideNames();
  const [chosenProperty, setChosenProperty] = useState<WallProperty | null>(null);
  const target = findWallSpan(project, surface);
  if (!target) return null;

  const { geometry, span } = target;
  const { wall } = geometry;
  const property = chosenProperty ?? (span.isExterior || span.finishId === null ? 'material' : 'finish');
  const visibleMaterialId = span.finishId ?? wall.materialId;
  const canCopy = span.isExterior || (span.roomId !== null && span.finishId !== null);

  return (
    <SceneSheet
      title={t('material.wall')}
      subtitle={getSideNames(geometry)[surface.side]}
      headerActions={headerActions}
    >
      <SegmentedControl
        options={WALL_PROPERTIES.map((value) => ({ value, label: t(`material.${value}`) }))}
        value={property}
        onChange={setChosenProperty}
      />
      {property === 'finish' ? (
        <MaterialPicker
          key={property}
          label={t('material.finish')}
          usage="wallFinish"
          materialId={visibleMaterialId}
          onSelect={(id) => applyCommand((current) => setWallFinish(current, wall.id, surface.side, id))}
        />
      ) : (
        <MaterialPicker
          key={property}
          label={t('material.material')}
          usage="wall"
          materialId={visibleMaterialId}
          onSelect={(id) =>
            applyCommand((current) => setWallMaterial(current, { wallId: wall.id }, id, surface.side))
          }
        />
      )}
      {canCopy && (
        <Button
          variant="secondary"
          isCompact
          label={t(span.isExterior ? 'material.applyToFacades' : 'material.applyToRoom')}
          onPress={() => applyCommand((current) => copyWallSurface(current, surface))}
          style={styles.copyButton}
        />
      )}
    </SceneSheet>
  );
}

const styles = StyleSheet.create({
  copyButton: { marginTop: spacing.sm },
});
