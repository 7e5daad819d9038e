import type { DisplayFormat } from '@atrio/engine';
import { useMemo } from 'react';

import { useLanguage } from './useLanguage';
import { useProjectStore } from './useProject';

/** Returns the open project's units with the app's language. */
export function useDisplayFormat(): DisplayFormat {
  const unitSystem = useProjectStore((state) => state.project.unit);
  const language = useLanguage();
  return useMemo(() => ({ unitSystem, language }), [unitSystem, language]);
}
