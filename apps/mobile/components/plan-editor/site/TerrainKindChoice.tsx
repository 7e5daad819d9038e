import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PictureChoice } from '@/components/ui';
import type { SiteKind } from '@/lib/editor-tools/site/terrainTool';

import { PolygonPicture } from '../pictures/PolygonPicture';
import { createTerrainPicture } from './terrainPicture';

interface TerrainKindChoiceProps<Kind> {
  kinds: readonly Kind[];
  kind: Kind;
  onChange: (kind: Kind) => void;
}

export function TerrainKindChoice<Kind extends SiteKind>({
  kinds,
  kind,
  onChange,
}: TerrainKindChoiceProps<Kind>): ReactElement {
  const { t } = useTranslation('site');
  const options = kinds.map((value) => ({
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
      accessibilityLabel={t('terrain.kind')}
    />
  );
}
