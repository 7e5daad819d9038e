import type { ImageSourcePropType } from 'react-native';

import { useServices } from '@/lib/hooks';
import type { ListedProject } from '@/lib/services/projectRepository';
import { findTemplate } from '@/lib/templates/templateProjects';

/** Returns the project as it was last seen in 3D, else the cover of its template, else null. */
export function useCover({ id, sourceTemplateId }: ListedProject): ImageSourcePropType | null {
  const uri = useServices().thumbnailCache.findCover(id);
  if (uri) return { uri };
  return sourceTemplateId ? (findTemplate(sourceTemplateId)?.loadCover() ?? null) : null;
}
