import type { Project } from '@atrio/engine';
import { randomUUID } from 'expo-crypto';
import {
  Stack,
  useNavigation,
  type NativeStackNavigationOptions,
  type NativeStackNavigationProp,
} from 'expo-router';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { OverlayHost } from '@/components/ui';
import { useAutosave } from '@/lib/hooks/useAutosave';
import { useLanguage } from '@/lib/hooks/useLanguage';
import { ProjectStoreContext } from '@/lib/hooks/useProject';
import { createNameAllocator } from '@/lib/projects/projectNames';
import { useEditorStore } from '@/lib/stores/editorStore';
import { takeInitialUndoStep } from '@/lib/stores/initialUndoStep';
import { createProjectStore } from '@/lib/stores/projectStore';
import { dismissOwnedToasts, showToast } from '@/lib/stores/toastStore';
import { isTemplateProjectId, localizeTemplateProject } from '@/lib/templates/templateProjects';

import { STACK_OPTIONS } from './stackOptions';

type ProjectNavigation = NativeStackNavigationProp<{ 'project/[id]': { id: string } }>;

/** On these screens the back swipe of iOS would intercept the joystick, or a drag that starts at the edge. */
const CANVAS_ROUTE_NAMES = ['viewer', 'ar', 'picture', 'scale'];

function getScreenOptions({ route }: { route: { name: string } }): NativeStackNavigationOptions {
  return { ...STACK_OPTIONS, gestureEnabled: !CANVAS_ROUTE_NAMES.includes(route.name) };
}

interface ProjectStackProps {
  initialProject: Project;
  /** The names of the user's projects, if `initialProject` is a template. */
  usedNames?: string[];
}

/** The screens of one open project, which share its store and undo history. */
export function ProjectStack({ initialProject, usedNames = [] }: ProjectStackProps): ReactNode {
  const { t } = useTranslation('templates');
  const navigation = useNavigation<ProjectNavigation>();
  const scheduleSave = useAutosave((state) => state.scheduleSave);
  const flushSaves = useAutosave((state) => state.flushSaves);
  const language = useLanguage();
  const appliedLanguage = useRef(language);
  const [store] = useState(() =>
    createProjectStore({
      project: initialProject,
      previousProject: takeInitialUndoStep(initialProject.id),
      isTemplate: isTemplateProjectId(initialProject.id),
      getCopyName: createNameAllocator(usedNames),
      createProjectId: randomUUID,
      scheduleSave,
    }),
  );

  useEffect(() => {
    return store.subscribe((state, previousState) => {
      // The Undo of an earlier toast would now revert a different edit.
      dismissOwnedToasts(store);
      if (previousState.isTemplate && !state.isTemplate) {
        // `setParams` would keep the `screen` parameter, and the stack would navigate to that screen again.
        navigation.replaceParams({ id: state.project.id });
        showToast({ message: t('copyCreated'), tone: 'info', isPinned: true });
      }
    });
  }, [store, navigation, t]);

  useEffect(() => {
    if (appliedLanguage.current === language) return;
    appliedLanguage.current = language;
    store.getState().updateTemplate((template) => localizeTemplateProject(template, language));
  }, [store, language]);

  useEffect(() => {
    return () => {
      dismissOwnedToasts(store);
      void flushSaves();
    };
  }, [store, flushSaves]);

  useEffect(() => useEditorStore.getState().resetEditor, []);

  return (
    <ProjectStoreContext value={store}>
      <OverlayHost>
        <Stack screenOptions={getScreenOptions} screenListeners={{ blur: flushSaves }} />
      </OverlayHost>
    </ProjectStoreContext>
  );
}
