import { findEntity } from '@atrio/engine';
import type { ReactNode } from 'react';

import { useProject } from '@/lib/hooks';

import type { ElementPropertiesProps } from '../editorProps';
import { EarthworkProperties } from './EarthworkProperties';
import { PavingProperties } from './PavingProperties';
import { SlopeProperties } from './SlopeProperties';

export function TerrainProperties({ elementId }: ElementPropertiesProps): ReactNode {
  const feature = findEntity(useProject(), 'terrainFeatures', elementId);
  if (!feature) return null;
  if (feature.kind === 'slope') return <SlopeProperties feature={feature} />;
  return feature.kind === 'paving' ? (
    <PavingProperties feature={feature} />
  ) : (
    <EarthworkProperties feature={feature} kind={feature.kind} />
  );
}
