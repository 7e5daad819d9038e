import { TERRAIN_KINDS, type TerrainKind } from '@atrio/engine';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PictureChoice } from '@/components/ui';

import { PolygonPicture } from '../pictures/PolygonPicture';
import { createTerrainPicture } from './terrainPicture';

interface TerrainKindChoiceProps {
  kind: TerrainKind;
  onChange: (kind: TerrainKind) => void;
}

export function TerrainKindChoice({ kind, onChange }: TerrainKindChoiceProps): ReactElement {
  const { t } = useTranslation('site');
  const options = TERRAIN_KINDS.map((value) => ({
    value,
    label: t(`terrain.kinds.${value}`),
    picture: (
      <PolygonPicture pictureKey={`terrain-${value}`} createPolygons={() => createTerrainPicture(value)} />
    ),
  }));
  return (
    <PictureChoice
      options={options}
      value={kind}
      onChange={onChange}
      columnCount={options.length}
      accessibilityLabel={t('terrain.kind')}
    />
  );
}
