import { randomUUID } from 'expo-crypto';
import { useMemo } from 'react';

import { createProjectLibrary, type ProjectLibrary } from '../projects/projectLibrary';
import { useAutosaveStoreApi } from './useAutosave';
import { useServices } from './useServices';

export function useProjectLibrary(): ProjectLibrary {
  const services = useServices();
  const autosaveStore = useAutosaveStoreApi();
  return useMemo(() => createProjectLibrary(services, autosaveStore, randomUUID), [services, autosaveStore]);
}
