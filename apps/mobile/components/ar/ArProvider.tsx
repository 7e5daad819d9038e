import type { Project } from '@atrio/engine';
import type { ArModelLayout } from '@atrio/scene';
import { type ReactNode, useEffect, useMemo } from 'react';
import { AppState } from 'react-native';

import { ArController } from '@/lib/ar/arController';
import { createExportLoaders } from '@/lib/export/exportLoaders';
import { useServices } from '@/lib/hooks';

import { ArContext } from './arContext';

interface ArProviderProps {
  project: Project;
  layout: ArModelLayout;
  children: ReactNode;
}

/** Owns the controller, and connects it to the life cycles of the screen and the app. */
export function ArProvider({ project, layout, children }: ArProviderProps): ReactNode {
  const services = useServices();
  const controller = useMemo(
    () => new ArController({ project, layout, loaders: createExportLoaders(services) }, services),
    [project, layout, services],
  );

  useEffect(() => {
    void controller.checkDevice();
    // The session continues while iOS reports `inactive`, for example under the notification center.
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'background') controller.handleBackground();
      if (appState === 'active') void controller.handleForeground();
    });
    return () => {
      subscription.remove();
      controller.dispose();
    };
  }, [controller]);

  return <ArContext value={controller}>{children}</ArContext>;
}
