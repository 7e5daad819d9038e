import type { ProjectScene } from '@atrio/scene';
import type { ReactNode } from 'react';

import { AddObjectSheet } from '../editing/AddObjectSheet';
import { useViewerState } from '../viewerContext';
import { ViewsSheet } from '../views/ViewsSheet';
import { DateSheet } from './DateSheet';
import { EnvironmentSheet } from './EnvironmentSheet';
import { LocationSheet } from './LocationSheet';
import { SectionSheet } from './SectionSheet';
import { SelectionSheet } from './SelectionSheet';
import { SurfaceSheet } from './SurfaceSheet';

export function ActiveSheet({ scene }: { scene: ProjectScene }): ReactNode {
  const sheet = useViewerState((state) => state.sheet);
  const openSheet = useViewerState((state) => state.openSheet);
  const openEnvironment = (): void => openSheet({ type: 'environment' });

  switch (sheet?.type) {
    case 'section':
      return <SectionSheet buildingBounds={scene.contents.buildingBounds} />;
    case 'environment':
      return <EnvironmentSheet />;
    case 'date':
      return <DateSheet onClose={openEnvironment} />;
    case 'location':
      return <LocationSheet onClose={openEnvironment} />;
    case 'material':
      return <SurfaceSheet surface={sheet.surface} />;
    case 'views':
      return <ViewsSheet />;
    case 'catalog':
      return <AddObjectSheet scene={scene} />;
    case 'properties':
    case 'objectMaterial':
    case 'replacement':
      return <SelectionSheet type={sheet.type} />;
    default:
      return null;
  }
}
